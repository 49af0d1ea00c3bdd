/* eslint-env jest */
import { AppRegistry, DeviceEventEmitter, NativeModules } from "react-native";
import { device, isAndroid } from "./device";

// Notifee's own JavaScript runs for real. This is its native half, after its sources.

const EVENT = "app.notifee.notification-event";
const PRESS = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];
const MOST_PENDING = isAndroid ? 50 : 64;

const readSettings = async () => ({
  authorizationStatus: { unasked: isAndroid ? 0 : -1, refused: 0, allowed: 1 }[
    device.permission
  ],
});

const cancel = async (ids) => {
  device.scheduled = device.scheduled.filter(({ id }) => !ids.includes(id));
};

// It resolves at once, and takes whatever is pending a moment later.
const cancelAll = async () => {
  setTimeout(() => (device.scheduled = []), 10);
};

const schedule = async (notification, trigger) => {
  if (!isAndroid && device.permission !== "allowed")
    throw new Error("Notifications are not allowed for this application");
  // Android drops these without an error.
  const needsExactPermission =
    device.androidLevel >= 31 &&
    EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
  if (isAndroid && needsExactPermission) return;
  const others = device.scheduled.filter(({ id }) => id !== notification.id);
  if (others.length >= MOST_PENDING) throw new Error("Too many are pending");
  device.scheduled = [...others, { ...notification, ...trigger }];
};

export const nativeNotifee = {
  get ANDROID_API_LEVEL() {
    return device.androidLevel;
  },
  addListener: () => {},
  removeListeners: () => {},
  getNotificationSettings: readSettings,
  requestPermission: jest.fn(() => {
    if (device.permission === "unasked")
      device.permission = device.grantsPermission ? "allowed" : "refused";
    return readSettings();
  }),
  // A channel's settings are fixed when it is first made.
  createChannel: async (channel) => {
    device.channels[channel.id] ??= channel;
  },
  isChannelBlocked: async (id) => Boolean(device.channels[id]?.blocked),
  getTriggerNotificationIds: async () => device.scheduled.map(({ id }) => id),
  createTriggerNotification: jest.fn(schedule),
  cancelTriggerNotifications: cancelAll,
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
  getInitialNotification: async () => {
    const notification = device.launchTap;
    device.launchTap = null;
    return notification && { notification };
  },
};

export const installNotifee = () => {
  NativeModules.NotifeeApiModule = nativeNotifee;
};

/** Taps a reminder while the app is "closed", in the "background" or in the "foreground". */
export const tapReminder = (notification, appState) => {
  const event = { type: PRESS, detail: { notification } };
  // With scenes, iOS gives no launch notification, and sends only the event.
  if (!isAndroid)
    return DeviceEventEmitter.emit(
      appState === "background" ? `${EVENT}-background` : EVENT,
      event,
    );
  device.launchTap = notification;
  if (appState === "foreground") DeviceEventEmitter.emit(EVENT, event);
  if (appState === "background") AppRegistry.startHeadlessTask(1, EVENT, event);
};
