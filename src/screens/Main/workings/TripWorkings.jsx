import { useMemo } from "react";
import { planTotals } from "@core";
import { assumptionRows } from "@core/plan/explain/assumptions";
import { selectPlan } from "@redux/selectors";
import PlanGate from "../result/PlanGate";
import { useDraft } from "./useDraft";
import WorkingsPage from "./WorkingsPage";

/** The assumptions follow each key. The sums cost far more, so they are made only when asked for. */
const splitWorkings = (plan) => {
  const rows = assumptionRows(plan);
  return { rows, readLaterRows: () => plan.workings.slice(rows.length) };
};

const TripWorkings = ({ route }) => {
  const { tripId, rowId } = route.params;
  const { drafted: plan, editor } = useDraft("trips", tripId, selectPlan);
  const rows = useMemo(() => plan && splitWorkings(plan), [plan]);
  return (
    <PlanGate tripId={tripId}>
      {() =>
        plan && (
          <WorkingsPage
            noun="trip"
            currencyId={plan.currencyId}
            editor={editor}
            {...rows}
            rowId={rowId}
            totals={planTotals(plan)}
          />
        )
      }
    </PlanGate>
  );
};

export default TripWorkings;
