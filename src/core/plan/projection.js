import { datedEntries, runLedger } from "./ledger";
import { priceAt, priceSteps } from "./price";
import { accountIn } from "./scenario";

/**
 * A projection: one trip's two lines, after the earlier trips in `schedule`.
 *
 * Each of `months` is `{ t, own, held, price, gap, isBookable }`. `held` is the `own` points
 * plus what the `sources` could bring. Months count from `firstMonth`; with no `rate`, only that one does.
 */
export const project = (terms, scenario, { entries, firstMonth }, sources) => {
  const account = accountIn(scenario, terms.currencyId);
  const ledgerAtRate = (rate) => runLedger(account, scenario, entries, rate);
  const rate = terms.rateOverride ?? account.rate;
  const ledger = ledgerAtRate(rate);
  const steps = priceSteps(terms, scenario.today);
  const months = ledger.map(({ closing: own }, t) => {
    const held = sources.reduce((sum, { brings }) => sum + brings[t], own);
    const price = priceAt(steps, terms.awardInflationPct, t);
    const counts = rate === null ? t === firstMonth : t >= firstMonth;
    return {
      t,
      own,
      held,
      price,
      gap: held - price,
      isBookable: counts && held >= price,
    };
  });
  return {
    account,
    rate,
    ledger,
    sources,
    steps,
    months,
    firstMonth,
    ledgerAtRate,
  };
};

/** With no rate, what is held is known only until the first month that counts. */
export const isHeldKnown = ({ rate, firstMonth, months }, t) =>
  rate !== null || t <= (months[firstMonth] ? firstMonth : 0);

/** What expiry rules take from a projection's ledgers by month `last`: each lapse entry, with its `account`. */
export const lapsesIn = (projection, last) =>
  [projection, ...projection.sources].flatMap(({ account, ledger }) =>
    datedEntries(ledger, last)
      .filter(({ kind }) => kind === "lapse")
      .map((entry) => ({ ...entry, account })),
  );
