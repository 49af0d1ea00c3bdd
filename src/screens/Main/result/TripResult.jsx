import PlanGate from "./PlanGate";
import ResultPage from "./ResultPage";

const TripResult = ({ route }) => {
  const { tripId } = route.params;
  return (
    <PlanGate tripId={tripId}>
      {(plan) => <ResultPage tripId={tripId} plan={plan} />}
    </PlanGate>
  );
};

export default TripResult;
