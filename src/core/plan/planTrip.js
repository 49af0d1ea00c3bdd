import { readBalanceFacts } from "../currency/describeCurrency";
import { expiryDateOf } from "../currency/expiry";
import { solvePlan } from "./solvePlan";
import { traceOrigins } from "./tripAssumptions";

export const planFromStanding = ({
  currency,
  standing,
  trip,
  today,
  dollarSign,
}) => {
  const { balance, balanceDate, earning } = standing;
  const inputs = {
    today,
    tripName: trip.name,
    currencyId: currency.id,
    currencyName: currency.name,
    balance,
    balanceDate,
    earningRate: trip.earnRateOverride ?? earning.rate,
    cppCents: trip.cppOverride ?? currency.cppCents,
    annualDriftPct: trip.driftOverride ?? currency.annualDriftPct,
    expiryDate: expiryDateOf(currency),
    awardPoints: trip.awardPoints,
    taxesCash: trip.taxesCash,
    cashPrice: trip.cashPrice,
    cashCurrency: trip.cashCurrency,
    fxToUsd: trip.fxToUsd,
    awardInflationPct: trip.awardInflationPct,
    targetMonth: trip.targetMonth,
  };
  const origins = traceOrigins({ trip, currency, earning });
  const plan = solvePlan(inputs, {
    dollarSign,
    origins,
    rateRows: earning.rows,
  });
  plan.rateUnknownBecause = earning.unknownBecause;
  plan.expiryUnknown = currency.expiryType !== "none" && !inputs.expiryDate;
  return plan;
};

/** When a trip can be booked and what the wait costs. `updates` are the currency's own, in order of entry. */
export const planTrip = (input) =>
  planFromStanding({ ...input, standing: readBalanceFacts(input) });
