import { useNavigation } from "@react-navigation/native";
import { WarningIcon } from "@assets/icons";
import Action from "@components/Action";
import Blank from "@components/Blank";
import Page from "@components/frames/Page";
import Scroll from "@components/frames/Scroll";
import { useBackup } from "@hooks/useBackup";

/** Stands in for a screen that threw. Export is here too, in case that screen was Settings. */
const Crashed = ({ error, resetErrorBoundary }) => {
  const navigation = useNavigation();
  const { exportAll } = useBackup();
  return (
    <Page>
      <Scroll>
        <Blank
          Icon={WarningIcon}
          title="This screen stopped working"
          text={`Your saved data is untouched. The cause: ${error?.message}`}
        />
        <Action label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Action look="quiet" label="Go back" onPress={navigation.goBack} />
        )}
        <Action look="quiet" label="Export backup" onPress={exportAll} />
      </Scroll>
    </Page>
  );
};

export default Crashed;
