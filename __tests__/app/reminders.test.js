import { Linking, Platform } from "react-native";
import { acceptDisclaimer, addCurrency, pressAll } from "../journeys/steps";
import { device, notifee } from "../support/device";
import { app } from "../support/nativeApp";
import { aChange, aCurrency, asBackup, NOTHING } from "../support/records";

const expiring = (expiryDate, fields) =>
  aCurrency({ expiryType: "fixed", expiryDate, ...fields });
const nineOn = (year, month, day) =>
  new Date(year, month - 1, day, 9).getTime();
const times = () => device.scheduled.map(({ timestamp }) => timestamp);

const startAllowed = (currencies, options) =>
  app.start({
    data: { ...NOTHING, currencies },
    prepare: () => (device.permission = 1),
    ...options,
  });

const addExpiring = async (date, Name = "Sky Miles Club") => {
  await addCurrency(app, { Name });
  await app.press("Fixed date");
  await app.type("Expiry date", date);
  await app.press("Save");
};

test("the first expiry rule asks permission, and schedules three reminders at nine", async () => {
  await app.start({ data: NOTHING });
  await addCurrency(app, { Name: "No Rule" });
  await app.press("Save");
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await addExpiring("30 Jun 2027");
  expect(times()).toEqual([
    nineOn(2027, 5, 17),
    nineOn(2027, 6, 9),
    nineOn(2027, 6, 16),
  ]);
  expect(device.scheduled[1]).toMatchObject({
    title: "Sky Miles Club: last safe date in 7 days",
    body: "40,000 points, worth $600.00, will expire on 30 Jun 2027. Use or extend them by 16 Jun 2027.",
    android: { channelId: "expiry", smallIcon: "ic_notification" },
  });

  await addExpiring("30 Jul 2027", "Another");
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test("a refusal breaks nothing, and shows in Settings", async () => {
  await app.start({
    data: NOTHING,
    prepare: () => (device.grantsPermission = false),
  });
  await addExpiring("30 Jun 2027");
  await app.see("Expires 30 Jun 2027");
  await app.press("Settings");
  await app.see("Reminders are off");
  await app.press("Allow reminders");
  expect(Linking.openSettings).toHaveBeenCalled();
  device.permission = 1;
  await app.returnToForeground("2027-01-06T12:05:00Z");
  await app.see("Reminders are on.");
});

test("an overdue currency saves with no reminder in the past", async () => {
  await startAllowed([]);
  await addExpiring("17 Jan 2027");
  expect(await app.stored("currencies")).toHaveLength(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test.each([
  [8, 1],
  [9, 0],
])(
  "at %d:30 on the last safe date, %d reminder is left",
  async (hour, count) => {
    await startAllowed([expiring("2027-01-20")], {
      now: new Date(2027, 0, 6, hour, 30),
    });
    expect(times()).toEqual(Array(count).fill(nineOn(2027, 1, 6)));
  },
);

test("30 expiring currencies schedule the soonest 50, and a zero balance gets none", async () => {
  const days = Array.from({ length: 30 }, (_, at) => 30 - at);
  const currencies = days.map((day) =>
    expiring(`2027-06-${String(day).padStart(2, "0")}`, { id: `c${day}` }),
  );
  await startAllowed([
    ...currencies,
    expiring("2027-03-01", { id: "empty", balance: 0 }),
  ]);
  const all = days.flatMap((day) =>
    [44, 21, 14].map((before) => nineOn(2027, 6, day - before)),
  );
  expect(times()).toEqual(all.sort((a, b) => a - b).slice(0, 50));
});

test("reminders follow logged activity, deletion, import and erase", async () => {
  await startAllowed([
    aCurrency({
      expiryType: "inactivity",
      inactivityMonths: 18,
      lastActivityDate: "2025-08-31",
    }),
  ]);
  expect(times()[2]).toBe(nineOn(2027, 2, 14));
  await pressAll(app, "Sky Miles Club", "Log activity", "Reset the clock");
  expect(times()).toEqual([
    nineOn(2028, 5, 23),
    nineOn(2028, 6, 15),
    nineOn(2028, 6, 22),
  ]);
  await pressAll(app, "Edit currency", "Delete currency", "Delete", "Settings");
  expect(times()).toEqual([]);
  await app.upload(
    "Import backup",
    asBackup({ ...NOTHING, currencies: [expiring("2027-06-30")] }),
  );
  await app.press("Replace my data");
  expect(times()).toHaveLength(3);
  await pressAll(app, "Erase all data", "Erase everything");
  expect(times()).toEqual([]);
  await acceptDisclaimer(app);
});

test.each(["currencies", "balanceUpdates", "expectedChanges"])(
  "reminders are not cancelled because %s failed to load",
  async (name) => {
    await startAllowed([], { raw: { [name]: "{" } });
    expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  },
);

test("a failure to schedule shows in Settings, and can be retried", async () => {
  await startAllowed([]);
  notifee.createChannel.mockRejectedValueOnce(new Error("no channel"));
  await addExpiring("30 Jun 2027");
  await app.press("Settings");
  await app.see("Reminders could not be scheduled");
  await app.press("Schedule again");
  expect(times()).toHaveLength(3);
});

test("on Android the alarm is inexact, and a name is not read as HTML", async () => {
  await startAllowed([]);
  const system = jest.replaceProperty(Platform, "OS", "android");
  await addExpiring("30 Jun 2027", "<b>B&B</b>");
  system.restore();
  expect(device.scheduled[2]).toMatchObject({
    title: "&lt;b>B&amp;B&lt;/b>: last safe date is today",
    alarmManager: { type: 1 },
  });
});

test("a batch has reminders under no rule", async () => {
  await startAllowed([], {
    data: {
      ...NOTHING,
      currencies: [aCurrency()],
      expectedChanges: [aChange("expire", 5000, "2027-06-30")],
    },
  });
  expect(times()).toEqual([
    nineOn(2027, 5, 17),
    nineOn(2027, 6, 9),
    nineOn(2027, 6, 16),
  ]);
});
