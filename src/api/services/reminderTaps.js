import notifee, { EventType } from "@notifee/react-native";

let listener = null;
let waiting = null;

const deliver = (notification) => {
  if (listener) listener({ currencyId: notification.data?.currencyId });
  else waiting = notification;
};

const takeLaunchNotification = () =>
  notifee.getInitialNotification().then(
    (launch) => launch?.notification,
    () => null,
  );

const handleEvent = async ({ type, detail }) => {
  if (type !== EventType.PRESS) return;
  deliver(detail.notification);
  // Android also keeps each tap for the next launch, which would open it a second time.
  await takeLaunchNotification();
};

// iOS tells of the tap that launched the app only by an event, which can come before any screen does.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

/** Calls back with `{ currencyId? }` for each tapped reminder, starting with one that launched the app. Returns a way to stop. */
export const onReminderTap = (onTap) => {
  listener = onTap;
  takeLaunchNotification().then((launch) => {
    const first = waiting ?? launch;
    waiting = null;
    if (first) deliver(first);
  });
  return () => {
    if (listener === onTap) listener = null;
  };
};
