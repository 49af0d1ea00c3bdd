import { useNavigation } from "@react-navigation/native";
import { LockIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
import Page from "@components/frames/Page";
import routes from "@config/routes";

/** Takes the place of a screen that was open when Pro ended. */
const LockedPage = ({ title }) => {
  const navigation = useNavigation();
  return (
    <Page title={title}>
      <EmptyState
        Icon={LockIcon}
        title="This needs Pro"
        text="Everything you entered is kept, and comes back with Pro."
        action="See Pro"
        onPress={() => navigation.navigate(routes.paywall)}
      />
    </Page>
  );
};

export default LockedPage;
