import {
  cautiousPlan,
  monthName,
  monthWorkings,
  planWhatIf,
  whatIfsOf,
} from "@core";
import MissingRecordPage from "../storage/MissingRecordPage";
import PlanGate from "./PlanGate";
import ReadOnlyWorkings from "./ReadOnlyWorkings";

/** The workings of one `month` of a trip's chart, or of a what-if. */
const SideWorkings = ({ route }) => {
  const { tripId, month, whatIfId } = route.params;

  const renderMonth = (plan) => (
    <ReadOnlyWorkings
      rows={monthWorkings(cautiousPlan(plan), month)}
      intro={`Where ${plan.trip.name} stands in ${monthName(plan, month)}.`}
    />
  );

  const renderWhatIf = (plan) => {
    const whatIf = whatIfsOf(plan).find(({ id }) => id === whatIfId);
    if (!whatIf) return <MissingRecordPage noun="expected change" />;
    return (
      <ReadOnlyWorkings
        title="What if"
        plan={planWhatIf(plan, whatIf)}
        rowId="earliestMonth"
        warning={`Not your real trip. ${whatIf.label}: ${whatIf.detail}.`}
      />
    );
  };

  return (
    <PlanGate tripId={tripId}>{whatIfId ? renderWhatIf : renderMonth}</PlanGate>
  );
};

export default SideWorkings;
