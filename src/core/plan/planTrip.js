import { readBalanceFacts } from "../currency/balanceFacts";
import { expiryDateOf } from "../currency/expiry";
import { findById } from "../records/lookup";
import { solvePlan } from "./solvePlan";
import { traceOrigins } from "./tripAssumptions";

/** When a trip can be booked and what the wait costs. Undefined without the trip or its currency. */
export const planTrip = ({ records, tripId, today, dollarSign }) => {
  const trip = findById(records.trips, tripId);
  const currency = trip && findById(records.currencies, trip.currencyId);
  if (!currency) return undefined;
  const { balance, balanceDate, earning } = readBalanceFacts({
    records,
    currency,
    today,
  });
  const inputs = {
    today,
    tripName: trip.name,
    currencyId: currency.id,
    currencyName: currency.name,
    balance,
    balanceDate,
    earningRate:
      trip.earnRateOverride ?? earning.rate ?? currency.rateEstimate ?? null,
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
