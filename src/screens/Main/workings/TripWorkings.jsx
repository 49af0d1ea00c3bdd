import { summarisePlan } from "@core";
import { selectPlan, selectTrip } from "@redux/selectors";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import PlanGate from "../result/PlanGate";
import { useDraft } from "./useDraft";
import WorkingsPage from "./WorkingsPage";

const TripWorkings = ({ route }) => {
  const { tripId, rowId } = route.params;
  const trip = useFocusedSelector(selectTrip, tripId);
  const { drafted: plan, editor } = useDraft("trips", tripId, selectPlan);
  return (
    <PlanGate tripId={tripId}>
      {() =>
        plan && (
          <WorkingsPage
            currencyId={trip.currencyId}
            editor={editor}
            rows={plan.workings}
            rowId={rowId}
            totals={summarisePlan(plan).totals}
          />
        )
      }
    </PlanGate>
  );
};

export default TripWorkings;
