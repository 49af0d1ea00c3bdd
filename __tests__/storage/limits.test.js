import { readBackup, writeBackup } from "@core";
import { saveCurrency, saveUpdate } from "@redux/thunks/currencyThunks";
import { saveLink } from "@redux/thunks/linkThunks";
import { replaceEverything } from "@redux/thunks/settingsThunks";
import { saveTrip } from "@redux/thunks/tripThunks";
import { saveVerdict } from "@redux/thunks/verdictThunks";
import { resetDevice } from "../support/device";
import { AT_THE_LIMITS, generateData } from "../support/generatedData";
import { planOf } from "../support/plans";
import { memoryStorage } from "../support/memoryStorage";
import { asStored, NOW, TODAY } from "../support/records";
import { launchStore, userData } from "../support/testStore";

const data = generateData(AT_THE_LIMITS);
const [currency] = data.currencies;
const [trip] = data.trips;
const plan = planOf(data);
const wordy = data.verdicts.map((verdict) => ({
  ...verdict,
  inputsSnapshot: {
    ...verdict.inputsSnapshot,
    tripName: "🛫".repeat(60),
    currencyName: "🛫".repeat(40),
  },
}));

let storage;
let store;

beforeAll(async () => {
  resetDevice();
  storage = memoryStorage(asStored({ data }));
  store = await launchStore(storage);
});

test.each([
  [
    "The limit is 200 currencies.",
    saveCurrency({ ...currency, id: undefined }),
  ],
  [
    "The limit is 10,000 balance updates.",
    saveUpdate({
      currencyId: currency.id,
      date: TODAY,
      balance: 1,
      isRedemption: false,
    }),
  ],
  [
    "The limit is 500 trips.",
    saveTrip({ ...trip, id: undefined, newTripId: "more" }),
  ],
  [
    "The limit is 500 transfer links.",
    saveLink({ ...data.transferLinks[0], id: undefined }),
  ],
  ["The limit is 2,000 verdicts.", saveVerdict({ plan, tripId: trip.id })],
  ["The limit is 1.9 MB of verdicts.", replaceEverything({ verdicts: wordy })],
  [
    "Must be from 1 to 1,000,000,000.",
    saveTrip({ id: trip.id, awardPoints: 1e9 + 1 }),
  ],
  [
    "The limit is 1,000,000,000,000.",
    saveTrip({ id: trip.id, cashPrice: 1e12 + 1 }),
  ],
])("%s Nothing changes past it.", async (message, action) => {
  const before = { ...storage.entries };
  await expect(store.dispatch(action)).rejects.toThrow(message);
  expect(storage.entries).toEqual(before);
});

test("at every limit the app opens, saves and exports, and its export imports, reindented too", async () => {
  expect(store.getState().records.troubles).toEqual({});
  await store.dispatch(saveUpdate({ ...data.balanceUpdates[0], balance: 1e9 }));
  const current = JSON.parse(JSON.stringify(userData(store)));
  const exported = writeBackup(current, NOW);
  expect(current.balanceUpdates[0].balance).toBe(1e9);
  expect(readBackup(exported).data).toEqual(current);
  expect(
    readBackup(JSON.stringify(JSON.parse(exported), null, 4)).problem,
  ).toBeUndefined();
});
