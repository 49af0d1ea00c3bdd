import fc from "fast-check";
import { framedRange, layOutPlan } from "@components/charts/planLayout";
import { cautiousPlan, planTrip } from "@core";
import { planInput } from "../support/arbitraries";
import { planOf } from "../support/plans";
import { aChange, example } from "../support/records";

const touch = (a, b) =>
  Math.max(a.x, b.x) < Math.min(a.x + a.width, b.x + b.width) &&
  Math.max(a.y, b.y) < Math.min(a.y + a.height, b.y + b.height);

test("the chart frames its crossing, and no label collides or clips at any width or text size", () =>
  fc.assert(
    fc.property(
      planInput,
      fc.integer({ min: 268, max: 700 }),
      fc.constantFrom(1, 1.3, 2, 3),
      fc.boolean(),
      (input, width, fontScale, isWide) => {
        const plan = cautiousPlan(planTrip(input));
        const lastMonth = isWide ? 60 : framedRange(plan);
        const layout = layOutPlan(plan, {
          width,
          plotHeight: 144,
          lastMonth,
          fontScale,
        });
        const labels = [
          ...layout.flags,
          ...layout.names,
          ...(layout.target ? [layout.target] : []),
          ...layout.pointLabels,
          ...layout.timeLabels,
        ];
        const isInside = ({ x, y, width: across, height }) =>
          x >= 0 &&
          y >= 0 &&
          x + across <= width &&
          y + height <= layout.height;

        expect(labels.filter((label) => !isInside(label))).toEqual([]);
        expect(
          labels.filter((label, at) =>
            labels.slice(0, at).some((other) => touch(label, other)),
          ),
        ).toEqual([]);
        expect(layout.pointLabels.length).toBeGreaterThan(1);
        expect(
          Math.max(plan.booking?.t ?? 0, plan.lapsed?.booking?.t ?? 0),
        ).toBeLessThanOrEqual(lastMonth);
      },
    ),
    { numRuns: 500 },
  ));

const wholeChart = (plan) =>
  layOutPlan(plan, {
    width: 330,
    plotHeight: 160,
    lastMonth: 60,
    fontScale: 1,
  });

test("each drawn line passes through its ledger's value in every month, and never runs backwards", () =>
  fc.assert(
    fc.property(planInput, (input) => {
      const plan = cautiousPlan(planTrip(input));
      const { lines, x, y } = wholeChart(plan);
      const wanted = {
        held: plan.months.map(({ held }) => held),
        own: plan.ledger.map(({ closing }) => closing),
        cost: plan.months.map(({ price }) => price),
        lapsed: plan.lapsed?.months.map(({ held }) => held),
      };
      for (const { kind, points } of lines) {
        // A jump on a month's own day is upright, and the month's value is where it ends.
        const drawn = new Map(points);
        const months = plan.months.filter(
          ({ t }) =>
            x(t) >= points[0][0] && x(t) <= points[points.length - 1][0],
        );
        expect(months.map(({ t }) => drawn.get(x(t)))).toEqual(
          months.map(({ t }) => y(wanted[kind][t])),
        );
        expect(
          points.filter(([at], index) => index && at < points[index - 1][0]),
        ).toEqual([]);
        if (kind === "cost" || (kind === "held" && plan.rate !== null))
          expect(months).toHaveLength(61);
      }
    }),
    { numRuns: 150 },
  ));

test("every bookable month is shaded and no other, plainly only when no lapse would close it", () =>
  fc.assert(
    fc.property(planInput, (input) => {
      const plan = cautiousPlan(planTrip(input));
      const { shading, x } = wholeChart(plan);
      const isUnder = (state, t) =>
        shading.some(
          (span) =>
            span.state === state &&
            span.x <= x(t) + 1e-6 &&
            x(t) <= span.x + span.width + 1e-6,
        );
      // Where the two meet on a month, the plain one ends or starts on it.
      const shadeAt = (t) =>
        ["sure", "ifAlive"].find((state) => isUnder(state, t));
      const stateOf = ({ t, isBookable }) => {
        if (!isBookable) return undefined;
        return plan.lapsed && !plan.lapsed.months[t].isBookable
          ? "ifAlive"
          : "sure";
      };
      expect(plan.months.map(({ t }) => shadeAt(t))).toEqual(
        plan.months.map(stateOf),
      );
    }),
  ));

test("a bonus and a rise are upright steps, each with a marker", () => {
  const plan = planOf(
    example({
      trip: {
        awardInflationPct: 0,
        priceChanges: [{ date: "2027-06-01", awardPoints: 72000 }],
      },
      expectedChanges: [aChange("arrive", 20000, "2027-04")],
    }),
  );
  const { lines, x, y, shading } = wholeChart(plan);
  const [held, cost] = lines;
  expect(held.points.slice(3, 5)).toEqual([
    [x(3), y(46000)],
    [x(3), y(66000)],
  ]);
  expect(held.marks).toEqual([[x(3), y(66000)]]);
  // 1 June is 25 and a half of the 31 days from 6 May to 6 June.
  const rise = x(4 + 25.5 / 31);
  expect(cost.points.slice(5, 7)).toEqual([
    [rise, y(60000)],
    [rise, y(72000)],
  ]);
  expect(shading.map((span) => [span.x, span.x + span.width])).toEqual([
    [x(3), expect.closeTo(rise)],
    [x(6), expect.closeTo(x(60))],
  ]);
});

test("the axis starts at zero, unless that would squeeze the lines together", () => {
  const axisOf = (trip) => {
    const { y, isCut } = layOutPlan(planOf(example({ trip })), {
      width: 330,
      plotHeight: 160,
      lastMonth: 18,
      fontScale: 1,
    });
    return [y.domain()[0] === 0, isCut];
  };
  expect(axisOf({})).toEqual([true, false]);
  expect(axisOf({ awardPoints: 41000, earnRateOverride: 300 })).toEqual([
    false,
    true,
  ]);
});
