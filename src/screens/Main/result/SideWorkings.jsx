import {
  cautiousPlan,
  HORIZON_MONTHS,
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
  const { tripId, whatIfId } = route.params;
  // From an address it is text, and may be anything.
  const month = Math.max(
    0,
    Math.min(HORIZON_MONTHS, parseInt(route.params.month, 10) || 0),
  );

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
