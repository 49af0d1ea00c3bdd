import { monthName, monthWorkings } from "@core";
import ReadOnlyWorkings from "../result/ReadOnlyWorkings";
import { useExample } from "./useExample";

const WARNING = "An example, with made-up figures.";

const ExampleWorkings = ({ route }) => {
  const { rowId, month } = route.params;
  const { plan } = useExample();
  return month === undefined ? (
    <ReadOnlyWorkings plan={plan} rowId={rowId} warning={WARNING} />
  ) : (
    <ReadOnlyWorkings
      rows={monthWorkings(plan, month)}
      intro={`Where the trip stands in ${monthName(plan, month)}.`}
      warning={WARNING}
    />
  );
};

export default ExampleWorkings;
