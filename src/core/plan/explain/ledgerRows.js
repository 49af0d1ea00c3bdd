import { formatDay } from "../../dates/format";
import { countOf, formatPoints, signedTerm } from "../../numbers/format";
import { entryName, monthName } from "../../wording/phrases";
import { datedEntries } from "../ledger";

const totalWhere = (entries, holds) =>
  entries.reduce((sum, { points }) => (holds(points) ? sum + points : sum), 0);

/** What an account holds in month t, as one sum. */
export const heldRow = (outcome, { account, ledger, rate }, t, label) => {
  const entries = datedEntries(ledger, t);
  // When the whole balance lapses and nothing else happens, the sum starts again from nothing.
  const startsAgain =
    entries.length === 1 &&
    entries[0].kind === "lapse" &&
    entries[0].points === -account.balance;
  const [arrives, goes] = startsAgain
    ? [0, 0]
    : [
        totalWhere(entries, (points) => points > 0),
        totalWhere(entries, (points) => points < 0),
      ];
  const term = (points) => (points ? signedTerm(points, formatPoints) : "");
  return {
    id: "Held",
    label: `${label} in ${monthName(outcome, t)}`,
    formula: `balance + earning rate × months${arrives ? " + what arrives" : ""}${goes ? " − what goes" : ""}`,
    arithmetic: `${formatPoints(startsAgain ? 0 : account.balance)} + ${formatPoints(rate ?? 0)} × ${t}${term(arrives)}${term(goes)}`,
    result: formatPoints(ledger[t].closing),
    unit: "points",
  };
};

const entryNote = ({ date, short }) => {
  if (short)
    return `${countOf(short, "point")} of it cannot be paid, so the balance stops at 0.`;
  return date && `Usable through ${formatDay(date)}.`;
};

/** The way from today's balance to month `last`, entry by entry. Empty when there is only earning. */
export const entryRows = (outcome, { account, ledger, rate }, last) => {
  if (!datedEntries(ledger, last).length) return [];
  const rows = [
    { label: "Balance today", result: formatPoints(account.balance) },
  ];
  let held = account.balance;
  let earnedIn = [];
  const step = (points, row, term) => {
    rows.push({
      ...row,
      arithmetic: formatPoints(held) + term,
      result: formatPoints(held + points),
    });
    held += points;
  };
  const addEarning = () => {
    if (!earnedIn.length) return;
    const count = earnedIn.length;
    step(
      rate * count,
      {
        label: `Earning until ${monthName(outcome, earnedIn[count - 1])}`,
        formula: "points so far + earning rate × months",
      },
      ` + ${formatPoints(rate)} × ${count}`,
    );
    earnedIn = [];
  };

  ledger.slice(0, last + 1).forEach(({ entries }, t) => {
    for (const entry of entries) {
      if (entry.kind === "earn") earnedIn.push(t);
      else {
        addEarning();
        step(
          entry.points,
          {
            label: `${monthName(outcome, t)}: ${entryName(entry)}`,
            note: entryNote(entry),
          },
          signedTerm(entry.points, formatPoints),
        );
      }
    }
  });
  addEarning();
  return rows.map((row, at) => ({ ...row, id: `Entry${at}`, unit: "points" }));
};
