import Notice from "@components/cards/Notice";
import Bound from "@components/fields/Bound";
import MonthField from "@components/fields/MonthField";
import Toggle from "@components/fields/Toggle";
import { outcomeForm, tellLoggedVerdict } from "@core";
import { useEditor } from "@hooks/useEditor";
import { useLive } from "@hooks/useLive";
import { selectDollarSign, selectVerdict } from "@redux/selectors";
import { recordOutcome } from "@redux/slices/recordsSlice";
import FormPage from "../parts/FormPage";

const OutcomeEdit = ({ route }) => {
  const id = route.params.verdictId;
  const verdict = useLive(selectVerdict, id);
  const dollarSign = useLive(selectDollarSign);
  const words = verdict && tellLoggedVerdict(verdict, dollarSign);
  const { form, saveAndLeave } = useEditor(outcomeForm(verdict), (outcome) =>
    saveAndLeave(recordOutcome, { ...outcome, id }),
  );

  return (
    <FormPage title="Record outcome" form={form}>
      {words && <Notice title={words.title} text={words.prediction} />}
      <Bound
        as={MonthField}
        form={form}
        name="actualMonth"
        label="Actual booking month"
        hint="As in May 2028."
      />
      <Bound
        form={form}
        name="actualAwardPoints"
        label="Actual award price"
        unit="points"
        hint="Optional."
      />
      <Bound as={Toggle} form={form} name="paidCash" label="I paid cash" />
    </FormPage>
  );
};

export default OutcomeEdit;
