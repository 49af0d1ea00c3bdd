import StyledText from "@components/StyledText";
import Page from "@components/frames/Page";
import WorkingsList from "@components/workings/WorkingsList";
import { monthWorkings, solvePlan, summarisePlan } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectDollarSign } from "@redux/selectors";
import PinnedTotals from "./PinnedTotals";

/** Read-only workings from given inputs: a saved verdict, a what-if or, with `t`, one month of the chart. */
const FixedWorkings = ({ route }) => {
  const { inputs, t, rowId, intro } = route.params;
  const plan = solvePlan(inputs, {
    dollarSign: useFocusedSelector(selectDollarSign),
  });
  const isWholePlan = t === undefined;

  return (
    <Page title="Workings">
      {isWholePlan && <PinnedTotals figures={summarisePlan(plan).totals} />}
      <WorkingsList
        rows={isWholePlan ? plan.workings : monthWorkings(plan, t)}
        rowId={rowId}
        intro={<StyledText look="muted">{intro}</StyledText>}
      />
    </Page>
  );
};

export default FixedWorkings;
