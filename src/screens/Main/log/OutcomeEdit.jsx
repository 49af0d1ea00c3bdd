import Notice from "@components/cards/Notice";
import FormField from "@components/fields/FormField";
import MonthField from "@components/fields/MonthField";
import Toggle from "@components/fields/Toggle";
import { outcomeForm, tellLoggedVerdict } from "@core";
import { useEditor } from "@hooks/useEditor";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign, selectVerdict } from "@redux/selectors";
import { recordOutcome } from "@redux/thunks/verdictThunks";
import FormPage from "../forms/FormPage";

const OutcomeEdit = ({ route }) => {
  const id = route.params.verdictId;
  const verdict = useFocusedSelector(selectVerdict, id);
  const dollarSign = useFocusedSelector(selectDollarSign);
  const words = verdict && tellLoggedVerdict(verdict, dollarSign);
  const { form, saveAndLeave } = useEditor(outcomeForm(verdict), (outcome) =>
    saveAndLeave(recordOutcome, { ...outcome, id }),
  );

  return (
    <FormPage title="Record outcome" form={form}>
      {words && <Notice title={words.title} text={words.prediction} />}
      <FormField
        as={MonthField}
        form={form}
        name="actualMonth"
        label="Actual booking month"
        hint="As in May 2028."
      />
      <FormField
        form={form}
        name="actualAwardPoints"
        label="Actual award price"
        unit="points"
        hint="Optional."
      />
      <FormField as={Toggle} form={form} name="paidCash" label="I paid cash" />
    </FormPage>
  );
};

export default OutcomeEdit;
