import {
  apartReason,
  burnOrder,
  burnReason,
  describeUse,
  entryDay,
  monthlyHistory,
  planReminders,
  tellComing,
  tellCurrency,
  tellStaleness,
} from "@core";
import { descriptionOf } from "../support/plans";
import {
  aChange,
  aCurrency,
  anUpdate,
  example,
  fullExample,
  TODAY,
} from "../support/records";

const expiringOn = (expiryDate) => ({ expiryType: "fixed", expiryDate });
const described = (currency) => descriptionOf({ currencies: [currency] });

test.each([
  ["2027-01-05", "expired", true],
  ["2027-01-06", "red", true],
  ["2027-01-20", "red", false],
  ["2027-02-04", "red", false],
  ["2027-02-05", "amber", false],
  ["2027-04-05", "amber", false],
  ["2027-04-06", "clear", false],
])("an expiry on %s is %s", (date, badge, overdue) => {
  const { answer } = descriptionOf(example({ currency: expiringOn(date) }));
  expect(answer).toMatchObject({ badge, overdue });
});

test("the earning rate says what part each update played", () => {
  const updates = [
    anUpdate("2025-12-01", 1000),
    anUpdate("2026-02-01", 5000, { isRedemption: true }),
    anUpdate("2026-07-06", 10000),
    anUpdate("2026-09-01", 4000, { isRedemption: true }),
    anUpdate("2026-10-01", 54000, { isRedemption: true }),
    anUpdate("2026-11-06", 55000),
    anUpdate(TODAY, 57000),
  ];
  const row = descriptionOf(example({ balanceUpdates: updates })).workings.find(
    ({ id }) => id === "derivedRate",
  );
  expect(row).toMatchObject({
    arithmetic: "(57,000 − 10,000 − 44,000) ÷ 6",
    result: "500",
  });
  expect(row.updates.map(describeUse)).toEqual([
    "Last update used",
    "Ordinary earning",
    "One-off: 50,000 received, which does not raise your rate",
    "One-off: 6,000 spent, which does not lower your rate",
    "First update used",
    "A one-off, outside the dates that the rate is measured over",
    "Left out: over 12 months old",
  ]);
});

test("a balance is stale only when it is over 60 days old", () => {
  expect(tellStaleness({ balanceDate: "2026-11-07", today: TODAY })).toBeNull();
  expect(tellStaleness({ balanceDate: "2026-11-06", today: TODAY })).toMatch(
    "61 days old",
  );
});

test("burn order gives the rule that decided each place", () => {
  const make = (name, annualDriftPct, cppCents, expiryDate) =>
    aCurrency({
      id: name,
      name,
      annualDriftPct,
      cppCents,
      ...(expiryDate && { expiryType: "fixed", expiryDate }),
    });
  const currencies = [
    make("Gain", -3, 1.5),
    make("Dear", 2, 2),
    make("Day91", 10, 1.5, "2027-04-07"),
    make("Cheap", 2, 1),
    make("Day90", 20, 1, "2027-04-06"),
    make("Day41", 0, 1, "2027-02-16"),
  ];
  const { ranked } = burnOrder({ records: { currencies }, today: TODAY });
  expect(
    ranked.map(
      ({ currency }, place) =>
        `${currency.name}: ${burnReason(ranked, place, described(currency))}`,
    ),
  ).toEqual([
    "Day41: Expires in 41 days. Ahead of Day90, which expires later. It is worth holding, since it is not losing value.",
    "Day90: Expires in 90 days. Ahead of Day91, which is not known to expire within 90 days.",
    "Day91: Loses 10% a year ($5.24 a month). Ahead of Cheap, whose drift is lower (2%).",
    "Cheap: Loses 2% a year ($0.67 a month). Ahead of Dear: the drift is the same, and a point here is worth less (1¢ against 2¢).",
    "Dear: Loses 2% a year ($1.35 a month). Ahead of Gain, whose drift is lower (−3%).",
    "Gain: Gains 3% a year ($1.48 a month). Behind Dear, whose drift is higher (2%). It is worth holding, since it is not losing value.",
  ]);
});

test("history takes each month's last balance and carries it forward", () => {
  const updates = [
    anUpdate("2026-12-20", 500),
    anUpdate("2026-10-01", 1000),
    anUpdate("2026-12-02", 9000),
    anUpdate("2026-11-30", 333, { currencyId: "c2" }),
    anUpdate("2020-01-01", 7, { currencyId: "gone" }),
  ];
  const currencies = [aCurrency(), aCurrency({ id: "c2", cppCents: 0.5 })];
  expect(
    monthlyHistory({
      records: { currencies, balanceUpdates: updates },
      today: TODAY,
    }).months,
  ).toEqual([
    { month: "2027-01", balance: 833, valueUsd: 9.17 },
    { month: "2026-12", balance: 833, valueUsd: 9.17 },
    { month: "2026-11", balance: 1333, valueUsd: 16.67 },
    { month: "2026-10", balance: 1000, valueUsd: 15 },
  ]);
});

test("after flying west over the date line, a new balance still comes last", () => {
  expect(entryDay([anUpdate("2027-01-07", 1)], TODAY)).toBe("2027-01-07");
  expect(entryDay([anUpdate("2030-01-01", 1)], TODAY)).toBe(TODAY);
});

test("a one-off of known size can be the last update, and the rest of its change is earning", () => {
  const balanceUpdates = [
    anUpdate("2026-11-06", 5000),
    anUpdate(TODAY, 51000, { isRedemption: true, oneOffPoints: 40000 }),
  ];
  const { earning } = descriptionOf(example({ balanceUpdates }));
  expect(earning.rate).toBe(3000);
  expect(describeUse(earning.entries[0])).toBe(
    "Last update used. One-off: 40,000 received, which does not raise your rate",
  );
});

test("activity logged under a wrong clock does not make points look safe", () => {
  const { answer } = described(
    aCurrency({
      expiryType: "inactivity",
      inactivityMonths: 24,
      lastActivityDate: "2032-01-06",
    }),
  );
  expect(answer).toMatchObject({ expiryDate: null, badge: "unset" });
});

test("the drift's source is read from its mark, not from its value", () => {
  const sourceOf = (fields) =>
    described(aCurrency(fields)).workings.find(
      ({ id }) => id === "annualDriftPct",
    ).source;
  expect(sourceOf({ annualDriftPct: 2 })).toBe("typed");
  expect(sourceOf({ estimated: ["annualDriftPct"] })).toBe("estimate");
});

describe("expired and empty currencies", () => {
  const expired = aCurrency({ annualDriftPct: 0, ...expiringOn("2026-12-15") });
  const empty = aCurrency({
    id: "c2",
    balance: 0,
    ...expiringOn("2027-01-10"),
  });
  const usable = aCurrency({
    id: "c3",
    balance: 1000,
    createdAt: "2026-12-10T12:00:00.000Z",
  });
  const records = example({ currencies: [expired, empty, usable] });

  test("have no loss, no holding note and no date to act by", () => {
    expect(tellCurrency(descriptionOf(records))).toMatchObject({
      loss: { value: "None" },
      holding: null,
      safeDate: null,
    });
    expect(tellCurrency(described({ ...empty, id: "c1" })).badges).toEqual([
      { badge: "none", text: "Nothing to expire" },
    ]);
  });

  test("stand apart in the burn order", () => {
    const { ranked, apart } = burnOrder({ records, today: TODAY });
    expect(ranked.map(({ currency }) => currency.id)).toEqual(["c3"]);
    expect(apart.map(apartReason)).toEqual([
      expect.stringContaining("Expired on 15 Dec 2026"),
      "Its balance is 0.",
    ]);
  });

  test("leave History from their expiry on", () => {
    expect(monthlyHistory({ records, today: TODAY })).toEqual({
      months: [
        { month: "2027-01", balance: 1000, valueUsd: 15 },
        { month: "2026-12", balance: 1000, valueUsd: 15 },
        { month: "2026-11", balance: 36000, valueUsd: 540 },
      ],
      leftOut: "Left out since they expired: 40,000 points of Sky Miles Club.",
    });
  });
});

describe("batches", () => {
  const records = example({
    currency: expiringOn("2027-03-20"),
    expectedChanges: [
      aChange("expire", 38000, "2027-09-30"),
      aChange("arrive", 20000, "2027-04", { label: "Card bonus" }),
      aChange("expire", 5000, "2027-01-31"),
      aChange("expire", 100, "2027-01-20"),
    ],
  });

  test("are cut to the balance, soonest first, and listed with what else is coming", () => {
    expect(
      tellComing(descriptionOf(records)).map(({ title, detail, badge }) => [
        title,
        detail,
        badge,
      ]),
    ).toEqual([
      [
        "100 points expiring 20 Jan 2027",
        "Not counted: your balance does not cover it",
        undefined,
      ],
      [
        "5,000 points expiring 31 Jan 2027",
        "Your balance covers 2,000 · Worth $30.00 · Use by 17 Jan 2027",
        "red",
      ],
      ["20,000 points arriving", "Apr 2027 · Card bonus", undefined],
      [
        "38,000 points expiring 30 Sep 2027",
        "Worth $570.00 · Use by 16 Sep 2027",
        undefined,
      ],
    ]);
  });

  test("never hide the rule", () => {
    const { badges, safeDate } = tellCurrency(descriptionOf(records));
    expect(badges).toEqual([
      { badge: "red", text: "A batch of 2,000 expires in 25 days" },
      { badge: "amber", text: "Everything expires in 73 days" },
    ]);
    expect(safeDate).toMatchObject({
      label: "Use or extend by",
      value: "6 Mar 2027",
    });
  });

  test("have their own reminders", () => {
    const reminders = planReminders({ records, today: TODAY, hour: 12 });
    expect(reminders.map(({ day }) => day.slice(5))).toEqual(
      "01-10 01-17 02-04 02-27 03-06 08-17 09-09 09-16".split(" "),
    );
    expect(reminders[0].body).toBe(
      "2,000 points, worth $30.00, will expire on 31 Jan 2027. Use them by 17 Jan 2027.",
    );
  });

  test("move a currency up the burn order", () => {
    const withRival = {
      ...records,
      currencies: [
        aCurrency({ id: "c2", name: "Rival", ...expiringOn("2027-02-15") }),
        ...records.currencies,
      ],
    };
    const { ranked } = burnOrder({ records: withRival, today: TODAY });
    expect(ranked[0].currency.id).toBe("c1");
    expect(burnReason(ranked, 0, descriptionOf(records))).toBe(
      "A batch of 2,000 expires in 25 days, and the rest on 20 Mar 2027. Ahead of Rival, which expires later.",
    );
  });

  test("that have passed leave History", () => {
    const passed = example({
      balanceUpdates: [anUpdate("2026-11-06", 36000)],
      expectedChanges: [aChange("expire", 6000, "2026-12-31")],
    });
    expect(
      monthlyHistory({ records: passed, today: TODAY }).months.map(
        ({ balance }) => balance,
      ),
    ).toEqual([30000, 36000, 36000]);
  });
});

test("a save works out again only the currency that it touched", () => {
  const before = fullExample();
  Object.freeze(before.balanceUpdates);
  const after = {
    ...before,
    balanceUpdates: Object.freeze([
      ...before.balanceUpdates,
      anUpdate("2027-01-05", 120000, { currencyId: "c2" }),
    ]),
  };
  const { earning } = descriptionOf(before, "c1");
  expect(descriptionOf(before, "c2").balance).toBe(118500);
  expect(descriptionOf(after, "c1").earning).toBe(earning);
  expect(descriptionOf(after, "c2").balance).toBe(120000);
});
