import { findDamaged } from "@redux/thunks/backupThunks";
import { removeCurrency, saveCurrency } from "@redux/thunks/currencyThunks";
import {
  eraseEverything,
  replaceEverything,
  saveSettings,
} from "@redux/thunks/settingsThunks";
import { saveTrip } from "@redux/thunks/tripThunks";
import { gradeVerdicts } from "@redux/thunks/verdictThunks";
import { resetDevice } from "../support/device";
import { memoryStorage } from "../support/memoryStorage";
import { asDocument, asStored, aTrip, fullExample } from "../support/records";
import { launchStore, userData } from "../support/testStore";

const GOOD = asStored({ data: fullExample() });

const DAMAGE = {
  "cut short": [(text) => text.slice(0, -9), "damaged"],
  "of the wrong shape": [() => asDocument([{ id: 7 }]), "damaged"],
  "without a version": [() => "[]", "damaged"],
  null: [() => "null", "damaged"],
  "of a newer version": [
    (text) => text.replace('"version":2', '"version":3'),
    "newer",
  ],
};

const addTrip = (options) =>
  saveTrip(
    { ...aTrip({ name: "Oslo" }), id: undefined, newTripId: "t9" },
    options,
  );
const tripNames = (store) => userData(store).trips.map(({ name }) => name);
const readOf =
  (key) =>
  ({ kind, keys }) =>
    kind === "read" && keys.includes(key);

beforeEach(() => resetDevice());

describe.each(Object.keys(fullExample()))("stored %s", (name) => {
  test.each(Object.entries(DAMAGE))(
    "%s: noticed, left alone, then copied aside by the save that replaces it",
    async (kind, [spoil, trouble]) => {
      const bytes = spoil(GOOD[name]);
      const storage = memoryStorage({ ...GOOD, [name]: bytes });
      const store = await launchStore(storage);
      expect(store.getState().records.troubles).toEqual({ [name]: trouble });
      expect(storage.entries).toEqual({ ...GOOD, [name]: bytes });

      await store.dispatch(replaceEverything(fullExample()));
      const restarted = await launchStore(storage);
      expect(userData(restarted)).toEqual(fullExample());
      expect(await restarted.dispatch(findDamaged())).toEqual([
        { key: expect.stringContaining(name), bytes },
      ]);
    },
  );
});

test("a read that fails once costs no records", async () => {
  const storage = memoryStorage(GOOD);
  storage.failWhen = readOf("trips");
  const store = await launchStore(storage);
  expect(store.getState().records.troubles).toEqual({ trips: "unreadable" });

  storage.failWhen = () => false;
  await store.dispatch(addTrip());
  expect(tripNames(await launchStore(storage))).toEqual([
    "Tokyo",
    "Lisbon",
    "Oslo",
  ]);
});

test("what still cannot be read is replaced only with consent", async () => {
  const storage = memoryStorage(GOOD);
  storage.failWhen = readOf("trips");
  const store = await launchStore(storage);
  await expect(store.dispatch(addTrip())).rejects.toMatchObject({
    code: "unreadable",
  });
  expect(storage.entries).toEqual(GOOD);
  await store.dispatch(addTrip({ overUnreadable: true }));
  expect(tripNames(store)).toEqual(["Oslo"]);
});

test("other saves, cascades and background work leave a damaged collection alone", async () => {
  const storage = memoryStorage({
    ...GOOD,
    balanceUpdates: "{",
    verdicts: "{",
  });
  const store = await launchStore(storage);
  await store.dispatch(saveCurrency({ id: "c1", name: "Renamed" }));
  await store.dispatch(removeCurrency({ id: "c2" }));
  await store.dispatch(gradeVerdicts(null, { inBackground: true }));
  await store.dispatch(
    replaceEverything(
      { verdicts: fullExample().verdicts },
      { inBackground: true },
    ),
  );
  expect(storage.entries).toMatchObject({ balanceUpdates: "{", verdicts: "{" });
});

test("a second damage does not replace the first copy, and erasing removes both", async () => {
  const storage = memoryStorage(GOOD);
  for (const bytes of ["first", "second"]) {
    storage.entries.trips = bytes;
    await (await launchStore(storage)).dispatch(addTrip());
  }
  const store = await launchStore(storage);
  expect(
    (await store.dispatch(findDamaged())).map(({ bytes }) => bytes),
  ).toEqual(["first", "second"]);
  await store.dispatch(eraseEverything());
  expect(Object.values(storage.entries).join()).not.toMatch(
    /first|second|Oslo|Sky/,
  );
});

test("rapid saves land in order, and one that fails holds up none of the rest", async () => {
  const storage = memoryStorage(GOOD);
  const store = await launchStore(storage);
  let writes = 0;
  storage.failWhen = ({ kind }) => kind === "write" && ++writes === 20;
  const saves = Array.from({ length: 50 }, (_, at) =>
    store.dispatch(saveTrip({ id: "t1", awardPoints: 1000 + at })),
  );
  const outcomes = await Promise.allSettled([
    ...saves,
    store.dispatch(saveSettings({ dollarSign: "USD" })),
  ]);
  expect(
    outcomes.flatMap(({ status }, at) => (status === "rejected" ? [at] : [])),
  ).toEqual([19]);
  const { trips, settings } = userData(await launchStore(storage));
  expect([trips[0].awardPoints, settings.dollarSign]).toEqual([1049, "USD"]);
});

test("a store that missed another's save builds on it", async () => {
  const storage = memoryStorage(GOOD);
  const [first, second] = [
    await launchStore(storage),
    await launchStore(storage),
  ];
  await first.dispatch(addTrip());
  await second.dispatch(saveTrip({ id: "t1", name: "Kyoto" }));
  expect(tripNames(second)).toEqual(["Kyoto", "Lisbon", "Oslo"]);
});
