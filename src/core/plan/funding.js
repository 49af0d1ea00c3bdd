import {
  centsPerPointReceived,
  feeUsdFor,
  mostSendable,
  pointsReceived,
  pointsToTransfer,
} from "../transfers/linkTerms";
import { accountIn } from "./scenario";
import { firstMonthAfter } from "./timeline";

/** A source: a counted `link`, the `account` that it draws on, that account's `ledger`, and `bonusEndsAt`, a month t. */
export const sourcesOf = (terms, scenario, ledgerOf) =>
  (terms.links ?? []).map((link) => {
    const account = accountIn(scenario, link.fromCurrencyId);
    return {
      link,
      account,
      ledger: ledgerOf(account, account.rate),
      bonusEndsAt:
        link.bonusUntil && link.bonusPct
          ? firstMonthAfter(scenario.today, link.bonusUntil)
          : Infinity,
    };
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
  sources
    .map((source, place) => {
      const link = linkInMonth(source, t);
      return {
        ...source,
        link,
        place,
        cents: centsPerPointReceived(link, source.account.cppCents),
      };
    })
    .sort((a, b) => a.cents - b.cents || a.place - b.place);

/**
 * The transfers that make up what own points lack in this month. Each is a source, with
 * the points still `needed` before it, and its `sent`, `received`, `feeUsd` and `left`.
 */
export const fundBooking = (sources, { t, own, price }) => {
  const transfers = [];
  let needed = price - own;
  for (const source of cheapestFirst(sources, t)) {
    const wanted = Math.min(needed, reachOfSource(source, t));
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
