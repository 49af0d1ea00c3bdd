import { LIMITS } from "../limits";
import { checkCollection, COLLECTIONS, FORMAT_VERSION } from "./collections";
import { isKnownFormat, migrate } from "./migrate";

// No character takes over three bytes a code unit, so most texts need no count.
const isOverBytes = (text, limit) =>
  text.length * 3 > limit &&
  (text.length > limit || new TextEncoder().encode(text).length > limit);

/** Undefined when the text is not JSON. The parser's own words would help nobody. */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** A stored collection as `{ value, isOutdated }`, or `{ trouble }`: "damaged" or "newer". */
export const readDocument = (name, text) => {
  if (text === null) return { value: COLLECTIONS[name].empty };
  const { version, data } = parseJson(text) ?? {};
  if (Number.isInteger(version) && version > FORMAT_VERSION)
    return { trouble: "newer" };
  const { value } = isKnownFormat(version)
    ? checkCollection(name, migrate(name, data, version))
    : {};
  return value
    ? { value, isOutdated: version < FORMAT_VERSION }
    : { trouble: "damaged" };
};

/** A collection as `{ value, text }` ready to store, or the `{ problem }` that forbids it. */
export const writeDocument = (name, input, trusted) => {
  const { value, problem } = checkCollection(name, input, trusted);
  if (problem) return { problem };
  const text = JSON.stringify({ version: FORMAT_VERSION, data: value });
  return isOverBytes(text, LIMITS.documentBytes)
    ? {
        problem: `The limit is ${LIMITS.documentBytes / 1e6} MB of ${COLLECTIONS[name].title}.`,
      }
    : { value, text };
};
