import {
  burnOrder,
  burnReason,
  describeUse,
  entryDay,
  groupByCurrency,
  monthlyHistory,
  tellStaleness,
} from "@core";
import { descriptionOf } from "../support/plans";
import { aCurrency, anUpdate, example, TODAY } from "../support/records";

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
    "Between the first and the last",
    "Flagged: 50,000 not earned, taken out",
    "Flagged: 6,000 spent, added back",
    "First update used",
    "Flagged. Left out: not between the first and the last",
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
  const ranked = burnOrder(
    [
      make("Gain", -3, 1.5),
      make("Dear", 2, 2),
      make("Day91", 10, 1.5, "2027-04-07"),
      make("Cheap", 2, 1),
      make("Day90", 20, 1, "2027-04-06"),
      make("Day41", 0, 1, "2027-02-16"),
    ],
    TODAY,
  );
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
      currencies,
      updatesByCurrency: groupByCurrency(updates),
      today: TODAY,
    }),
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
