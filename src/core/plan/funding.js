import { sortedStably } from "../records/order";
import {
  centsPerPointReceived,
  feeUsdFor,
  mostSendable,
  pointsReceived,
  pointsToTransfer,
} from "../transfers/linkTerms";
import { runLedger } from "./ledger";
import { accountIn } from "./scenario";
import { firstMonthAfter } from "./timeline";

/**
 * A source: a counted `link`, the `account` that it draws on, that account's `ledger` with the
 * earlier trips' `entries`, `bonusEndsAt`, a month t, and the most that it `brings` in each month.
 */
export const sourcesOf = (terms, scenario, entries) =>
  (terms.links ?? []).map((link) => {
    const account = accountIn(scenario, link.fromCurrencyId);
    const source = {
      link,
      account,
      ledger: runLedger(account, scenario, entries),
      bonusEndsAt:
        link.bonusUntil && link.bonusPct
          ? firstMonthAfter(scenario.today, link.bonusUntil)
          : Infinity,
    };
    const brings = source.ledger.map((month, t) => reachOfSource(source, t));
    return Object.assign(source, { brings });
  });

export const linkInMonth = ({ link, bonusEndsAt }, t) =>
  t < bonusEndsAt ? link : { ...link, bonusPct: 0 };

/** All that a source could bring in month t. */
export const reachOfSource = (source, t) =>
  pointsReceived(
    linkInMonth(source, t),
    mostSendable(source.link, source.ledger[t].closing),
  );

/** Each source with its `link` as it is in month t, and the `cents` that a point received costs, cheapest first. */
const cheapestFirst = (sources, t) =>
  sortedStably(
    sources.map((source) => {
      const link = linkInMonth(source, t);
      return {
        ...source,
        link,
        cents: centsPerPointReceived(link, source.account.cppCents),
      };
    }),
    (a, b) => a.cents - b.cents,
  );

/**
 * The transfers that make up what own points lack in this month. Each is a source, with
 * the points still `needed` before it, and its `sent`, `received`, `feeUsd` and `left`.
 */
export const fundBooking = (sources, { t, own, price }) => {
  const transfers = [];
  let needed = price - own;
  for (const source of cheapestFirst(sources, t)) {
    const wanted = Math.min(needed, source.brings[t]);
    if (wanted <= 0) continue;
    const { link, ledger } = source;
    const sent = pointsToTransfer(wanted, link);
    const received = pointsReceived(link, sent);
    transfers.push({
      ...source,
      needed,
      sent,
      received,
      feeUsd: feeUsdFor(link, sent),
      left: ledger[t].closing - sent,
    });
    needed -= received;
  }
  return transfers;
};
