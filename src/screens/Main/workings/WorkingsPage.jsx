import { useCallback } from "react";
import { useDispatch } from "react-redux";
import Page from "@components/frames/Page";
import WorkingsList from "@components/workings/WorkingsList";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import PinnedTotals from "./PinnedTotals";

/** Workings whose assumptions are edited in place, through `saveThunk` on the record `id`. */
const WorkingsPage = ({ id, currencyId, saveThunk, rows, rowId, totals }) => {
  const dispatch = useDispatch();
  const { sheet, open } = useBalanceSheet(currencyId);
  const handleEdit = useCallback(
    (field, value) => dispatch(saveThunk({ id, [field]: value })),
    [dispatch, saveThunk, id],
  );

  return (
    <Page title="Workings" sheet={sheet}>
      <PinnedTotals figures={totals} />
      <WorkingsList
        rows={rows}
        rowId={rowId}
        onEdit={handleEdit}
        onUpdateBalance={open}
      />
    </Page>
  );
};

export default WorkingsPage;
