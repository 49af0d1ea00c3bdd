import { readBackup } from "@core";
import backup from "../fixtures/backup-format-2.json";
import { resetDevice } from "../support/device";
import { memoryStorage } from "../support/memoryStorage";
import { NOTHING } from "../support/records";
import { launchStore, userData } from "../support/testStore";

// The fixture sets every field of format 2. It never changes: every later release must open it.
const collections = (wrap) =>
  Object.fromEntries(
    Object.keys(NOTHING).map((name) => [name, wrap(backup[name])]),
  );
const DATA = collections((data) => data);

beforeEach(() => resetDevice());

test("a format 2 backup opens whole", () => {
  expect(readBackup(JSON.stringify(backup)).data).toEqual(DATA);
});

test("format 2 stored data opens whole", async () => {
  const store = await launchStore(
    memoryStorage(collections((data) => JSON.stringify({ version: 2, data }))),
  );
  expect(store.getState().records.troubles).toEqual({});
  expect(userData(store)).toEqual(DATA);
});
