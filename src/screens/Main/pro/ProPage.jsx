import Page from "@components/frames/Page";
import { useLive } from "@hooks/useLive";
import { selectIsPro } from "@redux/selectors";
import Locked from "../parts/Locked";

const ProPage = (props) =>
  useLive(selectIsPro) ? <Page {...props} /> : <Locked title={props.title} />;

export default ProPage;
