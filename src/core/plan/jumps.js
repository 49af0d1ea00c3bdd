import { shiftDays } from "../dates/calendar";
import { averageYield } from "../transfers/linkTerms";
import { reachOfSource } from "./funding";
import { datedEntries } from "./ledger";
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
    reachOfSource(source, t) -
    reachOfSource({ ...source, bonusEndsAt: Infinity }, t);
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
export const jumpsOf = (outcome) => {
  const { today, months, steps, sources } = outcome;
  const priceJumps = steps
    .filter(({ from }) => from && months[from])
    .map(({ from: t, date, awardPoints }) => ({
      t,
      kind: "price",
      date,
      awardPoints,
      line: "cost",
      size: awardPoints - months[t - 1].price,
      lastDay: shiftDays(date, -1),
    }));
  return [
    ...[outcome, ...sources].flatMap((each) => ledgerJumps(each, today)),
    ...sources.flatMap((source) => bonusJump(source, months)),
    ...priceJumps,
  ]
    .map((jump, place) => ({ jump, place }))
    .sort((a, b) => a.jump.t - b.jump.t || a.place - b.place)
    .map(({ jump }) => jump);
};

const isSetback = ({ line, size }) =>
  line === "cost" ? size > 0 : size < 0;

/** The first jump of month t that works against the booking, or undefined. */
export const setbackIn = (jumps, t) =>
  jumps
    .filter((jump) => jump.t === t && isSetback(jump))
    .sort((a, b) => (a.lastDay < b.lastDay ? -1 : 1))[0];

/** How the first window ends: its last month `t`, and the `jump` that closes it, if one does. */
export const closingOf = (outcome) =>
  outcome.lastBookable === null
    ? null
    : {
        t: outcome.lastBookable,
        jump: setbackIn(jumpsOf(outcome), outcome.lastBookable + 1),
      };

/** The first announced rise that booking in the first window would beat, or undefined. */
export const riseToBeat = (outcome) => {
  const [window] = outcome.windows;
  return jumpsOf(outcome).find(
    (jump) =>
      jump.kind === "price" &&
      jump.size > 0 &&
      jump.t > window?.from &&
      jump.t <= window.to + 1,
  );
};
