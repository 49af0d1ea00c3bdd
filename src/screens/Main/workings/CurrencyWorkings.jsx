import { tellCurrency } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import { saveCurrency } from "@redux/thunks/currencyThunks";
import MissingRecordPage from "../storage/MissingRecordPage";
import WorkingsPage from "./WorkingsPage";

const CurrencyWorkings = ({ route }) => {
  const { currencyId, rowId } = route.params;
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return <MissingRecordPage noun="currency" />;

  const { loss, rate } = tellCurrency(description);
  const totals = [
    { label: "Monthly loss", value: loss.value, caption: loss.caption },
    { label: "Earning rate", value: rate, caption: "points a month" },
  ];
  return (
    <WorkingsPage
      id={currencyId}
      currencyId={currencyId}
      saveThunk={saveCurrency}
      rows={description.workings}
      rowId={rowId}
      totals={totals}
    />
  );
};

export default CurrencyWorkings;
