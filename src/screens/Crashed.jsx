import { useNavigation } from "@react-navigation/native";
import { WarningIcon } from "@assets/icons";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import { useBackup } from "@hooks/useBackup";

/** Stands in for a screen that threw. Export is here too, in case that screen was Settings. */
const Crashed = ({ error, resetErrorBoundary }) => {
  const navigation = useNavigation();
  const { exportAll } = useBackup();
  return (
    <Page>
      <PageScroll>
        <EmptyState
          Icon={WarningIcon}
          title="This screen stopped working"
          text={`Your saved data is untouched. The cause: ${error?.message}`}
        />
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && (
          <Button look="quiet" label="Go back" onPress={navigation.goBack} />
        )}
        <Button look="quiet" label="Export backup" onPress={exportAll} />
      </PageScroll>
    </Page>
  );
};

export default Crashed;
