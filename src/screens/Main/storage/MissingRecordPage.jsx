import { WarningIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import Page from "@components/frames/Page";

/** Takes the place of a screen whose record was deleted while it was open. */
const MissingRecordPage = ({ noun }) => (
  <Page title="Deleted">
    <EmptyState
      Icon={WarningIcon}
      title={`This ${noun} has been deleted`}
      text="Go back to see what is left."
    />
  </Page>
);

export default MissingRecordPage;
