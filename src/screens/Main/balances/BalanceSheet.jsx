import { usePreventRemove } from "@react-navigation/native";
import Button from "@components/Button";
import FormField from "@components/fields/FormField";
import DayField from "@components/fields/DayField";
import SheetInput from "@components/fields/SheetInput";
import Toggle from "@components/fields/Toggle";
import Sheet from "@components/frames/Sheet";
import {
  entryDay,
  formatDay,
  formatPoints,
  latestUpdate,
  updateForm,
} from "@core";
import { useDialog } from "@hooks/useDialog";
import { useDropQuestion } from "@hooks/useDropQuestion";
import { DISCARD_QUESTION } from "@hooks/useLeaveGuard";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { useTypedForm } from "@hooks/useTypedForm";
import { selectCurrency, selectToday, selectUpdates } from "@redux/selectors";
import { removeUpdate, saveUpdate } from "@redux/thunks/currencyThunks";

const BalanceSheet = ({ currencyId, update, onClosed }) => {
  const currency = useFocusedSelector(selectCurrency, currencyId);
  const updates = useFocusedSelector(selectUpdates, currencyId);
  const day = entryDay(updates, useFocusedSelector(selectToday));
  const latest = latestUpdate(updates);
  const save = useSave();
  const { confirm } = useDialog();
  const askAboutDrop = useDropQuestion(updates);

  const form = useTypedForm(updateForm({ update, day }), async (values) => {
    const draft = { ...values, id: update?.id, currencyId };
    const isRedemption = await askAboutDrop(draft);
    if (isRedemption === undefined) return;
    if (await save(saveUpdate, { ...draft, isRedemption }, "Balance saved"))
      onClosed();
  });
  const { isDirty } = form.formState;

  const handleLeave = async () => {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClosed();
  };

  const handleRemove = async () => {
    const agreed = await confirm({
      title: "Delete this update?",
      message: `The balance of ${formatPoints(update.balance)} on ${formatDay(update.date)} will no longer count.`,
      action: "Delete",
    });
    if (
      agreed &&
      (await save(removeUpdate, { id: update.id }, "Update deleted"))
    )
      onClosed();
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
      <FormField
        form={form}
        name="balance"
        label="New balance"
        unit="points"
        hint={
          !update &&
          latest &&
          `It was ${formatPoints(latest.balance)} on ${formatDay(latest.date)}.`
        }
        Input={SheetInput}
      />
      <FormField
        as={DayField}
        form={form}
        name="date"
        label="Date"
        today={day}
        latest={day}
        Input={SheetInput}
      />
      <FormField
        as={Toggle}
        form={form}
        name="isRedemption"
        label="Redemption, transfer or one-off bonus"
      />
      {currency?.expiryType === "inactivity" && (
        <FormField
          as={Toggle}
          form={form}
          name="countsAsActivity"
          label="Counts as activity, and resets the expiry clock"
        />
      )}
      <Button label="Save" onPress={form.submit} />
      {update && updates.length > 1 && (
        <Button look="danger" label="Delete update" onPress={handleRemove} />
      )}
    </Sheet>
  );
};

export default BalanceSheet;
