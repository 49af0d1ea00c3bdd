import fc from "fast-check";
import {
  burnOrder,
  burnReason,
  describeCurrency,
  entryDay,
  groupByCurrency,
  monthlyHistory,
  planTrip,
  pointsToTransfer,
  priceTransfer,
  tellLink,
  visibleTrips,
} from "@core";
import { rowsThatMiss } from "../support/calculator";
import { aCurrency, anUpdate, aTrip, TODAY } from "../support/records";

const described = (currency) =>
  describeCurrency({ currency, updates: [], today: TODAY });

test.each([
  [20000, 1 / 3, 0, 60000, "3 to 1"],
  [1150, 1, 15, 1000, "1 to 1, with a 15% bonus"],
  [1000, 1.5, 0, 667, "2 to 3"],
  [10000, 0.4, 25, 20000, "5 to 2, with a 25% bonus"],
])(
  "%d points at a ratio of %d with a %d percent bonus need %d",
  (points, ratio, bonusPct, needed, words) => {
    expect(pointsToTransfer(points, { ratio, bonusPct })).toBe(needed);
    expect(tellLink({ ratio, bonusPct })).toBe(words);
  },
);

test("a transfer needs the fewest points that cover the price, and its arithmetic holds", () => {
  const side = fc.integer({ min: 1, max: 1000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2e6 }),
      side,
      side,
      fc.nat(200),
      (awardPoints, sent, received, bonusPct) => {
        const link = { ratio: received / sent, bonusPct };
        const [over, under] = [
          BigInt(awardPoints * sent * 100),
          BigInt(received * (100 + bonusPct)),
        ];
        expect(pointsToTransfer(awardPoints, link)).toBe(
          Number((over + under - 1n) / under),
        );
        const plan = planTrip({
          currency: aCurrency(),
          updates: [],
          trip: aTrip({ awardPoints }),
          today: TODAY,
        });
        expect(
          rowsThatMiss(
            priceTransfer({ plan, link, source: described(aCurrency()) })
              .workings,
          ),
        ).toEqual([]);
      },
    ),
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

test("the free plan keeps the oldest trip open, whatever the stored order", () => {
  const oldest = aTrip({ id: "old", createdAt: "2027-01-05T20:00:00+09:00" });
  expect(visibleTrips([aTrip(), oldest], false)).toEqual({
    shown: [oldest],
    hidden: 1,
  });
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
