import { Linking } from "react-native";
import { acceptDisclaimer, addCurrency, pressAll } from "../journeys/steps";
import { device, isAndroid } from "../support/device";
import { app, letTimePass } from "../support/nativeApp";
import { nativeNotifee } from "../support/notifeeStandIn";
import {
  aChange,
  aCurrency,
  anUpdate,
  asBackup,
  NOTHING,
} from "../support/records";

const expiring = (expiryDate, fields) =>
  aCurrency({ expiryType: "fixed", expiryDate, ...fields });
const nineOn = (year, month, day) =>
  new Date(year, month - 1, day, 9).getTime();
const times = () =>
  device.scheduled.map(({ timestamp }) => timestamp).sort((a, b) => a - b);

const MONTHLY = "Remind me to update balances on the 1st of each month";
const JUNE_30 = [nineOn(2027, 5, 17), nineOn(2027, 6, 9), nineOn(2027, 6, 16)];

const startAllowed = (currencies, options) =>
  app.start({
    data: { ...NOTHING, currencies },
    prepare: () => (device.permission = "allowed"),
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
  expect(nativeNotifee.requestPermission).not.toHaveBeenCalled();

  await addExpiring("30 Jun 2027");
  expect(times()).toEqual(JUNE_30);
  expect(device.scheduled[1]).toMatchObject({
    title: "Sky Miles Club: last safe date in 7 days",
    body: "40,000 points, worth $600.00, will expire on 30 Jun 2027. Use or extend them by 16 Jun 2027.",
  });

  await addExpiring("30 Jul 2027", "Another");
  expect(nativeNotifee.requestPermission).toHaveBeenCalledTimes(1);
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
  expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
  await app.press("Allow reminders");
  expect(Linking.openSettings).toHaveBeenCalled();
  device.permission = "allowed";
  await app.returnToForeground("2027-01-06T12:05:00Z");
  await app.see("Reminders are on.");
  expect(times()).toEqual(JUNE_30);

  device.permission = "refused";
  await app.returnToForeground("2027-01-06T12:10:00Z");
  await app.see("Reminders are off");
  expect(times()).toEqual([]);
});

test("an overdue currency saves with no reminder in the past", async () => {
  await startAllowed([]);
  await addExpiring("17 Jan 2027");
  expect(await app.stored("currencies")).toHaveLength(1);
  expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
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
    await startAllowed([expiring("2027-06-30")]);
    device.storage.entries[name] = "{";
    await app.restart();
    expect(times()).toEqual(JUNE_30);
  },
);

test("a failure to schedule shows in Settings, and can be retried", async () => {
  await startAllowed([]);
  nativeNotifee.createTriggerNotification.mockRejectedValueOnce(
    new Error("busy"),
  );
  await addExpiring("30 Jun 2027");
  await app.press("Settings");
  await app.see("Reminders could not be scheduled");
  await app.press("Schedule again");
  expect(times()).toHaveLength(3);
});

test("a reminder has a sound", async () => {
  await startAllowed([expiring("2027-06-30")]);
  const [{ ios, android }] = device.scheduled;
  const sounds = isAndroid
    ? [android.sound, device.channels[android.channelId].sound]
    : [ios.sound];
  expect(new Set(sounds)).toEqual(new Set(["default"]));
});

test("rescheduling keeps the reminders that still stand", async () => {
  await startAllowed([expiring("2027-06-30")]);
  await app.returnToForeground("2027-05-18T12:00:00Z");
  await letTimePass(1000);
  expect(times()).toEqual(JUNE_30.slice(1));
});

test("reminders follow an update that counts as activity, and go back when it is deleted", async () => {
  await startAllowed([], {
    data: {
      ...NOTHING,
      currencies: [
        aCurrency({
          expiryType: "inactivity",
          inactivityMonths: 12,
          lastActivityDate: "2026-06-30",
        }),
      ],
      balanceUpdates: [anUpdate("2026-12-06", 38000)],
    },
  });
  expect(times()).toEqual(JUNE_30);
  await pressAll(app, "Sky Miles Club", "Update balance", /Counts as activity/);
  await app.type("New balance", "40000");
  await app.press("Save");
  expect(times()).toEqual([
    nineOn(2027, 11, 23),
    nineOn(2027, 12, 16),
    nineOn(2027, 12, 23),
  ]);
  await pressAll(app, "40,000 on 6 Jan 2027", "Delete update", "Delete");
  expect(times()).toEqual(JUNE_30);
});

test("a batch has reminders under no rule, which follow its edits and its deletion", async () => {
  await startAllowed([], {
    data: {
      ...NOTHING,
      currencies: [aCurrency()],
      expectedChanges: [aChange("expire", 5000, "2027-06-30")],
    },
  });
  expect(times()).toEqual(JUNE_30);
  await pressAll(app, "Sky Miles Club", /5,000 points expiring/);
  await app.type("Points", "3000");
  await app.type("Last day", "31 Aug 2027");
  await app.press("Save");
  expect(times()).toEqual([
    nineOn(2027, 7, 18),
    nineOn(2027, 8, 10),
    nineOn(2027, 8, 17),
  ]);
  expect(device.scheduled[0].body).toMatch(/^3,000 points, worth \$45\.00/);
  await pressAll(app, /3,000 points expiring/, "Delete this change", "Delete");
  expect(times()).toEqual([]);
});

test("the monthly switch asks permission, is stored, and sets six months ahead", async () => {
  await app.start({ data: { ...NOTHING, currencies: [aCurrency()] } });
  await pressAll(app, "Settings", MONTHLY);
  await app.seeStored("settings", { monthlyReminder: true });
  expect(times()).toEqual([2, 3, 4, 5, 6, 7].map((m) => nineOn(2027, m, 1)));
  await app.restart("2027-10-31T12:00:00Z");
  expect(times()).toEqual(
    [11, 12, 13, 14, 15, 16].map((m) => nineOn(2027, m, 1)),
  );
  await pressAll(app, "Settings", MONTHLY);
  expect(times()).toEqual([]);
});

test("with no balance to update, there is no monthly reminder", async () => {
  await startAllowed([]);
  await pressAll(app, "Settings", MONTHLY);
  expect(times()).toEqual([]);
});

if (isAndroid) {
  const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE] = [1, 3];

  test.each([
    [30, EXACT_WHILE_IDLE],
    [31, INEXACT_WHILE_IDLE],
  ])("API level %d takes alarms of type %d", async (androidLevel, type) => {
    await startAllowed([expiring("2027-06-30")], {
      prepare: () =>
        Object.assign(device, { permission: "allowed", androidLevel }),
    });
    expect(device.scheduled).toMatchObject(
      Array(3).fill({ alarmManager: { type } }),
    );
  });

  test("a name is not read as HTML", async () => {
    await startAllowed([expiring("2027-06-30", { name: "<b>B&B</b>" })]);
    expect(device.scheduled[2].title).toBe(
      "&lt;b>B&amp;B&lt;/b>: last safe date is today",
    );
  });

  test("a channel that the user has blocked counts as off", async () => {
    await startAllowed([expiring("2027-06-30")]);
    device.channels.reminders.blocked = true;
    await app.returnToForeground("2027-01-06T12:05:00Z");
    await app.press("Settings");
    await app.see("Reminders are off");
  });

  test("from Android 12, Settings leads to the switch that stops hibernation", async () => {
    await startAllowed([expiring("2027-06-30")]);
    await app.press("Settings");
    await app.see("Pause app activity if unused");
    await app.press("Open the app's settings");
    expect(Linking.openSettings).toHaveBeenCalled();

    device.androidLevel = 30;
    await app.restart();
    await app.press("Settings");
    await app.see("Reminders are on.");
    await app.seeNo("Pause app activity");
  });
} else {
  test("iOS is told nothing of hibernation", async () => {
    await startAllowed([expiring("2027-06-30")]);
    await app.press("Settings");
    await app.see("Reminders are on.");
    await app.seeNo("Pause app activity");
  });
}
