import { useNavigation } from "@react-navigation/native";
import { WarningIcon } from "@assets/icons";
import Page from "@components/frames/Page";
import routes from "@config/routes";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectIsTripHidden, selectPlan, selectTrip } from "@redux/selectors";
import MissingRecordPage from "../storage/MissingRecordPage";
import StoredEmptyState from "../storage/StoredEmptyState";
import LockedPage from "../subscription/LockedPage";

/** Renders `children(plan)` for a trip, or the reason why it has no plan to show. */
const PlanGate = ({ tripId, children }) => {
  const navigation = useNavigation();
  const trip = useFocusedSelector(selectTrip, tripId);
  const plan = useFocusedSelector(selectPlan, tripId);
  const isHidden = useFocusedSelector(selectIsTripHidden, tripId);

  if (!trip) return <MissingRecordPage noun="trip" />;
  if (isHidden) return <LockedPage title={trip.name} />;
  if (plan) return children(plan);
  return (
    <Page title={trip.name}>
      <StoredEmptyState
        from={["currencies"]}
        Icon={WarningIcon}
        title="Missing currency"
        text="The currency that this trip was priced in has been deleted. Pick another to see when you can book it."
        action="Pick a currency"
        onPress={() => navigation.navigate(routes.tripEdit, { tripId })}
      />
    </Page>
  );
};

export default PlanGate;
