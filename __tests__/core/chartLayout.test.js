import fc from "fast-check";
import { framedRange, layOutPlan } from "@components/charts/planLayout";
import { planTrip } from "@core";
import { planInput } from "../support/arbitraries";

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
        const plan = planTrip(input);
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
          Math.max(plan.booking?.t ?? 0, plan.lapse?.booking?.t ?? 0),
        ).toBeLessThanOrEqual(lastMonth);
      },
    ),
    { numRuns: 1000 },
  ));
