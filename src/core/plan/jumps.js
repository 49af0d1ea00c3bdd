import { shiftDays } from "../dates/calendar";
import { oncePer } from "../records/lookup";
import { sortedStably } from "../records/order";
import { averageYield } from "../transfers/linkTerms";
import { reachOfSource } from "./funding";
import { datedEntries } from "./ledger";
import { announcedPrices } from "./price";
import { monthAt } from "./timeline";

const ledgerJumps = ({ account, ledger, link }, today) =>
  datedEntries(ledger).map((entry) => ({
    ...entry,
    account,
    line: link ? "transfers" : "own",
    size: entry.points * (link ? averageYield(link) : 1),
    // A spend has only a month, so the month before is the last that it surely leaves alone.
    lastDay:
      entry.points < 0
        ? (entry.date ?? shiftDays(`${monthAt(today, entry.t)}-01`, -1))
        : undefined,
  }));

const bonusJump = (source, months) => {
  const { account, link, bonusEndsAt: t } = source;
  if (!t || !months[t]) return [];
  const size =
    source.brings[t] - reachOfSource({ ...source, bonusEndsAt: Infinity }, t);
  return [
    {
      t,
      kind: "bonusEnd",
      account,
      link,
      line: "transfers",
      size,
      lastDay: link.bonusUntil,
    },
  ];
};

/**
 * A jump: anything but earning and inflation that moves one of an outcome's lines, in order of month.
 *
 * It is a ledger entry with its `account`, or has the kind "bonusEnd" or "price". It moves the `line`
 * "own", "transfers" or "cost" by `size` in month `t`. `lastDay` is the last day before it, if known.
 */
export const jumpsOf = oncePer((outcome) => {
  const { today, months, trip, sources } = outcome;
  const priceJumps = announcedPrices(trip, today)
    .filter(({ from }) => from && months[from])
    .map(({ from: t, date, awardPoints }, at, prices) => ({
      t,
      kind: "price",
      date,
      awardPoints,
      line: "cost",
      size:
        awardPoints -
        (prices[at - 1]?.from === t
          ? prices[at - 1].awardPoints
          : months[t - 1].price),
      lastDay: shiftDays(date, -1),
    }));
  const jumps = [
    ...[outcome, ...sources].flatMap((each) => ledgerJumps(each, today)),
    ...sources.flatMap((source) => bonusJump(source, months)),
    ...priceJumps,
  ];
  return sortedStably(jumps, (a, b) => a.t - b.t);
});

const harmOf = ({ line, size }) => (line === "cost" ? size : -size);

/** The jump that ends a run of bookable months after its `last`: the first that leaves nothing spare. Undefined when inflation alone does. */
export const closingJump = (jumps, last) => {
  const setbacks = jumps
    .filter((jump) => jump.t === last.t + 1 && harmOf(jump) > 0)
    .sort((a, b) =>
      a.lastDay < b.lastDay ? -1 : Number(a.lastDay > b.lastDay),
    );
  let spare = last.gap;
  return (
    setbacks.find((jump) => (spare -= harmOf(jump)) < 0 || jump.short) ??
    setbacks[0]
  );
};

/** How the first window ends: its last month `t`, and the `jump` that closes it, if one does. */
export const closingOf = (outcome) =>
  outcome.lastBookable === null
    ? null
    : {
        t: outcome.lastBookable,
        jump: closingJump(
          jumpsOf(outcome),
          outcome.months[outcome.lastBookable],
        ),
      };

/** The largest of some jumps, and then the first if that is another, so that neither hides the other. */
export const largestAndFirst = (jumps) => {
  const [largest] = [...jumps].sort((a, b) => harmOf(b) - harmOf(a));
  return largest ? [...new Set([largest, jumps[0]])] : [];
};

/** The announced rises that booking in the first window would beat, in order. */
export const risesToBeat = (outcome) => {
  const [window] = outcome.windows;
  return jumpsOf(outcome).filter(
    (jump) =>
      jump.kind === "price" &&
      jump.size > 0 &&
      jump.t > window?.from &&
      jump.t <= window.to + 1,
  );
};
