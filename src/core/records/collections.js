import * as v from "valibot";
import { LIMITS } from "../limits";
import { formatPoints } from "../numbers/format";
import {
  currencySchema,
  expectedChangeSchema,
  updateSchema,
} from "../currency/schemas";
import { entitlementSchema } from "../subscription/schemas";
import { linkSchema } from "../transfers/schemas";
import { tripSchema } from "../trips/schemas";
import { verdictSchema } from "../verdicts/schemas";
import { ruleAt } from "./recordShape";
import { settingsSchema } from "./settingsSchema";

export const FORMAT_VERSION = 2;

const SNAPSHOT_DEPTH = 32;

const nestsWithin = (value, depth) =>
  typeof value !== "object" ||
  value === null ||
  (depth > 0 &&
    Object.values(value).every((inner) => nestsWithin(inner, depth - 1)));

// A snapshot's keys are open, and one that nests without end would overflow the stack when written.
const storedVerdictSchema = v.pipe(
  verdictSchema,
  ruleAt(
    "inputsSnapshot",
    ({ inputsSnapshot }) => nestsWithin(inputsSnapshot, SNAPSHOT_DEPTH),
    `The limit is ${SNAPSHOT_DEPTH} levels, one inside another.`,
  ),
);

export const COLLECTIONS = {
  currencies: { title: "currencies", schema: currencySchema, empty: [] },
  balanceUpdates: { title: "balance updates", schema: updateSchema, empty: [] },
  expectedChanges: {
    title: "expected changes",
    schema: expectedChangeSchema,
    empty: [],
  },
  trips: { title: "trips", schema: tripSchema, empty: [] },
  transferLinks: { title: "transfer links", schema: linkSchema, empty: [] },
  verdicts: { title: "verdicts", schema: storedVerdictSchema, empty: [] },
  settings: {
    title: "settings",
    schema: settingsSchema,
    empty: { disclaimerAccepted: false },
  },
  entitlement: {
    title: "subscription details",
    schema: entitlementSchema,
    empty: { isPro: false, plan: "none" },
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** What is exported, imported and erased. The entitlement belongs to the store account instead. */
export const USER_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => name !== "entitlement",
);

export const emptyCollections = (names = COLLECTION_NAMES) =>
  Object.fromEntries(names.map((name) => [name, COLLECTIONS[name].empty]));

const checkRecord = (schema, input, path) => {
  const { issues, output } = v.safeParse(schema, input, { abortEarly: true });
  if (!issues) return { value: output };
  const key = v.getDotPath(issues[0]);
  return { problem: `${path}${key ? `.${key}` : ""}: ${issues[0].message}` };
};

/**
 * Checks a collection against the data model and names the first failing field.
 * Records that are in `trusted` have passed before, and are kept as they are.
 */
export const checkCollection = (name, input, trusted = []) => {
  const { schema, title } = COLLECTIONS[name];
  const most = LIMITS.records[name];
  if (input === undefined) return { problem: `${name}: Is missing.` };
  if (!most) return checkRecord(schema, input, name);
  if (!Array.isArray(input)) return { problem: `${name}: Must be a list.` };
  if (input.length > most) {
    return { problem: `The limit is ${formatPoints(most)} ${title}.` };
  }

  const passed = new Set(trusted);
  const ids = new Set();
  const records = [];
  for (const candidate of input) {
    let record = candidate;
    if (!passed.has(candidate)) {
      const checked = checkRecord(
        schema,
        candidate,
        `${name}[${records.length}]`,
      );
      if (checked.problem) return checked;
      record = checked.value;
    }
    if (ids.has(record.id)) {
      return {
        problem: `${name}[${records.length}].id: “${record.id}” is used twice.`,
      };
    }
    ids.add(record.id);
    records.push(record);
  }
  return { value: records };
};
