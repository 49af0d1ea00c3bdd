import { readBalanceFacts } from "../currency/balanceFacts";
import { findById } from "../records/lookup";
import { traceOrigins } from "./origins";
import { scenarioOf } from "./scenario";
import { solvePlan } from "./solvePlan";

/**
 * When a trip can be booked and what the wait costs: see `solvePlan`. `records` holds the
 * collections by name. Undefined without the trip or its currency.
 */
export const planTrip = ({ records, tripId, today, dollarSign }) => {
  const trip = findById(records.trips, tripId);
  const currency = trip && findById(records.currencies, trip.currencyId);
  if (!currency) return undefined;
  const facts = readBalanceFacts({ records, currency, today });
  return solvePlan(scenarioOf({ records, trip, currency, today }), {
    dollarSign,
    origins: traceOrigins({ trip, currency, facts, today }),
  });
};
