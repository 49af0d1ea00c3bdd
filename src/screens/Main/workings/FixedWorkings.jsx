import Copy from "@components/Copy";
import Page from "@components/frames/Page";
import WorkingsList from "@components/workings/WorkingsList";
import { monthWorkings, solvePlan, summarisePlan } from "@core";
import { useLive } from "@hooks/useLive";
import { selectDollarSign } from "@redux/selectors";
import PinnedTotals from "./PinnedTotals";

/** Read-only workings from given inputs: a saved verdict, a what-if or, with `t`, one month of the chart. */
const FixedWorkings = ({ route }) => {
  const { inputs, t, rowId, intro } = route.params;
  const plan = solvePlan(inputs, { dollarSign: useLive(selectDollarSign) });
  const isWholePlan = t === undefined;

  return (
    <Page title="Workings">
      {isWholePlan && <PinnedTotals figures={summarisePlan(plan).totals} />}
      <WorkingsList
        rows={isWholePlan ? plan.workings : monthWorkings(plan, t)}
        rowId={rowId}
        intro={<Copy look="muted">{intro}</Copy>}
      />
    </Page>
  );
};

export default FixedWorkings;
