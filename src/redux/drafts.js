import { putCurrency, putTrip } from "@core";

const EDITS = { trips: putTrip, currencies: putCurrency };

/** A draft is `{ collection, id, fields }`: new values for a trip or a currency. This is its edit. */
export const putDraft = (data, { collection, id, fields }, context) =>
  EDITS[collection](data, { ...fields, id }, context);
