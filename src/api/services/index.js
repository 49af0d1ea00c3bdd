import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { openBilling } from "./billing";
import { readClock } from "./clock";
import * as files from "./files";
import { newId } from "./ids";
import { askToKeepStorage } from "./persistence";
import { openReminders } from "./reminders";
import { openRepository } from "./repository";
import { DATABASE_NAME } from "./storedKeys";
import { unsavedEdits } from "./unsavedEdits";
import { openWindows } from "./windows";

// The library's default export is its legacy store, whose batches are not atomic on iOS.
export const connectServices = (
  storage = createAsyncStorage(DATABASE_NAME),
) => ({
  repository: openRepository({
    storage,
    windows: openWindows(),
    newId,
    readClock,
  }),
  billing: openBilling({ storage, readClock }),
  reminders: openReminders(),
  files,
  unsavedEdits,
  askToKeepStorage,
  readClock,
  newId,
});
