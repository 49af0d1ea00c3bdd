import { STARTING_DRIFT_PCT } from "../limits";
import list from "./programmes.json";

const UNLISTED = { kind: "airline", cppCents: 1, expiry: "unknown" };

/**
 * The fields of a new currency, but for its name and balance. They are copied once, so a later
 * list never changes them. A programme that expires in batches has no rule until they are in.
 */
export const startingFields = (programme) => {
  const { kind, cppCents, expiry, inactivityMonths } = programme ?? UNLISTED;
  const hasRule = expiry === "none" || expiry === "inactivity";
  return {
    kind,
    cppCents,
    annualDriftPct: STARTING_DRIFT_PCT[kind],
    expiryType: hasRule ? expiry : "unknown",
    ...(inactivityMonths && { inactivityMonths }),
    ...(expiry === "batches" && { awaitsBatches: true }),
    estimated: [
      "cppCents",
      "annualDriftPct",
      ...(hasRule ? ["expiryType"] : []),
    ],
    ...(programme && {
      programme: programme.name,
      estimatesMonth: list.asOf,
    }),
  };
};
