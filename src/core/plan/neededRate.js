import { HORIZON_MONTHS } from "../limits";
import { leastThat } from "../numbers/search";

/**
 * The least whole rate of the trip's own currency that covers the price in some month from
 * `from` to `to`: `{ rate, t, unearned }`, or null when no such month follows today.
 * `unearned` is what is held in month t apart from that earning.
 */
export const neededRate = (
  { months, firstMonth, ledgerAtRate },
  from = 0,
  to = HORIZON_MONTHS,
) => {
  const open = months.slice(Math.max(1, from, firstMonth), to + 1);
  if (!open.length) return null;
  const coveredAt = (rate) => {
    const ledger = ledgerAtRate(rate);
    const heldAt = ({ t, own, held }) => held - own + ledger[t].closing;
    const month = open.find((each) => heldAt(each) >= each.price);
    return (
      month && { rate, t: month.t, unearned: heldAt(month) - rate * month.t }
    );
  };
  // Right unless a spend or an expiry takes some of the earning, and far quicker than the search.
  const atOne = ledgerAtRate(1);
  const guess = Math.max(
    1,
    Math.min(
      ...open.map(
        ({ t, own, held, price }) =>
          1 + Math.ceil((price - (held - own + atOne[t].closing)) / t),
      ),
    ),
  );
  const guessed = coveredAt(guess);
  if (guessed && !coveredAt(guess - 1)) return guessed;
  // Spends can swallow any amount of earning, so the bound is found by trial.
  let enough = Math.max(1, open[0].price);
  while (!coveredAt(enough)) enough *= 2;
  return coveredAt(leastThat(coveredAt, enough));
};
