import Page from "@components/frames/Page";
import { useBalanceSheet } from "../balances/useBalanceSheet";
import DraftedWorkings from "./DraftedWorkings";

/** The frame of editable workings. The draft lives inside it, so that a key does not redraw it. */
const WorkingsPage = ({ currencyId, ...workings }) => {
  const { sheet, open } = useBalanceSheet(currencyId);
  return (
    <Page title="Workings" sheet={sheet}>
      <DraftedWorkings {...workings} onUpdateBalance={open} />
    </Page>
  );
};

export default WorkingsPage;
