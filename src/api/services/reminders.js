import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";
import { localTimeOn, REMINDER_HOUR } from "@core";
import { inTurn } from "./inTurn";

const CHANNEL = { id: "expiry", name: "Expiry reminders" };

const permissionFrom = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED ? "allowed" : "off";

// Android reads a notification's text as HTML, and the title holds a name that the user typed.
const asPlainText = (text) =>
  Platform.OS === "android"
    ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;")
    : text;

const schedule = async ({ id, title, body, day }) => {
  const timestamp = localTimeOn(day, REMINDER_HOUR).getTime();
  // Nine o'clock may have struck since the list was made, and notifee throws on a past time.
  if (timestamp <= Date.now() + 1000) return;
  await notifee.createTriggerNotification(
    {
      id,
      title: asPlainText(title),
      body,
      android: {
        channelId: CHANNEL.id,
        smallIcon: "ic_notification",
        pressAction: { id: "default" },
        style: { type: AndroidStyle.BIGTEXT, text: body },
      },
    },
    // An inexact alarm fires while the phone dozes, and needs no exact-alarm permission.
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
};

export const openReminders = () => {
  const next = inTurn();
  return {
    readPermission: async () =>
      permissionFrom(await notifee.getNotificationSettings()),
    askPermission: async () =>
      permissionFrom(await notifee.requestPermission()),
    openSettings: () => Linking.openSettings(),
    replaceAll: (reminders) =>
      next(async () => {
        await notifee.cancelTriggerNotifications();
        if (reminders.length) await notifee.createChannel(CHANNEL);
        for (const reminder of reminders) await schedule(reminder);
      }),
  };
};
