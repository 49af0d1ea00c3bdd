import { execFileSync } from "node:child_process";
import { bundleForNode } from "../../scripts/bundleForNode";
import { rowsThatMiss } from "../support/calculator";
import { answersTo, CASES } from "../support/workedCases";

test.each(CASES)("$name", (workedCase) => {
  const { trip, currency, plan, description } = answersTo(workedCase);
  expect({ trip, currency }).toEqual({
    trip: workedCase.trip,
    currency: workedCase.currency,
  });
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
      cases: CASES.length,
      misses: [],
      dates: ["1 Mar 2027", "15 Feb 2027"],
    });
  });
});
