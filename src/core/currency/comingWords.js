import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatPoints, formatUsd } from "../numbers/format";
import { expiresIn } from "./currencyWords";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

const tellMovement = ({ id, kind, points, month, label }) => ({
  id,
  when: month,
  title: `${countOf(points, "point")} ${kind === "arrive" ? "arriving" : "to be spent"}`,
  detail: joined(formatMonth(month), label),
});

const tellBatch = ({ id, date, points, label }, counted, dollarSign) => {
  const row = {
    id,
    when: date,
    title: `${countOf(points, "point")} expiring ${formatDay(date)}`,
  };
  if (!counted)
    return {
      ...row,
      detail: joined(label, "Not counted: your balance does not cover it"),
    };
  return {
    ...row,
    detail: joined(
      label,
      counted.points < points &&
        `Your balance covers ${formatPoints(counted.points)}`,
      `Worth ${formatUsd(counted.costUsd, dollarSign)}`,
      `${counted.daysToAct < 0 ? "Overdue: use" : "Use"} by ${formatDay(counted.lastSafeDate)}`,
    ),
    ...(counted.badge !== "clear" && {
      badge: counted.badge,
      badgeText: expiresIn(counted.daysLeft),
    }),
  };
};

/** A described currency's arrivals, spends and batches as rows, soonest first: `{ id, title, detail, badge?, badgeText? }`. */
export const tellComing = ({
  changes,
  movements,
  deadlines,
  today,
  dollarSign,
}) => {
  const counted = new Map(deadlines.batches.map((batch) => [batch.id, batch]));
  return [
    ...movements.coming.map(tellMovement),
    ...changes
      .filter(({ kind, date }) => kind === "expire" && date >= today)
      .map((batch) => tellBatch(batch, counted.get(batch.id), dollarSign)),
  ].sort((a, b) => (a.when + a.id < b.when + b.id ? -1 : 1));
};
