import { execFileSync } from "node:child_process";
import { describeCurrency, planTrip } from "@core";
import { bundleForNode } from "../../scripts/bundleForNode";
import cases from "../fixtures/plans.json";
import { rowsThatMiss } from "../support/calculator";

test.each(cases)("$name", ({ input, trip, currency }) => {
  const plan = planTrip(input);
  const description = describeCurrency({ ...input, currencyId: "c1" });
  expect({
    ...trip,
    redemptionCents: expect.closeTo(trip.redemptionCents, 6),
  }).toMatchObject(plan.answer);
  expect(description.answer).toEqual(currency);
  expect(rowsThatMiss([...plan.workings, ...description.workings])).toEqual([]);
});

describe("bundled for plain Node", () => {
  let probe;
  beforeAll(() => {
    probe = bundleForNode(require.resolve("../support/coreProbe"));
  });

  test.each([
    ["America/Los_Angeles", 480],
    ["Pacific/Auckland", -780],
    ["Pacific/Kiritimati", -840],
    ["Pacific/Pago_Pago", 660],
    ["America/Santiago", 180],
    ["Asia/Kathmandu", -345],
  ])("every case holds in %s, and 1 March stays 1 March", (TZ, offset) => {
    const printed = execFileSync(process.execPath, [probe], { env: { TZ } });
    expect(JSON.parse(printed)).toEqual({
      offset,
      cases: 37,
      misses: [],
      dates: ["1 Mar 2027", "15 Feb 2027"],
    });
  });
});
