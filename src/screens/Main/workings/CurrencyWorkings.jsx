import { tellCurrency } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDescription } from "@redux/selectors";
import MissingRecordPage from "../storage/MissingRecordPage";
import WorkingsPage from "./WorkingsPage";

const CURRENCY = {
  noun: "currency",
  collection: "currencies",
  selector: selectDescription,
  tell: (description) => {
    const { loss, rate } = tellCurrency(description);
    return {
      totals: [
        { label: "Monthly loss", value: loss.value, caption: loss.caption },
        { label: "Earning rate", value: rate, caption: "points a month" },
      ],
      assumptions: description.assumptions,
      readSums: (count) =>
        description.workings
          .slice(description.assumptions.length)
          .slice(0, count),
    };
  },
};

const CurrencyWorkings = ({ route }) => {
  const { currencyId, rowId } = route.params;
  const description = useFocusedSelector(selectDescription, currencyId);
  if (!description) return <MissingRecordPage noun="currency" />;

  return (
    <WorkingsPage
      subject={CURRENCY}
      id={currencyId}
      currencyId={currencyId}
      rowId={rowId}
    />
  );
};

export default CurrencyWorkings;
