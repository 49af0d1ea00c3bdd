import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import Button from "@components/Button";
import FormField from "@components/fields/FormField";
import Toggle from "@components/fields/Toggle";
import Sheet from "@components/frames/Sheet";
import StyledText from "@components/StyledText";
import {
  formatDay,
  formatPoints,
  updateForm,
  withAnswer,
  withDraft,
} from "@core";
import { useDialog } from "@hooks/useDialog";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { DISCARD_QUESTION } from "@hooks/useLeaveGuard";
import { useSave } from "@hooks/useSave";
import { useTypedForm } from "@hooks/useTypedForm";
import { selectDescription } from "@redux/selectors";
import { removeUpdate, saveUpdate } from "@redux/thunks/currencyThunks";
import BalanceAndDateFields from "./BalanceAndDateFields";
import OneOffFields from "./OneOffFields";
import { useUpdateQuestions } from "./useUpdateQuestions";

const BalanceSheet = ({
  currencyId,
  update,
  asksAmount,
  change,
  onOpen,
  onClosed,
}) => {
  const current = useFocusedSelector(selectDescription, currencyId);
  const [opened] = useState(current);
  // Another window may delete the currency. A save then says so.
  const description = current ?? opened;
  const { currency, updates, setAside } = description;
  const definition = updateForm({ description, update, change });
  const save = useSave();
  const { confirm } = useDialog();
  const { askAboutOddChange, askAboutMatch } = useUpdateQuestions(description);
  const allUpdates = [...updates, ...setAside];

  const closeOrAskAmount = ({ choice, odd, answer }) =>
    choice === "amount"
      ? onOpen({
          currencyId,
          update: { ...odd.update, ...answer },
          asksAmount: true,
        })
      : onClosed();

  const handleValid = async (values, changes) => {
    const draft = {
      ...(update ? changes : values),
      id: update?.id,
      currencyId,
    };
    const reply = await askAboutOddChange(withDraft(allUpdates, draft), {
      draftId: draft.id,
    });
    if (!reply) return;
    const { answer, choice } = reply;
    if (choice === "amount" && answer.id === draft.id) {
      form.fill({ isRedemption: true });
      return;
    }
    const closing = change
      ? { closesChangeId: change.id }
      : await askAboutMatch(withAnswer(draft, answer));
    if (
      closing &&
      (await save(
        saveUpdate,
        { ...draft, answer, ...closing },
        "Balance saved",
      ))
    )
      closeOrAskAmount(reply);
  };

  const form = useTypedForm(definition, handleValid);
  const { isDirty } = form.formState;

  const handleLeave = async () => {
    if (form.isSaving()) return;
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClosed();
  };

  const handleRemove = async () => {
    const { id } = update;
    const agreed = await confirm({
      title: "Delete this update?",
      message: `The balance of ${formatPoints(update.balance)} on ${formatDay(update.date)} will no longer count.`,
      action: "Delete",
    });
    if (!agreed || !(await save(removeUpdate, { id }, "Update deleted")))
      return;
    const reply = await askAboutOddChange(
      updates.filter((other) => other.id !== id),
      { dismiss: "Decide later" },
    );
    const isAnswered =
      reply?.answer &&
      (await save(saveUpdate, { ...reply.answer, currencyId }));
    closeOrAskAmount(isAnswered ? reply : {});
  };

  // The back button and the back swipe close the sheet, not the screen under it.
  usePreventRemove(true, handleLeave);

  return (
    <Sheet
      title={update ? "Correct this update" : "Update balance"}
      canSwipeAway={!isDirty}
      onLeave={handleLeave}
      onClosed={onClosed}
    >
      {asksAmount && (
        <StyledText look="muted">{`The one-off shows in your balance of ${formatDay(update.date)}, so its amount goes on that update, below.`}</StyledText>
      )}
      <BalanceAndDateFields form={form} definition={definition} />
      <OneOffFields form={form} directionOf={definition.directionOf} />
      {currency.expiryType === "inactivity" && (
        <FormField
          as={Toggle}
          form={form}
          name="countsAsActivity"
          label="Counts as activity, and resets the expiry clock"
        />
      )}
      <Button label="Save" onPress={form.submit} />
      {update && allUpdates.length > 1 && (
        <Button look="danger" label="Delete update" onPress={handleRemove} />
      )}
    </Sheet>
  );
};

export default BalanceSheet;
