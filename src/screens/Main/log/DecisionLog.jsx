import { LogIcon } from "@assets/icons";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectVisibleVerdicts } from "@redux/selectors";
import HiddenCount from "../subscription/HiddenCount";
import StoredEmptyState from "../storage/StoredEmptyState";
import TroubleNotice from "../storage/TroubleNotice";
import LoggedVerdict from "./LoggedVerdict";

const renderVerdict = ({ item }) => <LoggedVerdict verdict={item} />;

const DecisionLog = () => {
  const { shown, hidden } = useFocusedSelector(selectVisibleVerdicts);
  return (
    <Page title="Decision Log" isTab>
      <PageList
        data={shown}
        rowsAtFirst={4}
        renderItem={renderVerdict}
        header={<TroubleNotice />}
        footer={<HiddenCount count={hidden} noun="earlier verdict" />}
        empty={
          <StoredEmptyState
            from={["verdicts"]}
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
