import { WarningIcon } from "@assets/icons";
import Blank from "@components/Blank";
import Page from "@components/frames/Page";

/** Takes the place of a screen whose record was deleted while it was open. */
const Gone = ({ noun }) => (
  <Page title="Deleted">
    <Blank
      Icon={WarningIcon}
      title={`This ${noun} has been deleted`}
      text="Go back to see what is left."
    />
  </Page>
);

export default Gone;
