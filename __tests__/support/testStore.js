import { connectServices } from "@api/services";
// The browser's twin schedules nothing, so no reminder work outlives a storage test.
import { openReminders } from "@api/services/reminders.web";
import { makeStore } from "@redux/store";
import { wakeUp } from "@redux/upkeep";
import { NOTHING, NOW, TODAY } from "./records";

/** The real store and repository over `storage`, launched at a fixed time, once background work is done. */
export const launchStore = async (storage, services) => {
  const readClock = () => ({ now: NOW, today: TODAY, hour: 12, zoneOffset: 0 });
  const store = makeStore({
    ...connectServices(storage),
    readClock,
    reminders: openReminders(),
    ...services,
  });
  await store.dispatch(wakeUp());
  await new Promise(setImmediate);
  return store;
};

export const userData = (store) =>
  Object.fromEntries(
    Object.keys(NOTHING).map((name) => [name, store.getState().records[name]]),
  );
