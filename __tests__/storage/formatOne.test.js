import { tellLoggedVerdict } from "@core";
import { findDamaged } from "@redux/thunks/backupThunks";
import { selectPlan } from "@redux/selectors";
import stored from "../fixtures/stored-format-1.json";
import { resetDevice } from "../support/device";
import { memoryStorage } from "../support/memoryStorage";
import { launchStore, userData } from "../support/testStore";

// The fixture is what format 1 left on a device. It never changes: every later release must open it.
test("format 1 stored data opens whole", async () => {
  resetDevice();
  const store = await launchStore(memoryStorage(stored));
  const { records } = store.getState();

  expect(records.troubles).toEqual({});
  for (const [name, value] of Object.entries(userData(store)))
    expect(value).toEqual(JSON.parse(stored[name] ?? "{}").data ?? []);
  expect(records.entitlement).toMatchObject({ isPro: true, plan: "yearly" });
  expect(await store.dispatch(findDamaged())).toHaveLength(1);
  expect(selectPlan(store.getState(), "t1").answer.waitingCostUsd).toBe(130.5);
  expect(
    tellLoggedVerdict(records.verdicts[0], "$").inputs.replan().answer
      .waitingCostUsd,
  ).toBe(130.5);
});
