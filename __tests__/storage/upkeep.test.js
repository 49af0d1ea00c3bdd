import { replaceEverything } from "@redux/thunks/settingsThunks";
import { memoryStorage } from "../support/memoryStorage";
import { aChange, asStored, example, NOTHING } from "../support/records";
import { launchStore } from "../support/testStore";

const launch = async (data) => {
  const allowed = async () => "allowed";
  const services = {
    askToKeepStorage: jest.fn(async () => true),
    reminders: {
      readPermission: allowed,
      askPermission: jest.fn(allowed),
      replaceAll: jest.fn(),
    },
  };
  const store = await launchStore(memoryStorage(asStored({ data })), services);
  const change = (collections) =>
    store.dispatch(replaceEverything(collections));
  return { change, ...services };
};

const withRule = (expiryType) => example({ currency: { expiryType } });
const withChange = (kind, when) => ({
  expectedChanges: [aChange(kind, 500, when)],
});

test.each([
  ["an unknown rule", withRule("unknown"), 0],
  ["an arrival", withChange("arrive", "2027-06"), 0],
  ["a fixed date", withRule("fixed"), 1],
  ["an inactivity rule", withRule("inactivity"), 1],
  ["a batch", withChange("expire", "2027-06-30"), 1],
])(
  "after %s, permission to remind is asked for only if points can expire",
  async (name, collections, times) => {
    const { change, reminders } = await launch(example());
    await change(collections);
    expect(reminders.askPermission).toHaveBeenCalledTimes(times);
  },
);

test("reminders follow expected changes", async () => {
  const { change, reminders } = await launch(withRule("fixed"));
  reminders.replaceAll.mockClear();
  await change(withChange("expire", "2027-06-30"));
  expect(reminders.replaceAll).toHaveBeenCalledTimes(1);
});

test("lasting storage is asked for once there is something to keep", async () => {
  const { change, askToKeepStorage } = await launch(NOTHING);
  expect(askToKeepStorage).not.toHaveBeenCalled();
  await change(example());
  await change(example());
  expect(askToKeepStorage).toHaveBeenCalledTimes(1);
  expect((await launch(example())).askToKeepStorage).toHaveBeenCalledTimes(1);
});
