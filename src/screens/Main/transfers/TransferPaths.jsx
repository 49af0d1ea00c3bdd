import { PointsIcon } from "@assets/icons";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import PageList from "@components/frames/PageList";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectTransferPaths } from "@redux/selectors";
import LinkHeading from "./LinkHeading";
import ProPage from "../subscription/ProPage";
import TransferCost from "./TransferCost";

const renderPath = ({ item }) =>
  item.trip ? <TransferCost {...item} /> : <LinkHeading {...item} />;

const TransferPaths = ({ navigation }) => (
  <ProPage
    title="Transfer Paths"
    footer={
      <Button
        label="Add link"
        onPress={() => navigation.navigate(routes.linkEdit)}
      />
    }
  >
    <PageList
      data={useFocusedSelector(selectTransferPaths)}
      keyExtractor={({ link, trip }) => `${link.id} ${trip?.id}`}
      initialNumToRender={4}
      renderItem={renderPath}
      empty={
        <EmptyState
          Icon={PointsIcon}
          title="No transfer links yet."
          text="Add a transfer that your programmes allow, to see what each trip costs through it."
        />
      }
    />
  </ProPage>
);

export default TransferPaths;
