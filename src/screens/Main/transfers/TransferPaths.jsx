import { PointsIcon } from "@assets/icons";
import Button from "@components/Button";
import PageList from "@components/frames/PageList";
import ShowMoreList from "@components/ShowMoreList";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectTransferPaths } from "@redux/selectors";
import StoredEmptyState from "../storage/StoredEmptyState";
import ProPage from "../subscription/ProPage";
import LinkHeading from "./LinkHeading";
import TripPaths from "./TripPaths";

const renderTrip = ({ item }) => <TripPaths trip={item} />;
const renderIdleLink = (link) => (
  <LinkHeading key={link.id} link={link} isIdle />
);

const TransferPaths = ({ navigation }) => {
  const { trips, idleLinks } = useFocusedSelector(selectTransferPaths);
  return (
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
        data={trips}
        rowsAtFirst={2}
        renderItem={renderTrip}
        header={
          <ShowMoreList
            items={idleLinks}
            count={3}
            noun="links"
            renderItem={renderIdleLink}
          />
        }
        empty={
          idleLinks.length ? null : (
            <StoredEmptyState
              from={["transferLinks"]}
              Icon={PointsIcon}
              title="No transfer links yet."
              text="Add a transfer that your programmes allow, to see what each trip costs through it."
            />
          )
        }
      />
    </ProPage>
  );
};

export default TransferPaths;
