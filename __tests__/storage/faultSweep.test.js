import {
  logActivity,
  removeCurrency,
  removeExpectedChange,
  removeUpdate,
  saveExpectedChange,
  saveCurrency,
  saveUpdate,
} from "@redux/thunks/currencyThunks";
import { removeLink, saveLink } from "@redux/thunks/linkThunks";
import {
  eraseEverything,
  replaceEverything,
  saveSettings,
} from "@redux/thunks/settingsThunks";
import { removeTrip, saveTrip } from "@redux/thunks/tripThunks";
import {
  clearOutcome,
  recordBooking,
  recordOutcome,
  removeVerdict,
  saveVerdict,
} from "@redux/thunks/verdictThunks";
import formatOne from "../fixtures/stored-format-1.json";
import { resetDevice } from "../support/device";
import { planOf } from "../support/plans";
import { memoryStorage } from "../support/memoryStorage";
import { aCurrency, aTrip, fullExample, TODAY } from "../support/records";
import { launchStore, userData } from "../support/testStore";

// Ids are random. These name the nth record, so that two runs of a step can be compared.
const canonical = (data) => {
  const ids = [];
  return JSON.stringify(data).replace(
    /"[0-9a-f]{16}"/g,
    (id) => `"#${ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1}"`,
  );
};

const fieldsOf = (record) => ({ ...record, id: undefined });
const plan = planOf(fullExample());

const JOURNEY = Object.entries({
  "accept the disclaimer": () => saveSettings({ disclaimerAccepted: true }),
  "add a currency": () =>
    saveCurrency(
      fieldsOf(aCurrency({ expiryType: "inactivity", inactivityMonths: 18 })),
    ),
  "add another": () =>
    saveCurrency(fieldsOf(aCurrency({ name: "Bank Rewards" }))),
  "update a balance": ({ currencies }) =>
    saveUpdate({
      currencyId: currencies[0].id,
      date: TODAY,
      balance: 41000,
      isRedemption: false,
    }),
  "log activity": ({ currencies }) => logActivity({ id: currencies[0].id }),
  "expect a bonus": ({ currencies }) =>
    saveExpectedChange({
      currencyId: currencies[0].id,
      kind: "arrive",
      points: 5000,
      month: "2027-04",
    }),
  "note a batch": ({ currencies }) =>
    saveExpectedChange({
      currencyId: currencies[0].id,
      kind: "expire",
      points: 900,
      date: "2027-08-31",
    }),
  "change the batch": ({ expectedChanges }) =>
    saveExpectedChange({ id: expectedChanges[1].id, points: 800 }),
  "delete the bonus": ({ expectedChanges }) =>
    removeExpectedChange({ id: expectedChanges[0].id }),
  "add a trip in euros": ({ currencies }) =>
    saveTrip({
      ...fieldsOf(
        aTrip({
          currencyId: currencies[0].id,
          cashCurrency: "EUR",
          fxToUsd: 1.1,
        }),
      ),
      newTripId: "t1",
    }),
  "edit its workings": () => saveTrip({ id: "t1", earnRateOverride: 1500 }),
  "save a verdict": () => saveVerdict({ plan, tripId: "t1" }),
  "record its outcome": ({ verdicts }) =>
    recordOutcome({
      id: verdicts[0].id,
      actualMonth: "2028-01",
      paidCash: false,
    }),
  "clear the outcome": ({ verdicts }) => clearOutcome({ id: verdicts[0].id }),
  "delete the verdict": ({ verdicts }) => removeVerdict({ id: verdicts[0].id }),
  "save it again": () => saveVerdict({ plan, tripId: "t1" }),
  "book the trip, spending points and removing it": ({ currencies }) =>
    recordBooking({
      tripId: "t1",
      actualMonth: "2027-01",
      paidCash: false,
      actualAwardPoints: 30000,
      updates: [
        { currencyId: currencies[0].id, balance: 11000, oneOffPoints: -30000 },
      ],
      removesTrip: true,
    }),
  "close the batch with a new balance": ({ currencies, expectedChanges }) =>
    saveUpdate({
      currencyId: currencies[0].id,
      date: TODAY,
      balance: 10200,
      isRedemption: true,
      closesChangeId: expectedChanges[0].id,
    }),
  "plan a spend": ({ currencies }) =>
    saveExpectedChange({
      currencyId: currencies[0].id,
      kind: "spend",
      points: 100,
      month: "2027-05",
    }),
  "add a link": ({ currencies }) =>
    saveLink({
      fromCurrencyId: currencies[1].id,
      toCurrencyId: currencies[0].id,
      ratio: 1,
      bonusPct: 0,
    }),
  "delete an update": ({ balanceUpdates }) =>
    removeUpdate({ id: balanceUpdates[2].id }),
  "delete a currency, with its updates, planned spend and link": ({
    currencies,
  }) => removeCurrency({ id: currencies[0].id }),
  "import a backup": () => replaceEverything(fullExample()),
  "delete a link": () => removeLink({ id: "l1" }),
  "delete a trip": () => removeTrip({ id: "t2" }),
  "erase all data": () => eraseEverything(),
});

/** Launches the app on `entries`, takes one step, and restarts it with the fault gone. */
const attempt = async (entries, action, failWhen) => {
  const storage = memoryStorage(entries);
  storage.failWhen = failWhen;
  const store = await launchStore(storage);
  const wasRefused = await store.dispatch(action).then(
    () => false,
    () => true,
  );
  await new Promise(setImmediate);
  const calls = [...storage.calls];
  storage.failWhen = () => false;
  const restarted = await launchStore(storage);
  return {
    storage,
    calls,
    wasRefused,
    shown: store.getState().records,
    data: userData(restarted),
    troubles: restarted.getState().records.troubles,
  };
};

const FAULTS = {
  once:
    ({ index }) =>
    (call) =>
      call.index === index,
  "from then on":
    ({ index }) =>
    (call) =>
      call.index >= index,
  "whenever it is repeated":
    ({ kind, keys }) =>
    (call) =>
      call.kind === kind && call.keys[0] === keys[0],
};

beforeEach(() => resetDevice());

test("whichever read or write fails while format 1 is migrated, the next launch has it all", async () => {
  const clean = memoryStorage(formatOne);
  const migrated = userData(await launchStore(clean));
  for (const call of clean.calls) {
    for (const [kind, fault] of Object.entries(FAULTS)) {
      const { data, troubles, storage } = await attempt(
        formatOne,
        async () => {},
        fault(call),
      );
      const where = `call ${call.index} fails ${kind}`;
      expect([where, data, troubles]).toEqual([where, migrated, {}]);
      expect([where, storage.entries.trips]).toEqual([
        where,
        clean.entries.trips,
      ]);
    }
  }
  expect(clean.entries.trips).toMatch(/^{"version":2/);
});

test("whichever read or write fails, a step is whole and reported done, or absent and reported failed", async () => {
  let entries = {};
  let before = userData(await launchStore(memoryStorage()));
  let injected = 0;

  for (const [step, actionFor] of JOURNEY) {
    const clean = await attempt(entries, actionFor(before), () => false);
    expect([
      step,
      clean.wasRefused,
      canonical(clean.data) === canonical(before),
    ]).toEqual([step, false, false]);

    for (const call of clean.calls) {
      for (const [kind, fault] of Object.entries(FAULTS)) {
        const { wasRefused, data, shown, troubles } = await attempt(
          entries,
          actionFor(before),
          fault(call),
        );
        const where = `${step}: call ${call.index} fails ${kind}`;
        expect([where, canonical(data), troubles]).toEqual([
          where,
          canonical(wasRefused ? before : clean.data),
          {},
        ]);
        // The screen never shows other data than is stored, unless it says that it could not read it.
        const misleading = Object.keys(data).filter(
          (name) =>
            !shown.troubles[name] &&
            JSON.stringify(shown[name]) !== JSON.stringify(data[name]),
        );
        expect([where, misleading]).toEqual([where, []]);
        injected += 1;
      }
    }
    entries = clean.storage.entries;
    before = clean.data;
  }
  expect(injected).toBeGreaterThan(JOURNEY.length * 20);
  process.stdout.write(`Storage faults injected: ${injected}\n`);
});
