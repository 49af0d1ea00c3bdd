import { HORIZON_MONTHS } from "../../limits";
import { formatPercent, formatPoints } from "../../numbers/format";
import { planWhatIf, whatIfsOf } from "../../plan/whatIf";
import { whenText } from "./clauses";

const supposing = ({ id, arrival, detail }, changed) => {
  if (arrival)
    return [
      `the ${formatPoints(arrival.points)} points that you expect${arrival.label ? ` (${arrival.label})` : ""}`,
      "If they do not come",
    ];
  if (id === "overnight")
    return [
      "the award price",
      `If it jumped 20%, to ${formatPoints(changed.months[0].price)}`,
    ];
  return id.startsWith("inflation")
    ? [
        "award inflation",
        `At ${formatPercent(changed.trip.awardInflationPct)} a year`,
      ]
    : ["your earning rate", `At ${detail}`];
};

/** The what-if that moves the month furthest. */
export const theAssumption = (plan) => {
  if (plan.reach === "waits_on_trip" || plan.reach === "needs_rate")
    return null;
  const monthOf = ({ booking }) => booking?.t ?? HORIZON_MONTHS + 1;
  const tried = whatIfsOf(plan).map((whatIf) => ({
    whatIf,
    changed: planWhatIf(plan, whatIf),
  }));
  const shift = ({ changed }) => Math.abs(monthOf(changed) - monthOf(plan));
  const most = tried.reduce((best, each) =>
    shift(each) > shift(best) ? each : best,
  );
  if (!shift(most))
    return plan.booking
      ? "No single estimate moves this: the month holds even if the price jumps 20%."
      : "No single estimate changes this: a little more earning, or a flat price, would not be enough.";
  const [subject, condition] = supposing(most.whatIf, most.changed);
  const { booking, reach } = most.changed;
  const result = booking
    ? `you could book ${whenText(most.changed)}`
    : reach === "unreachable"
      ? `you could not book within ${HORIZON_MONTHS} months`
      : "you would not have enough today";
  return `What matters most is ${subject}. ${condition}, ${result}.`;
};
