import { assumptionRows, explainPlan, planTotals } from "@core";
import { selectTriedPlan } from "@redux/selectors";
import PlanGate from "../result/PlanGate";
import WorkingsPage from "./WorkingsPage";

const TRIP = {
  noun: "trip",
  collection: "trips",
  selector: selectTriedPlan,
  tell: (plan) => {
    const assumptions = assumptionRows(plan);
    return {
      totals: planTotals(plan),
      assumptions,
      // The sums cost far more than the assumptions, so they are made only when asked for.
      readSums: (count) =>
        explainPlan(plan, assumptions.length + count).slice(assumptions.length),
    };
  },
};

const TripWorkings = ({ route }) => {
  const { tripId, rowId } = route.params;
  return (
    <PlanGate tripId={tripId}>
      {({ currencyId }) => (
        <WorkingsPage
          subject={TRIP}
          id={tripId}
          currencyId={currencyId}
          rowId={rowId}
        />
      )}
    </PlanGate>
  );
};

export default TripWorkings;
