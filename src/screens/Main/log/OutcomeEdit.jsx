import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import FormField from "@components/fields/FormField";
import MonthField from "@components/fields/MonthField";
import Toggle from "@components/fields/Toggle";
import { outcomeForm, tellLoggedVerdict } from "@core";
import { useDialog } from "@hooks/useDialog";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectToday, selectVerdict } from "@redux/selectors";
import { clearOutcome, recordOutcome } from "@redux/thunks/verdictThunks";
import FormPage from "../forms/FormPage";

const CLEAR_QUESTION = {
  title: "Clear this outcome?",
  message:
    "The verdict goes back to pending, unless your balance updates can grade it.",
  action: "Clear",
};

const OutcomeEdit = ({ route }) => {
  const id = route.params.verdictId;
  const verdict = useFocusedSelector(selectVerdict, id);
  const dollarSign = useFocusedSelector(selectDollarSign);
  const today = useFocusedSelector(selectToday);
  const { confirm } = useDialog();
  const words = verdict && tellLoggedVerdict(verdict, dollarSign);
  const { form, saveAndLeave } = useEditor(
    outcomeForm(verdict, today),
    (outcome) => saveAndLeave(recordOutcome, { ...outcome, id }),
  );

  const handleClear = async () => {
    if (await confirm(CLEAR_QUESTION)) await saveAndLeave(clearOutcome, { id });
  };

  return (
    <FormPage title="Record outcome" form={form}>
      {words && <Notice title={words.title} text={words.prediction} />}
      <FormField
        as={MonthField}
        form={form}
        name="actualMonth"
        label="Actual booking month"
        hint="When you booked, not when you travel."
      />
      <FormField
        form={form}
        name="actualAwardPoints"
        label="Actual award price"
        unit="points"
        hint="Optional."
      />
      <FormField as={Toggle} form={form} name="paidCash" label="I paid cash" />
      {words?.hasOutcome && (
        <Button look="danger" label="Clear outcome" onPress={handleClear} />
      )}
    </FormPage>
  );
};

export default OutcomeEdit;
