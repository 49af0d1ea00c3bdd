import { PointsIcon } from "@assets/icons";
import Action from "@components/Action";
import Blank from "@components/Blank";
import Rows from "@components/frames/Rows";
import routes from "@config/routes";
import { useLive } from "@hooks/useLive";
import { selectTransferPaths } from "@redux/selectors";
import LinkHeading from "./LinkHeading";
import ProPage from "./ProPage";
import TransferCost from "./TransferCost";

const renderPath = ({ item }) =>
  item.trip ? <TransferCost {...item} /> : <LinkHeading {...item} />;

const TransferPaths = ({ navigation }) => (
  <ProPage
    title="Transfer Paths"
    footer={
      <Action
        label="Add link"
        onPress={() => navigation.navigate(routes.linkEdit)}
      />
    }
  >
    <Rows
      data={useLive(selectTransferPaths)}
      keyExtractor={({ link, trip }) => `${link.id} ${trip?.id}`}
      initialNumToRender={4}
      renderItem={renderPath}
      empty={
        <Blank
          Icon={PointsIcon}
          title="No transfer links yet."
          text="Add a transfer that your programmes allow, to see what each trip costs through it."
        />
      }
    />
  </ProPage>
);

export default TransferPaths;
