import { useNavigation } from "@react-navigation/native";
import { LockIcon } from "@assets/icons";
import Blank from "@components/Blank";
import Page from "@components/frames/Page";
import routes from "@config/routes";

/** Takes the place of a screen that was open when Pro ended. */
const Locked = ({ title }) => {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <Blank
        Icon={LockIcon}
        title="This needs Pro"
        text="Everything you entered is kept, and comes back with Pro."
        action="See Pro"
        onPress={() => navigation.navigate(routes.paywall)}
      />
    </Page>
  );
};

export default Locked;
