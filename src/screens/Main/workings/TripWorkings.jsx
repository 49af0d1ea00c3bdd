import { planTotals } from "@core";
import { selectPlan } from "@redux/selectors";
import PlanGate from "../result/PlanGate";
import { useDraft } from "./useDraft";
import WorkingsPage from "./WorkingsPage";

const TripWorkings = ({ route }) => {
  const { tripId, rowId } = route.params;
  const { drafted: plan, editor } = useDraft("trips", tripId, selectPlan);
  return (
    <PlanGate tripId={tripId}>
      {() =>
        plan && (
          <WorkingsPage
            currencyId={plan.currencyId}
            editor={editor}
            rows={plan.workings}
            rowId={rowId}
            totals={planTotals(plan)}
          />
        )
      }
    </PlanGate>
  );
};

export default TripWorkings;
