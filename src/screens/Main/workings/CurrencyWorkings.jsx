import { tellCurrency } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDescription } from "@redux/selectors";
import { saveCurrency } from "@redux/slices/recordsSlice";
import Gone from "../parts/Gone";
import WorkingsPage from "./WorkingsPage";

const CurrencyWorkings = ({ route }) => {
  const { currencyId, rowId } = route.params;
  const description = useLive(selectDescription, currencyId);
  if (!description) return <Gone noun="currency" />;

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
