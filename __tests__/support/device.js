/* eslint-env jest */
import { Platform } from "react-native";
import { memoryStorage } from "./memoryStorage";

export const isAndroid = Platform.OS === "android";

/** The state of the pretend phone, which the stand-ins for native libraries share. */
export const device = {};

export const resetDevice = (entries) => {
  jest.clearAllMocks();
  Object.assign(device, {
    storage: memoryStorage(entries),
    androidLevel: 36,
    files: {},
    folders: new Set(["/cache"]),
    // The text of each file that left the app, by the share sheet or by saving.
    exported: [],
    // The text of the file that the user picks. With none, they cancel.
    pickable: null,
    cancelsExport: false,
    // "unasked", "allowed" or "refused".
    permission: "unasked",
    grantsPermission: true,
    channels: {},
    scheduled: [],
    launchTap: null,
  });
};

resetDevice();

if (isAndroid)
  Object.defineProperty(Platform, "Version", {
    get: () => device.androidLevel,
  });

export const asyncStorage = { createAsyncStorage: () => device.storage };
