import { GUTTER, themedStyles } from "@assets/theme";
import Page from "@components/frames/Page";
import StyledText from "@components/StyledText";
import WorkingsList from "@components/workings/WorkingsList";
import { planTotals } from "@core";
import PinnedTotals from "../workings/PinnedTotals";

/** Workings that cannot be edited: a `plan`'s, or the `rows` of one month. A `warning` stays in view above them. */
const ReadOnlyWorkings = ({
  title = "Workings",
  plan,
  rows,
  rowId,
  intro,
  warning,
}) => {
  const styles = useStyles();
  return (
    <Page title={title}>
      {warning ? (
        <StyledText look="label" style={styles.warning}>
          {warning}
        </StyledText>
      ) : null}
      {plan && <PinnedTotals figures={planTotals(plan)} />}
      <WorkingsList
        rows={rows ?? plan.workings}
        rowId={rowId}
        intro={intro && <StyledText look="muted">{intro}</StyledText>}
      />
    </Page>
  );
};

export default ReadOnlyWorkings;

const useStyles = themedStyles((colors) => ({
  warning: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.warningWash,
  },
}));
