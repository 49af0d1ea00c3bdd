import { monthWorkings, solvePlan } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign } from "@redux/selectors";
import ReadOnlyWorkings from "./ReadOnlyWorkings";

const SideWorkings = ({ route }) => {
  const { inputs, t, ...props } = route.params;
  const plan = solvePlan(inputs, {
    dollarSign: useFocusedSelector(selectDollarSign),
  });
  return (
    <ReadOnlyWorkings
      {...props}
      {...(t === undefined ? { plan } : { rows: monthWorkings(plan, t) })}
    />
  );
};

export default SideWorkings;
