import { monthsApart, shiftMonths } from "../dates/calendar";
import { HORIZON_MONTHS } from "../limits";
import { firstMonthAfter } from "./timeline";

const NOTHING = [];

/** The parts of today's balance that have a last day, soonest first. */
const lotsOf = (
  { balance, batches = NOTHING, expiryDate, inactivityMonths },
  { today, lapses },
) => {
  const fixedDate = lapses && !inactivityMonths ? expiryDate : undefined;
  const lots = batches
    .filter(({ date }) => !(date > fixedDate))
    .map((batch) => ({ ...batch, kind: "expire" }));
  if (fixedDate) {
    const points = lots.reduce((rest, lot) => rest - lot.points, balance);
    lots.push({ kind: "lapse", date: fixedDate, points });
  }
  return lots.map((lot) => ({
    ...lot,
    goneAt: firstMonthAfter(today, lot.date),
  }));
};

// By kind and then by size, so that the order of entry changes nothing.
const inPostingOrder = (a, b) =>
  Number(a.kind === "spend") - Number(b.kind === "spend") ||
  a.points - b.points;

/** What is planned for each month t, in the order that it is posted. */
const plannedByMonth = ({ changes = NOTHING }, today, bookings) => {
  const planned = [];
  const plan = (entry) => (planned[entry.t] ??= []).push(entry);
  for (const { kind, points, month, label } of [...changes].sort(
    inPostingOrder,
  ))
    plan({
      // This month's change is not in the balance yet, so it counts from the next.
      t: Math.max(1, monthsApart(today, month)),
      kind,
      points: kind === "spend" ? -points : points,
      month,
      label,
    });
  bookings.forEach(plan);
  return planned;
};

/**
 * An account's ledger: for each month 0 to 60, `{ opening, entries, closing }`. `booked` holds
 * earlier trips' entries by currency. A null `rate` earns nothing.
 *
 * An entry is `{ kind, points }`, with signed points and, but for earning, its `t`. Its kind is "expire" (a batch) or "lapse"
 * (the expiry rule), each with its last `date`; "earn"; "arrive" or "spend"; or "book", "send" or
 * "receive", for the earlier trip in its `label`. One that stopped at zero says how far it fell `short`.
 */
export const runLedger = (account, scenario, booked, rate = account.rate) => {
  const { today, lapses } = scenario;
  const idleMonths = lapses && account.inactivityMonths;
  const planned = plannedByMonth(
    account,
    today,
    booked.get(account.id) ?? NOTHING,
  );
  const earning = { kind: "earn", points: rate };
  let lots = lotsOf(account, scenario);
  let held = account.balance;
  let activeAt = null;
  let idleAt =
    idleMonths && account.expiryDate
      ? firstMonthAfter(today, account.expiryDate)
      : Infinity;
  let entries;

  const post = (entry) => {
    held += entry.points;
    if (entry.points || entry.short) entries.push(entry);
  };
  const take = (entry) => {
    const taken = Math.min(held, -entry.points);
    let owed = taken;
    while (lots.length && lots[0].points <= owed) owed -= lots.shift().points;
    if (lots.length) lots[0].points -= owed;
    const short = -entry.points - taken;
    post(short ? { ...entry, points: 0 - taken, short } : entry);
  };

  const months = [];
  for (let t = 0; t <= HORIZON_MONTHS; t += 1) {
    const opening = held;
    entries = [];
    while (lots.length && lots[0].goneAt <= t) {
      const { kind, date, label, points } = lots.shift();
      post({ t, kind, date, label, points: -points });
    }
    if (t === idleAt) {
      const date =
        activeAt === null
          ? account.expiryDate
          : shiftMonths(today, activeAt + idleMonths);
      post({ t, kind: "lapse", date, points: -held });
      lots = NOTHING;
    }
    const earns = t > 0 && rate > 0;
    if (earns) post(earning);
    for (const entry of planned[t] ?? NOTHING)
      (entry.points < 0 ? take : post)(entry);
    if (idleMonths && (earns || planned[t])) {
      activeAt = t;
      idleAt = t + idleMonths + 1;
    }
    months.push({ opening, entries, closing: held });
  }
  return months;
};

/** A ledger's entries up to month `last`, but for the monthly earning. */
export const datedEntries = (ledger, last = HORIZON_MONTHS) => {
  const dated = [];
  for (let t = 0; t <= last; t += 1)
    for (const entry of ledger[t].entries)
      if (entry.kind !== "earn") dated.push(entry);
  return dated;
};
