import { WarningIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import TroubleNotice from "./TroubleNotice";
import { useMissingData } from "./useMissingData";

const COLLECTION_OF = {
  currency: "currencies",
  "expected change": "expectedChanges",
  trip: "trips",
  "transfer link": "transferLinks",
  verdict: "verdicts",
};

/** Takes the place of a screen whose record was deleted, or failed to load, while it was open. */
const MissingRecordPage = ({ noun }) => {
  const missing = useMissingData(COLLECTION_OF[noun]);
  return (
    <Page title={missing ? "Not loaded" : "Deleted"}>
      <PageScroll>
        <TroubleNotice />
        <EmptyState
          Icon={WarningIcon}
          title={`This ${noun} has been deleted`}
          text="Go back to see what is left."
          {...missing}
        />
      </PageScroll>
    </Page>
  );
};

export default MissingRecordPage;
