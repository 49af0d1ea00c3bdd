import Page from "@components/frames/Page";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectIsPro } from "@redux/selectors";
import LockedPage from "./LockedPage";

const ProPage = (props) =>
  useFocusedSelector(selectIsPro) ? (
    <Page {...props} />
  ) : (
    <LockedPage title={props.title} />
  );

export default ProPage;
