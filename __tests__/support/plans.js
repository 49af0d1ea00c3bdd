import { describeCurrency, planTrip } from "../../src/core/index";
import { TODAY } from "./records";

export const planOf = (records, tripId = records.trips[0].id, today = TODAY) =>
  planTrip({ records, tripId, today });

export const descriptionOf = (
  records,
  currencyId = records.currencies[0].id,
  today = TODAY,
) => describeCurrency({ records, currencyId, today });
