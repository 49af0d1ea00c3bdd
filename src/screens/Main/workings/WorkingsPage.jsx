import Page from "@components/frames/Page";
import WorkingsList from "@components/workings/WorkingsList";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import PinnedTotals from "./PinnedTotals";

/** Workings whose assumptions are edited in place, through the `editor` of a draft. */
const WorkingsPage = ({ currencyId, editor, rows, rowId, totals }) => {
  const { sheet, open } = useBalanceSheet(currencyId);
  return (
    <Page title="Workings" sheet={sheet}>
      <PinnedTotals figures={totals} />
      <WorkingsList
        rows={rows}
        rowId={rowId}
        editor={editor}
        onUpdateBalance={open}
      />
    </Page>
  );
};

export default WorkingsPage;
