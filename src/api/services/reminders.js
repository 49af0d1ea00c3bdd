import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { localTimeOn, REMINDER_HOUR } from "@core";
import { inTurn } from "./inTurn";
import { onReminderTap } from "./reminderTaps";

// Notifee is silent unless a sound is named. A channel keeps the sound that it was made with.
const SOUND = "default";
const CHANNEL = { id: "reminders", name: "Reminders", sound: SOUND };

const isAndroid = Platform.OS === "android";
const isAndroid12OrLater = () => isAndroid && Platform.Version >= 31;

const permissionFrom = async ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL.id))
    ? "allowed"
    : "off";

// Android reads a notification's text as HTML, and the title holds a name that the user typed.
const asPlainText = (text) =>
  isAndroid ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text;

// Before Android 12 an inexact alarm can be months late, and an exact one needs no permission.
// From 12 it is the exact one that needs it, and an inexact one comes within the hour.
const alarmType = () =>
  isAndroid12OrLater()
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;

const schedule = async ({ id, title, body, day, currencyId }) => {
  const timestamp = localTimeOn(day, REMINDER_HOUR).getTime();
  // Nine o'clock may have struck since the list was made, and notifee throws on a past time.
  if (timestamp <= Date.now() + 1000) return;
  await notifee.createTriggerNotification(
    {
      id,
      title: asPlainText(title),
      body,
      data: currencyId ? { currencyId } : {},
      ios: { sound: SOUND },
      android: {
        channelId: CHANNEL.id,
        // Android 7 has no channels.
        sound: SOUND,
        smallIcon: "ic_notification",
        pressAction: { id: "default" },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType() },
    },
  );
};

const replaceAll = async (reminders) => {
  const wanted = new Set(reminders.map(({ id }) => id));
  const pending = await notifee.getTriggerNotificationIds();
  const stale = pending.filter((id) => !wanted.has(id));
  // By id: cancelling all resolves before it has finished, and can take a new reminder with it.
  if (stale.length) await notifee.cancelTriggerNotifications(stale);
  if (reminders.length) await notifee.createChannel(CHANNEL);
  // Pending ones are set again too, since a force stop on Android clears alarms that notifee still lists.
  for (const reminder of reminders) await schedule(reminder);
};

export const openReminders = () => {
  const next = inTurn();
  return {
    // Such a phone stops the alarms of an app that goes unopened for a few months.
    canHibernate: isAndroid12OrLater(),
    readPermission: async () =>
      permissionFrom(await notifee.getNotificationSettings()),
    askPermission: async () =>
      permissionFrom(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    replaceAll: (reminders) => next(() => replaceAll(reminders)),
    onTap: onReminderTap,
  };
};
