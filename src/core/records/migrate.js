import { FORMAT_VERSION } from "./collections";
import { fromFormatOne } from "./formatOne";

// For each older format, how a collection of it becomes one of the next.
const STEPS = { 1: fromFormatOne };

export const isKnownFormat = (version) =>
  version === FORMAT_VERSION || (Number.isInteger(version) && version in STEPS);

/** A collection of any known format, in the current one. It is unchecked, before and after. */
export const migrate = (name, data, version) =>
  version === FORMAT_VERSION
    ? data
    : migrate(name, STEPS[version](name, data), version + 1);
