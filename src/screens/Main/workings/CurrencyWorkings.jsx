import { tellCurrency } from "@core";
import { selectDescription } from "@redux/selectors";
import MissingRecordPage from "../storage/MissingRecordPage";
import { useDraft } from "./useDraft";
import WorkingsPage from "./WorkingsPage";

const CurrencyWorkings = ({ route }) => {
  const { currencyId, rowId } = route.params;
  const { drafted: description, editor } = useDraft(
    "currencies",
    currencyId,
    selectDescription,
  );
  if (!description) return <MissingRecordPage noun="currency" />;

  const { loss, rate } = tellCurrency(description);
  const totals = [
    { label: "Monthly loss", value: loss.value, caption: loss.caption },
    { label: "Earning rate", value: rate, caption: "points a month" },
  ];
  return (
    <WorkingsPage
      noun="currency"
      currencyId={currencyId}
      editor={editor}
      rows={description.workings}
      rowId={rowId}
      totals={totals}
    />
  );
};

export default CurrencyWorkings;
