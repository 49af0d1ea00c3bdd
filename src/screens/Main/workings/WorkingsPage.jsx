import { useMemo } from "react";
import Page from "@components/frames/Page";
import StyledText from "@components/StyledText";
import WorkingsList from "@components/workings/WorkingsList";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import PinnedTotals from "./PinnedTotals";

/** Workings whose assumptions are edited in place, through the `editor` of a draft. */
const WorkingsPage = ({ noun, currencyId, totals, ...list }) => {
  const { sheet, open } = useBalanceSheet(currencyId);
  const intro = useMemo(
    () => (
      <StyledText look="muted">{`Edits here change your real ${noun}.`}</StyledText>
    ),
    [noun],
  );
  return (
    <Page title="Workings" sheet={sheet}>
      <PinnedTotals figures={totals} />
      <WorkingsList {...list} intro={intro} onUpdateBalance={open} />
    </Page>
  );
};

export default WorkingsPage;
