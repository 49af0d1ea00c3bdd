import { monthSpan } from "../dates/calendar";
import { cutNoise } from "../numbers/rounding";
import { keptWhileFrozen } from "../records/lookup";
import { splitByClock, withDraft } from "./balances";

const LARGE_RISE = 15000;
const TIMES_USUAL_PACE = 3;
const NEIGHBOURS = 6;

/** The signed part of an update's change that was not earning. Without an amount, a flag takes it all. */
export const oneOffPart = (update, change) =>
  update.isRedemption ? (update.oneOffPoints ?? change) : 0;

const stepsOf = (ordered) =>
  ordered.slice(1).map((update, at) => {
    const before = ordered[at];
    const change = update.balance - before.balance;
    const oneOff = oneOffPart(update, change);
    return { update, before, oneOff, points: change - oneOff };
  });

const monthsOf = (step) => {
  if (step.months === undefined) {
    const { whole, days, outOf } = monthSpan(
      step.before.date,
      step.update.date,
    );
    step.months = whole + days / outOf;
  }
  return step.months;
};

const showsEarning = ({ update, points, oneOff }) =>
  points >= 0 && (!update.isRedemption || (oneOff !== 0 && points > 0));

/** The lower median of the steps nearby, so that one bonus cannot hide another. */
const usualPace = (steps, at) => {
  const paces = steps
    .slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS + 1)
    .filter((step) => step !== steps[at] && showsEarning(step))
    // A month's points often post on one day, which is no sign of a faster pace.
    .map((step) => step.points / Math.max(1, monthsOf(step)))
    .sort((a, b) => a - b);
  return paces[Math.floor((paces.length - 1) / 2)];
};

const isOdd = (step, at, steps) => {
  if (step.points === step.update.confirmedChange) return false;
  if (step.points < LARGE_RISE) return step.points < 0;
  const pace = usualPace(steps, at);
  const limit = pace === undefined ? LARGE_RISE : TIMES_USUAL_PACE * pace;
  return step.points > cutNoise(limit * monthsOf(step));
};

/**
 * The drops and large rises in ordered updates that the user has not explained,
 * newest first. Each is `{ update, before, oneOff, points }`, where `points` is
 * the signed change that is left once the `oneOff` already given is taken out.
 */
export const findOddChanges = keptWhileFrozen((ordered) =>
  stepsOf(ordered).filter(isOdd).reverse(),
);

/** Whether the change of the ordered update `at` is odd, with `update` in its place. */
export const isOddAt = (ordered, at, update = ordered[at]) => {
  const from = Math.max(0, at - NEIGHBOURS - 1);
  const nearby = ordered.slice(from, at + NEIGHBOURS + 1);
  nearby[at - from] = update;
  const steps = stepsOf(nearby);
  return isOdd(steps[at - from - 1], at - from - 1, steps);
};

/** The whole change of the ordered update `at`, by the month. */
export const paceAt = (ordered, at) => {
  const [before, update] = ordered.slice(at - 1, at + 1);
  return (
    (update.balance - before.balance) /
    Math.max(1, monthsOf({ before, update }))
  );
};

const ANSWERS = {
  oneOff: () => ({ isRedemption: true, oneOffPoints: undefined }),
  // Without an amount, it is typed next.
  amount: ({ points, oneOff }, amount) => ({
    isRedemption: true,
    ...(amount && { oneOffPoints: points + oneOff < 0 ? -amount : amount }),
  }),
  // This holds only while the change stays the same.
  ordinary: ({ points }) => ({ confirmedChange: points }),
};

/** The fields that keep the user's `choice` on an odd change's update. */
export const answerTo = (odd, choice, amount) => ({
  id: odd.update.id,
  ...ANSWERS[choice](odd, amount),
});

const countedOf = (updates, today) => splitByClock(updates, today).counted;

/** An odd change that `after` has and `updates` had not, the draft's own first. */
export const newOddChange = ({ updates, after, draftId, today }) => {
  const known = new Map(
    findOddChanges(countedOf(updates, today)).map(({ update, points }) => [
      update.id,
      points,
    ]),
  );
  const fresh = findOddChanges(countedOf(after, today)).filter(
    ({ update, points }) => known.get(update.id) !== points,
  );
  return fresh.find(({ update }) => update.id === draftId) ?? fresh[0];
};

/** The one-off that these drafts record on an update that had no flag, as `{ date, points }`. */
export const newOneOff = ({ updates, drafts, today }) => {
  const wereFlagged = new Set(
    updates.filter((update) => update.isRedemption).map(({ id }) => id),
  );
  const ordered = countedOf(drafts.reduce(withDraft, updates), today);
  const at = ordered.findIndex(
    ({ id, isRedemption }) => isRedemption && !wereFlagged.has(id),
  );
  if (at < 0) return undefined;
  const update = ordered[at];
  const change = at && update.balance - ordered[at - 1].balance;
  return { date: update.date, points: oneOffPart(update, change) };
};

/** A draft with the answer that is about it merged in, and any answer about another update after it. */
export const withAnswer = (draft, answer) =>
  !answer || answer.id === draft.id
    ? [{ ...draft, ...answer }]
    : [draft, answer];
