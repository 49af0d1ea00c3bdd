import { entryDay, inOrder } from "../currency/balances";
import { formatDay } from "../dates/format";
import { formatPoints } from "../numbers/format";
import { groupBy } from "../records/lookup";

/** Oldest first. In a sheet that runs newest first, so do the rows of one day. */
export const oldestFirst = (dated) =>
  inOrder(
    dated[0]?.date > dated[dated.length - 1]?.date
      ? [...dated].reverse()
      : dated,
  );

const sortDated = (rows, stored) => {
  const storedOn = groupBy(stored, ({ date }) => date);
  const known = new Set(
    stored.map(({ date, balance }) => `${date} ${balance}`),
  );
  return oldestFirst(rows).map((row, at, ordered) => {
    const { date, balance } = row;
    const before = ordered[at - 1];
    if (known.has(`${date} ${balance}`)) return { row, isKnown: true };
    const own = storedOn.get(date);
    if (own) {
      const kept = formatPoints(own[own.length - 1].balance);
      return { row, reason: `You already have ${kept} for that day.` };
    }
    return before?.date === date && before.balance === balance
      ? { row, reason: "Listed twice." }
      : { row, draft: { date, balance } };
  });
};

const sortUndated = (row, { stored, balance, today }) => {
  if (row.balance === balance) return { row, isKnown: true };
  // An old sheet must not put an old balance back.
  const earlier = stored.filter((each) => each.balance === row.balance).pop();
  return earlier
    ? {
        row,
        reason: `That is your balance of ${formatDay(earlier.date)}. If it is the same again, give the row a date.`,
      }
    : { row, draft: { date: entryDay(stored, today), balance: row.balance } };
};

/**
 * Sets one programme's rows against its `stored` updates and present `balance`. Each `row` comes back
 * with the `draft` of an update, or as `isKnown`, or with the `reason` why it is left out.
 */
export const sortRows = (rows, holding) => {
  const dated = rows.filter(({ date }) => date);
  const undated = rows.filter(({ date }) => !date);
  const leaveOut = (reason) => (row) => ({ row, reason });
  if (dated.length) {
    return [
      ...sortDated(dated, holding.stored),
      ...undated.map(leaveOut("No date, though its other rows have one.")),
    ];
  }
  return [
    sortUndated(undated[0], holding),
    ...undated
      .slice(1)
      .map(leaveOut("Listed again. Give the rows dates, or different names.")),
  ];
};
