import { configureStore } from "@reduxjs/toolkit";
import clock from "./slices/clockSlice";
import records, { recordsStored } from "./slices/recordsSlice";
import reminders from "./slices/remindersSlice";
import storage from "./slices/storageSlice";
import { catchUp, makeUpkeep } from "./upkeep";

export const makeStore = (services) => {
  const store = configureStore({
    reducer: { clock, records, reminders, storage },
    preloadedState: { clock: services.readClock() },
    middleware: (defaults) =>
      // These development checks walk every record on every action; the schemas cover them.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(makeUpkeep(services)),
    devTools: false,
  });
  services.repository.onChange((stored) =>
    store.dispatch(recordsStored(stored)),
  );
  services.repository.onOtherWindowSave(() => store.dispatch(catchUp()));
  return store;
};
