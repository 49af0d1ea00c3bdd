import { FORMAT_VERSION } from "./collections";

// For each older format, how a collection of it becomes one of the next. Others stay as they are.
const STEPS = {
  1: { expectedChanges: () => [] },
};

export const isKnownFormat = (version) =>
  version === FORMAT_VERSION || (Number.isInteger(version) && version in STEPS);

/** A collection of any known format, in the current one. */
export const migrate = (name, data, version) =>
  version === FORMAT_VERSION
    ? data
    : migrate(name, STEPS[version][name]?.(data) ?? data, version + 1);
