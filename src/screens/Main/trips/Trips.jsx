import { TripIcon } from "@assets/icons";
import TableRow from "@components/TableRow";
import Toggle from "@components/fields/Toggle";
import FloatingAddButton from "@components/FloatingAddButton";
import Page from "@components/frames/Page";
import PageList from "@components/frames/PageList";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import {
  selectCanAddTrip,
  selectIsPro,
  selectVisibleTrips,
} from "@redux/selectors";
import SharedPointsNotices from "../household/SharedPointsNotices";
import StoredEmptyState from "../storage/StoredEmptyState";
import HiddenCount from "../subscription/HiddenCount";
import TroubleNotice from "../storage/TroubleNotice";
import { useProLink } from "../subscription/useProLink";
import CompareRow, { COMPARE_COLUMNS } from "./CompareRow";
import TripSummary from "./TripSummary";
import WindowTimeline from "./WindowTimeline";

const renderCard = ({ item }) => <TripSummary trip={item} />;
const renderRow = ({ item }) => <CompareRow trip={item} />;

const Trips = ({ navigation, route }) => {
  const { shown, hidden } = useFocusedSelector(selectVisibleTrips);
  const canAdd = useFocusedSelector(selectCanAddTrip);
  const isPro = useFocusedSelector(selectIsPro);
  const { open } = useProLink();
  const isComparing =
    isPro && shown.length > 0 && Boolean(route.params?.compare);

  const handleCompare = (compare) =>
    isPro
      ? navigation.setParams({ compare })
      : open(routes.tabs, { screen: routes.trips, params: { compare } });

  const header = (
    <>
      <TroubleNotice />
      <SharedPointsNotices />
      {isComparing && (
        <>
          <WindowTimeline trips={shown} />
          <TableRow columns={COMPARE_COLUMNS} />
        </>
      )}
    </>
  );

  return (
    <Page
      title="Trips"
      isTab
      action={
        shown.length > 0 && (
          <Toggle
            label="Compare"
            value={isComparing}
            onChange={handleCompare}
          />
        )
      }
    >
      <PageList
        key={String(isComparing)}
        data={shown}
        rowsAtFirst={isComparing ? 5 : 4}
        renderItem={isComparing ? renderRow : renderCard}
        header={header}
        footer={<HiddenCount count={hidden} noun="trip" />}
        empty={
          <StoredEmptyState
            from={["trips"]}
            Icon={TripIcon}
            title="Name a trip to see when you can book it."
            text="Tap + and type its price in points and in cash."
          />
        }
      />
      <FloatingAddButton
        name="Add trip"
        onPress={() =>
          canAdd ? navigation.navigate(routes.tripEdit) : open(routes.tripEdit)
        }
      />
    </Page>
  );
};

export default Trips;
