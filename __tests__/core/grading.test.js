import { putOutcome, regradeVerdicts, tellLoggedVerdict } from "@core";
import { anUpdate, aVerdict, NOW } from "../support/records";

const NO_MONTH = {
  predictedMonth: null,
  predictedAwardPoints: null,
  recommendation: "wait",
};

test.each([
  [{}, "2027-02", false, "right"],
  [{}, "2027-04", false, "right"],
  [{}, "2027-01", false, "wrong"],
  [{}, "2027-05", false, "wrong"],
  [{}, "2027-03", true, "wrong"],
  [{ recommendation: "pay_cash" }, "2027-03", true, "right"],
  [{ recommendation: "pay_cash" }, "2027-03", false, "wrong"],
  [{ recommendation: "pay_cash" }, "2027-06", true, "wrong"],
  [NO_MONTH, "2032-01", false, "wrong"],
  [NO_MONTH, "2032-02", false, "right"],
  [NO_MONTH, "2027-03", true, "wrong"],
  [{ ...NO_MONTH, recommendation: "pay_cash" }, "2027-03", true, "right"],
])(
  "a verdict of %j, booked in %s with cash %s, is %s",
  (fields, actualMonth, paidCash, status) => {
    const { verdicts } = putOutcome(
      { verdicts: [aVerdict(fields)] },
      { id: "v1", actualMonth, paidCash },
      { now: NOW },
    );
    expect(verdicts[0]).toMatchObject({ status, actualMonth, gradedAt: NOW });
  },
);

const entered = (date, balance, fields) =>
  anUpdate(date, balance, { enteredAt: `${date}T18:00:00.000Z`, ...fields });
const [SHORT, ENOUGH] = [43999, 44000];

const regrade = (balanceUpdates, verdict = aVerdict(), today = "2027-08-01") =>
  regradeVerdicts({ verdicts: [verdict], balanceUpdates }, null, {
    today,
    now: NOW,
  }).verdicts?.[0] ?? verdict;

describe("a verdict for March, graded from later updates", () => {
  test.each([
    [
      "covered inside the window",
      [entered("2027-02-01", SHORT), entered("2027-04-30", ENOUGH)],
      "right",
      "2027-04",
    ],
    [
      "covered before the window",
      [entered("2027-01-20", ENOUGH)],
      "wrong",
      "2027-01",
    ],
    [
      "still short after the window",
      [entered("2027-05-01", SHORT)],
      "wrong",
      undefined,
    ],
    [
      "short after the window, then covered",
      [entered("2027-05-01", SHORT), entered("2027-06-01", ENOUGH)],
      "wrong",
      "2027-06",
    ],
    [
      "first seen covered after the window",
      [entered("2027-03-01", SHORT), entered("2027-06-01", ENOUGH)],
      "pending",
      undefined,
    ],
    [
      "short inside the window only",
      [entered("2027-04-30", SHORT)],
      "pending",
      undefined,
    ],
    [
      "a flagged update first",
      [
        entered("2027-02-01", 100, { isRedemption: true }),
        entered("2027-06-01", SHORT),
      ],
      "pending",
      undefined,
    ],
    [
      "entered before the verdict",
      [
        entered("2027-01-06", ENOUGH, {
          enteredAt: "2027-01-06T11:00:00.000Z",
        }),
      ],
      "pending",
      undefined,
    ],
    [
      "another currency's updates",
      [entered("2027-03-01", ENOUGH, { currencyId: "c2" })],
      "pending",
      undefined,
    ],
  ])("%s", (name, updates, status, actualMonth) => {
    const graded = regrade(updates);
    expect([graded.status, graded.actualMonth]).toEqual([status, actualMonth]);
  });

  const covered = [entered("2027-03-10", ENOUGH)];

  test("waits for March to end, and leaves cash, monthless and recorded verdicts alone", () => {
    expect(regrade(covered, aVerdict(), "2027-03-31").status).toBe("pending");
    expect(regrade(covered, aVerdict(), "2027-04-01").status).toBe("right");
    expect(
      regrade(covered, aVerdict({ recommendation: "pay_cash" })).status,
    ).toBe("pending");
    expect(regrade(covered, aVerdict(NO_MONTH)).status).toBe("pending");
    expect(regrade(covered, aVerdict({ status: "wrong" })).status).toBe(
      "wrong",
    );
  });

  test("holds an update to the price of its own month", () => {
    // 44,000 × 1.12^(2/12) is 44,839.
    const rising = aVerdict({}, { awardInflationPct: 12 });
    expect(regrade([entered("2027-03-10", 44838)], rising).status).toBe(
      "pending",
    );
    expect(regrade([entered("2027-03-10", 44839)], rising).status).toBe(
      "right",
    );
  });

  test("follows a corrected update, and outlives the currency", () => {
    const right = regrade(covered);
    expect(regrade([entered("2027-03-10", SHORT)], right).status).toBe(
      "pending",
    );
    expect(regrade([], right)).toBe(right);
  });
});

test("an imported verdict with a partial snapshot is still listed", () => {
  expect(
    tellLoggedVerdict(aVerdict({ inputsSnapshot: {} }), "$"),
  ).toMatchObject({
    inputs: null,
    prediction:
      "Hold. Predicted Mar 2027 at 44,000 points. Cost of waiting: $11.49.",
  });
});
