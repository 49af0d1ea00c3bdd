import { LogIcon } from "@assets/icons";
import Blank from "@components/Blank";
import Page from "@components/frames/Page";
import Rows from "@components/frames/Rows";
import { useLive } from "@hooks/useLive";
import { selectVisibleVerdicts } from "@redux/selectors";
import HiddenCount from "../parts/HiddenCount";
import TroubleNotice from "../parts/TroubleNotice";
import LoggedVerdict from "./LoggedVerdict";

const renderVerdict = ({ item }) => <LoggedVerdict verdict={item} />;

const DecisionLog = () => {
  const { shown, hidden } = useLive(selectVisibleVerdicts);
  return (
    <Page title="Decision Log" isTab>
      <Rows
        data={shown}
        initialNumToRender={4}
        renderItem={renderVerdict}
        header={<TroubleNotice />}
        footer={<HiddenCount count={hidden} noun="earlier verdict" />}
        empty={
          <Blank
            Icon={LogIcon}
            title="No verdicts yet."
            text="Tap “Save verdict” on a trip. It is graded later against what happened, right or wrong."
          />
        }
      />
    </Page>
  );
};

export default DecisionLog;
