import { summarisePlan } from "@core";
import { saveTrip } from "@redux/thunks/tripThunks";
import PlanGate from "../result/PlanGate";
import WorkingsPage from "./WorkingsPage";

const TripWorkings = ({ route }) => {
  const { tripId, rowId } = route.params;
  return (
    <PlanGate tripId={tripId}>
      {(plan) => (
        <WorkingsPage
          id={tripId}
          currencyId={plan.inputs.currencyId}
          saveThunk={saveTrip}
          rows={plan.workings}
          rowId={rowId}
          totals={summarisePlan(plan).totals}
        />
      )}
    </PlanGate>
  );
};

export default TripWorkings;
