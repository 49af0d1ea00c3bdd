import { useNavigation } from "@react-navigation/native";
import { WarningIcon } from "@assets/icons";
import Blank from "@components/Blank";
import Page from "@components/frames/Page";
import routes from "@config/routes";
import { useLive } from "@hooks/useLive";
import { selectIsTripHidden, selectPlan, selectTrip } from "@redux/selectors";
import Gone from "./Gone";
import Locked from "./Locked";

/** Renders `children(plan)` for a trip, or the reason why it has no plan to show. */
const PlanGate = ({ tripId, children }) => {
  const navigation = useNavigation();
  const trip = useLive(selectTrip, tripId);
  const plan = useLive(selectPlan, tripId);
  const isHidden = useLive(selectIsTripHidden, tripId);

  if (!trip) return <Gone noun="trip" />;
  if (isHidden) return <Locked title={trip.name} />;
  if (plan) return children(plan);
  return (
    <Page title={trip.name}>
      <Blank
        Icon={WarningIcon}
        title="Missing currency"
        text="The points that this trip was priced in are gone. Pick another currency to see when you can book it."
        action="Pick a currency"
        onPress={() => navigation.navigate(routes.tripEdit, { tripId })}
      />
    </Page>
  );
};

export default PlanGate;
