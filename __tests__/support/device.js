/* eslint-env jest, node */
import { AuthorizationStatus } from "@notifee/react-native/dist/types/Notification";
import { AndroidStyle } from "@notifee/react-native/dist/types/NotificationAndroid";
import {
  AlarmType,
  TriggerType,
} from "@notifee/react-native/dist/types/Trigger";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import validateTrigger from "@notifee/react-native/dist/validators/validateTrigger";
import { memoryStorage } from "./memoryStorage";

// Stand-ins for the native libraries, shaped after their sources. Notifee's own validators run for real.

export const device = {};

export const resetDevice = (entries) => {
  jest.clearAllMocks();
  Object.assign(device, {
    storage: memoryStorage(entries),
    files: {},
    shared: [],
    pickable: null,
    permission: AuthorizationStatus.NOT_DETERMINED,
    grantsPermission: true,
    scheduled: [],
  });
};

export const asyncStorage = { createAsyncStorage: () => device.storage };

const notificationSettings = () => ({ authorizationStatus: device.permission });

export const notifee = {
  getNotificationSettings: jest.fn(async () => notificationSettings()),
  requestPermission: jest.fn(async () => {
    device.permission = device.grantsPermission
      ? AuthorizationStatus.AUTHORIZED
      : AuthorizationStatus.DENIED;
    return notificationSettings();
  }),
  createChannel: jest.fn(async ({ id }) => id),
  cancelTriggerNotifications: jest.fn(async () => {
    device.scheduled = [];
  }),
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    validateNotification(notification);
    device.scheduled.push({ ...notification, ...validateTrigger(trigger) });
  }),
};

export const notifeeModule = {
  __esModule: true,
  default: notifee,
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
};

const withoutScheme = (path) => path.replace("file://", "");

const filesUnder = (path) =>
  Object.keys(device.files).filter((file) =>
    file.startsWith(withoutScheme(path)),
  );

export const fileSystem = {
  CachesDirectoryPath: "/cache",
  exists: async (path) => filesUnder(path).length > 0,
  mkdir: async () => {},
  writeFile: jest.fn(async (path, text) => {
    device.files[withoutScheme(path)] = text;
  }),
  readFile: jest.fn(async (path, encoding) =>
    Buffer.from(device.files[withoutScheme(path)]).toString(
      encoding === "ascii" ? "latin1" : encoding,
    ),
  ),
  stat: jest.fn(async (path) => ({
    size: Buffer.byteLength(device.files[withoutScheme(path)]),
  })),
  unlink: jest.fn(async (path) => {
    for (const file of filesUnder(path)) delete device.files[file];
  }),
};

export const share = {
  open: jest.fn(async ({ url }) => {
    device.shared.push(device.files[withoutScheme(url)]);
    return { success: true, message: "" };
  }),
};

export const picker = {
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  pick: jest.fn(async () => {
    if (device.pickable === null)
      throw Object.assign(new Error("user canceled"), {
        code: "OPERATION_CANCELED",
      });
    return [
      {
        uri: "content://documents/7",
        name: "backup.json",
        size: Buffer.byteLength(device.pickable),
      },
    ];
  }),
  keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
    device.files[`/cache/a copy/${fileName}`] = device.pickable;
    return [
      {
        status: "success",
        sourceUri: uri,
        localUri: `file:///cache/a%20copy/${fileName}`,
      },
    ];
  }),
};
