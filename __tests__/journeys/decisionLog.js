import {
  aChange,
  aCurrency,
  aLink,
  anUpdate,
  aVerdict,
  example,
  MONTHLY_UPDATES,
} from "../support/records";
import { openTrip, pressAll, seeAll } from "./steps";

const MAY = "2027-05-10T12:00:00.000Z";
const entered = (date, balance, fields) =>
  anUpdate(date, balance, { enteredAt: `${date}T12:00:00.000Z`, ...fields });

const openLog = async (app, collections, now) => {
  await app.start({
    data: example({ verdicts: [aVerdict()], ...collections }),
    now,
  });
  await app.press("Log");
};

/** 40,000 held against a price of 30,000, with a verdict saved. */
const openBooking = async (app, trip) => {
  await openTrip(app, {
    data: example({ trip: { awardPoints: 30000, ...trip } }),
  });
  await pressAll(app, "Save verdict", "I booked this");
};

/** 40,000 held against a price of 30,000, and 25 days from expiry. */
export const nearExpiry = (currency) => ({
  data: example({
    trip: { awardPoints: 30000 },
    currency: {
      expiryType: "inactivity",
      inactivityMonths: 24,
      lastActivityDate: "2025-01-31",
      ...currency,
    },
  }),
});

const bookNearExpiry = async (app, currency) => {
  await openTrip(app, nearExpiry(currency));
  await app.press("I booked this");
};

const seeActivity = async (app, counts) => {
  await app.press("Save");
  await app.see("Booking recorded");
  const update = (await app.stored("balanceUpdates")).at(-1);
  app.expect(update.balance).toBe(10000);
  app.expect(Boolean(update.countsAsActivity)).toBe(counts);
};

export const WITH_TRANSFER = {
  pro: true,
  data: example({
    trip: { linkIds: ["l1"] },
    currencies: [
      aCurrency(),
      aCurrency({ id: "c2", name: "Bank Rewards", balance: 90000 }),
    ],
    balanceUpdates: [
      ...MONTHLY_UPDATES,
      anUpdate("2027-01-06", 90000, { currencyId: "c2" }),
    ],
    transferLinks: [aLink()],
  }),
};

export const journeys = {
  "a verdict is graded automatically, and a recorded outcome replaces the grade":
    async (app) => {
      const later = entered("2027-04-02", 45000);
      await app.start({
        data: example({
          verdicts: [aVerdict({ recommendation: "wait" })],
          balanceUpdates: [...MONTHLY_UPDATES, later],
        }),
        now: "2027-04-03T12:00:00Z",
      });
      await app.press("Log");
      await seeAll(
        app,
        /^Right$/,
        "Graded automatically",
        "predicted Mar 2027, actual Apr 2027",
      );
      await pressAll(app, "Record outcome", "I paid cash", "Save");
      await seeAll(app, /^Wrong$/, "Cash test failed");
      await app.seeNo("Graded automatically");
    },

  "someone who is told to pay cash, and does, is right in any month": async (
    app,
  ) => {
    await openTrip(app, { data: example({ trip: { cashPrice: 300 } }) });
    await pressAll(app, "Save verdict", "Back", "Log");
    await app.see(
      "Pay cash. Points could book it in Jan 2028 at 63,000 points.",
    );
    await app.seeStored("verdicts", [{ predictedMonth: null }]);
    await app.press("Record outcome");
    await app.type("Actual booking month", "Jan 2027");
    await pressAll(app, "I paid cash", "Save");
    await seeAll(
      app,
      /^Right$/,
      "No month test",
      "Cash test passed: it said to pay cash, and you paid cash.",
    );
  },

  "a verdict saved with overrides is marked in the Log": async (app) => {
    const trip = { earnRateOverride: 5000, cppOverride: 2 };
    await openTrip(app, { data: example({ trip }) });
    await pressAll(app, "Save verdict", "Back", "Log");
    await app.see("Uses this trip's own earning rate and point value.");
  },

  "an unchanged verdict is saved once a day, and a pending one can be deleted":
    async (app) => {
      await openTrip(app, { data: example() });
      await app.press("Save verdict");
      await app.see("Saved to the Decision Log");
      await app.press("Save verdict");
      await app.see("Already in the Decision Log");
      app.expect(await app.stored("verdicts")).toHaveLength(1);
      await pressAll(app, "Back", "Log", "Delete verdict");
      await app.see("Delete this verdict?");
      await app.press("Delete");
      await app.see("No verdicts yet.");
    },

  "an impossible month is refused, a future one is confirmed, and an outcome can be cleared":
    async (app) => {
      await openLog(app);
      await app.press("Record outcome");
      await app.type("Actual booking month", "Dec 2026");
      await app.press("Save");
      await app.see(
        "The verdict was saved in Jan 2027, so its outcome cannot be earlier.",
      );
      await app.type("Actual booking month", "Mar 2027");
      await app.press("Save");
      await seeAll(
        app,
        "Mar 2027 has not come yet",
        "That month is in the future.",
      );
      await app.seeStored("verdicts", [{ status: "pending" }]);
      await app.press("Record it");
      await app.see(/^Right$/);
      await app.seeNo(/^Delete$/);
      await pressAll(app, "Change outcome", "Clear outcome", "Clear");
      await app.see(/^Pending$/);
      app.expect(await app.stored("verdicts")).toEqual([aVerdict()]);
    },

  "an overdue verdict says why it is pending, and asks": async (app) => {
    await openLog(app, {}, MAY);
    await app.see(
      "Mar 2027 has passed, but there has been no balance update since this verdict. Did you book?",
    );
  },

  "an automatic grade outlasts damaged updates and their replacement": async (
    app,
  ) => {
    const right = aVerdict({
      status: "right",
      actualMonth: "2027-03",
      gradedAt: "2027-04-01T12:00:00.000Z",
      gradedAutomatically: true,
    });
    await app.start({
      data: example({ verdicts: [right] }),
      raw: { balanceUpdates: "{" },
      now: MAY,
    });
    await pressAll(app, "Sky Miles Club", "Update balance");
    await app.type("New balance", "41000");
    await app.press("Save");
    await app.see("41,000 on 10 May 2027");
    await app.restart();
    await app.press("Log");
    await app.see(/^Right$/);
    app.expect(await app.stored("verdicts")).toEqual([right]);
  },

  "I booked this grades the verdict and records a spend of known size": async (
    app,
  ) => {
    await openBooking(app);
    await app.seeValue("New balance", "10,000");
    await app.type("Points paid", "32,500");
    await app.seeValue("New balance", "7,500");
    await pressAll(app, "Remove this trip from my list", "Save");
    await app.see(
      "Booking recorded: balance updated, verdict graded, trip kept",
    );
    await app.seeStored("verdicts", [
      {
        status: "right",
        actualMonth: "2027-01",
        actualAwardPoints: 32500,
        paidCash: false,
      },
    ]);
    await app.seeStored("balanceUpdates", [
      ...MONTHLY_UPDATES,
      {
        date: "2027-01-06",
        balance: 7500,
        isRedemption: true,
        oneOffPoints: -32500,
      },
    ]);
    app.expect(await app.stored("trips")).toHaveLength(1);
  },

  "a typed new balance stays when the price changes, and the trip goes": async (
    app,
  ) => {
    await openBooking(app);
    await app.type("New balance", "11000");
    await app.type("Points paid", "31000");
    await app.seeValue("New balance", "11,000");
    await app.press("Save");
    await app.see("verdict graded, trip removed");
    await app.see("Name a trip to see when you can book it.");
    await app.seeStored("currencies", [{ balance: 11000 }]);
    await app.press("Log");
    await seeAll(app, "Tokyo", /^Right$/);
  },

  "a booking offers to close the planned spend that it matches": async (
    app,
  ) => {
    await openTrip(app, {
      data: example({
        trip: { awardPoints: 30000 },
        expectedChanges: [aChange("spend", 30000, "2027-02")],
      }),
    });
    await pressAll(app, "I booked this", "Save", "Yes, this is it");
    await app.seeStored("currencies", [{ balance: 10000 }]);
    app.expect(await app.stored("expectedChanges")).toEqual([]);
  },

  "deleting the update that graded a verdict takes the grade back": async (
    app,
  ) => {
    const balanceUpdates = [...MONTHLY_UPDATES, entered("2027-04-02", 45000)];
    await openLog(app, { balanceUpdates }, MAY);
    await app.see(/^Right$/);
    await pressAll(
      app,
      "Currencies",
      "Sky Miles Club",
      "45,000 on 2 Apr 2027",
      "Delete update",
      "Delete",
    );
    await app.seeStored("verdicts", [{ status: "pending" }]);
  },

  "a booking with points counts as activity": async (app) => {
    await bookNearExpiry(app);
    await seeActivity(app, true);
  },

  "a booking's activity can be switched off": async (app) => {
    await bookNearExpiry(app);
    await app.press("Counts as activity against expiry");
    await seeActivity(app, false);
  },

  "a booking is no activity where only earning counts, and says why": async (
    app,
  ) => {
    await bookNearExpiry(app, { name: "My miles", programme: "Flying Blue" });
    await app.see("Flying Blue counts only earning as activity.");
    await seeActivity(app, false);
  },

  "a booking with nothing to grade or record says so": async (app) => {
    await openTrip(app, { data: example() });
    await app.press("I booked this");
    await app.see("Tokyo has no open verdict, so nothing is graded.");
    await pressAll(app, "Cash", "Remove this trip from my list", "Save");
    await app.see("Nothing to record, so nothing changed");
  },

  "a booking paid in cash leaves the balance alone": async (app) => {
    await openBooking(app, { cashPrice: 200 });
    await app.press("Cash");
    await app.seeNo("New balance");
    await app.press("Save");
    await app.seeStored("verdicts", [{ status: "right", paidCash: true }]);
    app.expect(await app.stored("balanceUpdates")).toEqual(MONTHLY_UPDATES);
  },

  "a booking is offered with no verdict, and asks for a balance that it cannot work out":
    async (app) => {
      await openTrip(app, {
        data: example({ balanceUpdates: [MONTHLY_UPDATES[2]] }),
      });
      await app.seeNo("Save verdict");
      await app.press("I booked this");
      await app.seeValue("New balance", "");
      await app.type("New balance", "1200");
      await app.press("Save");
      await app.seeStored("balanceUpdates", [
        {},
        { balance: 1200, oneOffPoints: -60000 },
      ]);
    },

  "a booking with a transfer records both sides": async (app) => {
    await openTrip(app, WITH_TRANSFER);
    await app.press("I booked this");
    // 20,000 short at 3 to 1.
    await app.seeValue("Sent from Bank Rewards", "60,000");
    await app.seeValue("New Bank Rewards balance", "30,000");
    await app.seeValue("New Sky Miles Club balance", "0");
    await app.press("Save");
    await app.seeStored("balanceUpdates", [
      ...WITH_TRANSFER.data.balanceUpdates,
      { currencyId: "c1", balance: 0, oneOffPoints: -40000 },
      { currencyId: "c2", balance: 30000, oneOffPoints: -60000 },
    ]);
  },
};
