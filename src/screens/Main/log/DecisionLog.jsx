import { LogIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectVisibleVerdicts } from "@redux/selectors";
import HiddenCount from "../subscription/HiddenCount";
import TroubleNotice from "../storage/TroubleNotice";
import LoggedVerdict from "./LoggedVerdict";

const renderVerdict = ({ item }) => <LoggedVerdict verdict={item} />;

const DecisionLog = () => {
  const { shown, hidden } = useFocusedSelector(selectVisibleVerdicts);
  return (
    <Page title="Decision Log" isTab>
      <PageList
        data={shown}
        initialNumToRender={4}
        renderItem={renderVerdict}
        header={<TroubleNotice />}
        footer={<HiddenCount count={hidden} noun="earlier verdict" />}
        empty={
          <EmptyState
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
