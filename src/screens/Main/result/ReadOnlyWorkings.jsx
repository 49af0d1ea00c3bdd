import Page from "@components/frames/Page";
import StyledText from "@components/StyledText";
import WorkingsList from "@components/workings/WorkingsList";
import { summarisePlan } from "@core";
import PinnedTotals from "../workings/PinnedTotals";

/** Workings that cannot be edited: a saved verdict's, a what-if's or, as `rows`, one month's. */
const ReadOnlyWorkings = ({ plan, rows, rowId, intro }) => (
  <Page title="Workings">
    {plan && <PinnedTotals figures={summarisePlan(plan).totals} />}
    <WorkingsList
      rows={rows ?? plan.workings}
      rowId={rowId}
      intro={<StyledText look="muted">{intro}</StyledText>}
    />
  </Page>
);

export default ReadOnlyWorkings;
