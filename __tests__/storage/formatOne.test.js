import fc from "fast-check";
import { readBackup, readDocument, writeBackup } from "@core";
import { selectIsPro, selectPlan } from "@redux/selectors";
import { findDamaged } from "@redux/thunks/backupThunks";
import { saveTrip } from "@redux/thunks/tripThunks";
import stored from "../fixtures/stored-format-1.json";
import { resetDevice } from "../support/device";
import { asFormatOne, storedAsFormatOne } from "../support/formatOne";
import { AT_THE_LIMITS, generateData } from "../support/generatedData";
import { memoryStorage } from "../support/memoryStorage";
import {
  aCurrency,
  aLink,
  anUpdate,
  asBackup,
  aTrip,
  aVerdict,
  example,
  NOW,
} from "../support/records";
import { launchStore, userData } from "../support/testStore";

// The fixture is what format 1 left on a device. It never changes: every later release must open it.
const NAMES = [
  "currencies",
  "balanceUpdates",
  "trips",
  "transferLinks",
  "verdicts",
  "settings",
];
const dataOf = (name) => JSON.parse(stored[name]).data;
const marked = (key) => (record) => ({ ...record, estimated: [key] });
const [typedDrift, ...startingDrifts] = dataOf("currencies");
const MIGRATED = {
  ...Object.fromEntries(NAMES.map((name) => [name, dataOf(name)])),
  currencies: [typedDrift, ...startingDrifts.map(marked("annualDriftPct"))],
  trips: dataOf("trips").map(marked("awardInflationPct")),
  expectedChanges: [],
};

const versionsIn = ({ entries }) =>
  NAMES.map((name) => JSON.parse(entries[name]).version);
const readOne = (name, record) =>
  readDocument(name, asFormatOne([record])).value?.[0];
const isWrite = ({ kind }) => kind === "write";

beforeEach(() => resetDevice());

test("format 1 stored data opens whole, and is stored again in one batch, once", async () => {
  const storage = memoryStorage(stored);
  const store = await launchStore(storage);
  const { records } = store.getState();

  expect(records.troubles).toEqual({});
  expect(userData(store)).toEqual(MIGRATED);
  expect(records.entitlement).toMatchObject({ isPro: true, plan: "yearly" });
  expect(await store.dispatch(findDamaged())).toHaveLength(1);
  expect(selectPlan(store.getState(), "t1").answer.waitingCostUsd).toBe(130.5);

  await launchStore(storage);
  expect(versionsIn(storage)).toEqual([2, 2, 2, 2, 2, 2]);
  expect(
    storage.calls.filter(
      (call) => isWrite(call) && NAMES.some((name) => call.keys.includes(name)),
    ),
  ).toHaveLength(1);
});

test("the sandbox's format 1 purchase restores", async () => {
  const store = await launchStore(
    memoryStorage({ sandboxBilling: stored.sandboxBilling }),
  );
  expect(selectIsPro(store.getState())).toBe(true);
});

test("on a full disk it opens whole and changes nothing, and later saves build on it", async () => {
  const storage = memoryStorage(stored);
  storage.failWhen = isWrite;
  const store = await launchStore(storage);
  expect([userData(store), storage.entries]).toEqual([MIGRATED, stored]);

  storage.failWhen = () => false;
  await store.dispatch(saveTrip({ id: "t1", name: "Kyoto" }));
  const [first, second] = MIGRATED.trips;
  expect(userData(await launchStore(storage))).toEqual({
    ...MIGRATED,
    trips: [{ ...first, name: "Kyoto" }, second],
  });
});

test("any mix of migrated and unmigrated collections opens the same", async () => {
  const done = memoryStorage(stored);
  await launchStore(done);
  for (let mix = 0; mix < 2 ** NAMES.length; mix += 1) {
    const storage = memoryStorage(stored);
    NAMES.forEach((name, at) => {
      if (Math.floor(mix / 2 ** at) % 2)
        storage.entries[name] = done.entries[name];
    });
    expect(userData(await launchStore(storage))).toEqual(MIGRATED);
  }
});

test.each(NAMES)(
  "with %s damaged, the rest is migrated and those bytes stay",
  async (name) => {
    const bytes = stored[name].slice(0, -9);
    const storage = memoryStorage({ ...stored, [name]: bytes });
    const store = await launchStore(storage);
    expect(store.getState().records.troubles).toEqual({ [name]: "damaged" });
    expect(storage.entries[name]).toBe(bytes);
    for (const other of NAMES.filter((each) => each !== name))
      expect(JSON.parse(storage.entries[other])).toEqual({
        version: 2,
        data: MIGRATED[other],
      });
  },
);

test("only a starting value becomes an estimate, and only on the way from format 1", () => {
  const estimatedAt = (kind, annualDriftPct) =>
    readOne("currencies", aCurrency({ kind, annualDriftPct, cppCents: 1 }))
      .estimated;
  expect(estimatedAt("airline", 2)).toEqual(["annualDriftPct"]);
  expect(estimatedAt("airline", 0.5)).toBeUndefined();
  expect(estimatedAt("bank", 2)).toBeUndefined();
  expect(
    readOne("trips", aTrip({ awardInflationPct: 4 })).estimated,
  ).toBeUndefined();
  expect(readBackup(asBackup(example())).data.trips).toEqual([aTrip()]);
});

test.each([
  ["pay_cash", true, "2027-01", "wrong", "right"],
  ["pay_cash", false, "2028-01", "wrong", "wrong"],
  ["wait", false, "2028-02", "right", "right"],
  ["wait", false, "2028-05", "wrong", "wrong"],
])(
  "told %s, paid cash %s in %s: %s becomes %s",
  (recommendation, paidCash, actualMonth, status, regraded) => {
    const verdict = {
      ...dataOf("verdicts")[0],
      recommendation,
      paidCash,
      actualMonth,
      status,
      gradedAt: NOW,
    };
    expect(readOne("verdicts", verdict)).toEqual({
      ...verdict,
      status: regraded,
    });
  },
);

// Records at the edges of what format 1 took. None holds a starting value.
const AWKWARD = {
  currencies: [
    aCurrency({
      name: "\u202e",
      balance: 1e9,
      cppCents: 0.01,
      annualDriftPct: -50,
    }),
    aCurrency({
      name: "\u0001",
      id: "x".repeat(64),
      expiryType: "fixed",
      expiryDate: null,
    }),
    aCurrency({
      name: "🛫".repeat(40),
      expiryType: "inactivity",
      createdAt: "1900-01-01T00:00:00.123456789+14:00",
    }),
    aCurrency({
      expiryDate: "2999-12-31",
      inactivityMonths: 60,
      lastActivityDate: "1900-01-01",
    }),
  ],
  balanceUpdates: [
    anUpdate("2999-12-31", 0, { currencyId: "deleted", enteredAt: null }),
    anUpdate("1900-01-01", 1e9, { isRedemption: true }),
  ],
  trips: [
    aTrip({
      awardInflationPct: 100,
      taxesCash: 1e12,
      cashPrice: 1e-9,
      targetMonth: "1900-01",
    }),
    aTrip({
      awardInflationPct: -20,
      cashCurrency: "JPY",
      cashPrice: 0.5,
      fxToUsd: 1e6,
      earnRateOverride: 0,
      cppOverride: null,
    }),
  ],
  transferLinks: [aLink({ ratio: 1e-6, bonusPct: 200 }), aLink({ ratio: 1e6 })],
  verdicts: [
    aVerdict({
      inputsSnapshot: {},
      predictedMonth: null,
      predictedAwardPoints: Number.MAX_SAFE_INTEGER,
    }),
    aVerdict({ status: "right", inputsSnapshot: { today: 7, other: true } }),
    aVerdict({
      status: "wrong",
      actualMonth: "1900-01",
      gradedAutomatically: true,
    }),
    aVerdict({
      status: "wrong",
      actualMonth: "1900-01",
      paidCash: false,
      recommendation: "wait",
      inputsSnapshot: {},
    }),
  ],
};

test("whatever format 1 accepted opens, also with junk under a newer field's name", () => {
  const newerField = fc.constantFrom(
    ..."estimated rateEstimate batchesUnchecked oneOffPoints countsAsActivity confirmedChange priceChanges pointsForgone linkIds afterTripId ratioSent bonusUntil blockPoints feeCents".split(
      " ",
    ),
  );
  const junk = fc.dictionary(
    newerField,
    fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.nat(9)),
  );
  fc.assert(
    fc.property(junk, (extras) => {
      for (const [name, records] of Object.entries(AWKWARD)) {
        for (const record of records) {
          // How a name is tidied is the name field's own business.
          const kept = record.name
            ? { ...record, name: expect.any(String) }
            : record;
          expect(readOne(name, { ...record, ...extras })).toEqual(kept);
        }
      }
      const text = asBackup({
        ...example(),
        version: 1,
        expectedChanges: extras,
      });
      expect(readBackup(text).data.expectedChanges).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

describe("at every limit", () => {
  const data = { ...generateData(AT_THE_LIMITS), expectedChanges: [] };
  data.verdicts = Array.from({ length: 2000 }, (_, at) => ({
    ...dataOf("verdicts")[0],
    id: `v${at}`,
    recommendation: "pay_cash",
    status: "wrong",
    actualMonth: "2027-01",
    paidCash: true,
  }));
  const [first] = data.verdicts;
  first.inputsSnapshot = { ...first.inputsSnapshot, note: "" };
  first.inputsSnapshot.note = "x".repeat(
    1.9e6 - asFormatOne(data.verdicts).length,
  );
  const counts = (collections) =>
    NAMES.slice(0, 5).map((name) => collections[name].length);
  const LIMITS = [200, 10000, 500, 500, 2000];

  test("a document of exactly 1.9 MB is migrated and stays that size", async () => {
    const storage = memoryStorage(storedAsFormatOne({ data }));
    expect(storage.entries.verdicts).toHaveLength(1.9e6);
    const store = await launchStore(storage);
    expect(counts(userData(store))).toEqual(LIMITS);
    expect(versionsIn(storage)).toEqual([2, 2, 2, 2, 2, 2]);
    expect(storage.entries.verdicts).toHaveLength(1.9e6);
  });

  test("a backup of exactly 8 MB imports, exports and imports again", () => {
    const text = asBackup({ ...data, version: 1 });
    const bytesIn = (each) => new TextEncoder().encode(each).length;
    const { data: imported } = readBackup(
      text + " ".repeat(8e6 - bytesIn(text)),
    );
    expect(counts(imported)).toEqual(LIMITS);
    const exported = writeBackup(imported, NOW);
    expect(bytesIn(exported)).toBeLessThanOrEqual(8e6);
    expect(readBackup(exported).data).toEqual(imported);
  });
});
