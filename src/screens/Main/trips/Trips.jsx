import { StyleSheet } from "react-native";
import { TripIcon } from "@assets/icons";
import EmptyState from "@components/EmptyState";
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
import { useColumn } from "@utils/useColumn";
import HiddenCount from "../subscription/HiddenCount";
import TroubleNotice from "../storage/TroubleNotice";
import { useProLink } from "../subscription/useProLink";
import TripSummary from "./TripSummary";

const Trips = ({ navigation, route }) => {
  const { shown, hidden } = useFocusedSelector(selectVisibleTrips);
  const canAdd = useFocusedSelector(selectCanAddTrip);
  const isPro = useFocusedSelector(selectIsPro);
  const { open } = useProLink();
  const { fitsPairs } = useColumn();
  const isComparing = isPro && Boolean(route.params?.compare);
  const columns = isComparing && fitsPairs ? 2 : 1;

  const handleCompare = (compare) =>
    isPro
      ? navigation.setParams({ compare })
      : open(routes.tabs, { screen: routes.trips, params: { compare } });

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
        key={columns}
        data={shown}
        numColumns={columns}
        columnWrapperStyle={columns > 1 ? styles.columns : undefined}
        initialNumToRender={columns > 1 ? 3 : 5}
        renderItem={({ item }) => (
          <TripSummary
            trip={item}
            comparedWith={isComparing ? shown : null}
            isHalf={columns > 1}
          />
        )}
        header={<TroubleNotice />}
        footer={<HiddenCount count={hidden} noun="trip" />}
        empty={
          <EmptyState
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

const styles = StyleSheet.create({
  columns: { justifyContent: "space-between" },
});
