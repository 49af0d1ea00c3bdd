import { groupByCurrency, holdSameRecords } from "../records/lookup";
import { inOrder } from "./balances";
import { isOddAt, paceAt } from "./oddChanges";

// A flag says that a one-off fell between its update and the one before. When that earlier
// update changes, the flag may be on the wrong statement.

const UNFLAGGED = { isRedemption: false, oneOffPoints: undefined };

const unflagged = (update) => ({ ...update, ...UNFLAGGED });

const isOddUnflagged = (series, at) =>
  isOddAt(series, at, { ...unflagged(series[at]), confirmedChange: undefined });

const placesFrom = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** Of the `places`, which end with the flagged update, the one whose change goes furthest the one-off's way. */
const likeliestPlace = (series, places, points) => {
  const at = places[places.length - 1];
  const { balance, oneOffPoints } = series[at];
  if (oneOffPoints > 0 && balance - series[at - 1].balance >= oneOffPoints)
    return at;
  const lean = (place) => Math.sign(points) * paceAt(series, place);
  return places.reduce(
    (best, place) => (lean(place) > lean(best) ? place : best),
    at,
  );
};

const moveFlag = (series, from, to) => {
  const { oneOffPoints } = series[from];
  series[from] = unflagged(series[from]);
  if (!series[to].isRedemption)
    series[to] = { ...series[to], isRedemption: true, oneOffPoints };
};

/** New updates from `first` on have split the gap before the flagged one `at`. */
const placeInSplitGap = (series, first, at) => {
  const { balance, oneOffPoints } = series[at];
  const places = placesFrom(first, at);
  const added = series.slice(first, at);
  const hasRival = added.some(({ isRedemption }) => isRedemption);
  const points = oneOffPoints ?? balance - series[first - 1].balance;
  const place = likeliestPlace(series, places, points);
  if (place !== at) moveFlag(series, at, place);
  if (!oneOffPoints) return;

  // An amount may be the sum of two one-offs. Where the gap shows a second, each is asked about.
  const mayBeASum = hasRival
    ? place === at && isOddUnflagged(series, at)
    : places.some((each) => isOddAt(series, each));
  if (mayBeASum) series[place] = unflagged(series[place]);
};

/** The update before the flagged one `at` was corrected or deleted, and its change is odd no longer. */
const placeAfterCorrection = (series, at, points) => {
  const earlier = at - 1;
  const holdsIt =
    earlier > 0 &&
    isOddUnflagged(series, earlier) &&
    paceAt(series, earlier) * points > 0;
  if (holdsIt) moveFlag(series, at, earlier);
  else if (!series[at].oneOffPoints) series[at] = unflagged(series[at]);
};

const placeFlags = (before, after) => {
  const series = [...after];
  const placeOf = new Map(after.map((update, at) => [update, at]));
  before.forEach((update, was) => {
    const at = placeOf.get(update);
    // One that this edit changed is as the user wants it.
    if (!update.isRedemption || !was || !at) return;
    const previous = before[was - 1];
    const previousAt = placeOf.get(previous);
    if (previousAt < at - 1) placeInSplitGap(series, previousAt + 1, at);
    else if (
      after[at - 1].balance !== previous.balance &&
      isOddUnflagged(before, was) &&
      !isOddUnflagged(series, at)
    ) {
      const points = update.oneOffPoints ?? update.balance - previous.balance;
      placeAfterCorrection(series, at, points);
    }
  });
  return series;
};

/**
 * The updates `after` an edit, with each older flag on the update that now holds its one-off.
 * A flag that fits nowhere is dropped, so that any odd change is asked about again.
 */
export const withOneOffsInPlace = (before, after) => {
  const replaced = new Map();
  const earlier = groupByCurrency(before);
  for (const [currencyId, own] of groupByCurrency(after)) {
    const old = earlier.get(currencyId) ?? [];
    const isUntouched = holdSameRecords(old, own);
    if (isUntouched || !old.some(({ isRedemption }) => isRedemption)) continue;
    const ordered = inOrder(own);
    placeFlags(inOrder(old), ordered).forEach((update, at) => {
      if (update !== ordered[at]) replaced.set(ordered[at], update);
    });
  }
  return replaced.size
    ? after.map((update) => replaced.get(update) ?? update)
    : after;
};
