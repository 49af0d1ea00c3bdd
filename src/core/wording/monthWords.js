import { formatDay } from "../dates/format";
import { formatPoints, formatUsd } from "../numbers/format";
import { jumpsOf } from "../plan/jumps";
import { isHeldKnown } from "../plan/projection";
import { costOfWaiting } from "../plan/waitingCost";
import { entryName, monthName, sentences } from "./phrases";

const gapText = (gap) =>
  `${formatPoints(Math.abs(gap))} ${gap < 0 ? "short" : "spare"}`;

const jumpText = (jump) => {
  const { kind, account, line, points, date } = jump;
  if (kind === "price")
    return `New price from ${formatDay(date)}: ${formatPoints(jump.awardPoints)}`;
  if (kind === "bonusEnd")
    return `The bonus from ${account.name} ends on ${formatDay(jump.lastDay)}`;
  const where = line === "transfers" ? ` in ${account.name}` : "";
  return `${entryName(jump)}${date ? ` on ${formatDay(date)}` : ""}: ${points > 0 ? "+" : ""}${formatPoints(points)}${where}`;
};

/** Makes the words of any month t, as the chart's readout, the table and a screen reader all give them. */
export const monthTeller = (plan) => {
  const { months, lapsed, sources, schedule, firstMonth, dollarSign } = plan;
  const jumps = jumpsOf(plan);
  const usd = (dollars) => formatUsd(dollars, dollarSign);
  return (t) => {
    const { held, own, price, gap } = months[t];
    const isKnown = isHeldKnown(plan, t);
    const cost = costOfWaiting(plan, t);
    const ifLapsed = isKnown && lapsed?.months[t];
    const words = {
      month: monthName(plan, t),
      held: isKnown ? formatPoints(held) : "Unknown",
      price: formatPoints(price),
      gap: isKnown ? gapText(gap) : "Unknown",
      inflation: usd(cost.inflationCostUsd),
      devaluation: usd(cost.devaluationCostUsd),
      total: usd(cost.waitingCostUsd),
      remarks: [
        ...jumps.filter((jump) => jump.t === t).map(jumpText),
        isKnown &&
          gap >= 0 &&
          t < firstMonth &&
          `Not bookable: ${schedule.blockedBy ?? schedule.booked.find((trip) => trip.t > t).name} comes first`,
        isKnown &&
          sources.length > 0 &&
          `Your own points: ${formatPoints(own)}`,
        ifLapsed &&
          ifLapsed.held !== held &&
          `If they lapse: ${formatPoints(ifLapsed.held)} held, ${gapText(ifLapsed.gap)}`,
      ].filter(Boolean),
    };
    return {
      ...words,
      isKnown,
      spoken: sentences(
        `${words.month}: points held ${words.held}, trip cost ${words.price}, gap ${words.gap}.`,
        `Inflation ${words.inflation}, devaluation ${words.devaluation}, total ${words.total}.`,
        ...words.remarks.map((remark) => `${remark}.`),
      ),
    };
  };
};

/** Names the drops that earlier trips make by `lastMonth`, for a chart's key. Null when there is none. */
export const tellEarlierTrips = (plan, lastMonth) => {
  const drops = jumpsOf(plan).filter(
    ({ kind, t }) => (kind === "book" || kind === "send") && t <= lastMonth,
  );
  if (!drops.length) return null;
  const [{ t, label }] = drops;
  const count = new Set(drops.map((drop) => drop.label)).size;
  return count > 1
    ? `From ${monthName(plan, t)}: ${count} earlier trips`
    : `${monthName(plan, t)}: booking ${label}`;
};
