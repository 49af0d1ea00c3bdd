import fc from "fast-check";
import { pointsToTransfer, priceTransfer, tellLink } from "@core";
import { rowsThatMiss } from "../support/calculator";
import { descriptionOf, planOf } from "../support/plans";
import { aCurrency, example } from "../support/records";

const described = (currency) => descriptionOf({ currencies: [currency] });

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
        const plan = planOf(example({ trip: { awardPoints } }));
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
