import fc from "fast-check";
import {
  addVerdict,
  dropUpdate,
  dropVerdict,
  gradePending,
  putBooking,
  putOutcome,
  putUpdate,
  regradeRecorded,
  tellLoggedVerdict,
  tellOverdue,
  withRegrading,
} from "@core";
import { planOf } from "../support/plans";
import {
  anUpdate,
  aVerdict,
  example,
  MONTHLY_UPDATES,
  NOW,
  TODAY,
} from "../support/records";

const CONTEXT = { now: NOW, today: TODAY, newId: () => "new" };

const NO_MONTH = {
  predictedMonth: null,
  predictedAwardPoints: null,
  recommendation: "wait",
};

const WAIT = { recommendation: "wait" };
const CASH = { recommendation: "pay_cash" };
// As an older release saved a hold on points that could book already.
const HOLD_NOW = { recommendation: "hold", predictedMonth: "2027-01" };

test.each([
  [WAIT, "2027-02", false, "right"],
  [WAIT, "2027-04", false, "right"],
  [WAIT, "2027-01", false, "wrong"],
  [WAIT, "2027-05", false, "wrong"],
  [WAIT, "2027-03", true, "wrong"],
  [{ ...HOLD_NOW, recommendation: "book_points" }, "2027-01", true, "wrong"],
  [{ ...HOLD_NOW, recommendation: "book_points" }, "2027-03", false, "wrong"],
  [{}, "2027-04", false, "right"],
  [{}, "2027-05", false, "wrong"],
  [{}, "2027-09", true, "right"],
  [HOLD_NOW, "2028-06", false, "right"],
  [HOLD_NOW, "2028-06", true, "right"],
  [CASH, "2027-03", true, "right"],
  [CASH, "2027-03", false, "wrong"],
  [CASH, "2027-06", true, "right"],
  [NO_MONTH, "2032-01", false, "wrong"],
  [NO_MONTH, "2032-02", false, "right"],
  [NO_MONTH, "2027-03", true, "right"],
  [{ ...NO_MONTH, ...CASH }, "2027-03", true, "right"],
  [{ ...NO_MONTH, ...CASH }, "2032-02", false, "wrong"],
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

describe("saving a verdict", () => {
  const saveFor = (records, verdicts = [], today = TODAY) =>
    addVerdict(
      { verdicts },
      { plan: planOf(records, "t1", today), tripId: "t1" },
      CONTEXT,
    ).verdicts;
  const hold = (awardPoints) =>
    example({ trip: { awardInflationPct: 0, awardPoints, cashPrice: 90000 } });

  test.each([
    ["wait", example(), "2028-01", "wrong"],
    ["pay_cash", example({ trip: { cashPrice: 300 } }), null, "wrong"],
    ["hold", hold(30000), null, "right"],
    ["hold", hold(44000), "2027-03", "wrong"],
    ["hold", hold(900000), null, "wrong"],
  ])(
    "%s, case %#: its month, and its grade after points are spent in September",
    (recommendation, records, predictedMonth, status) => {
      const verdicts = saveFor(records);
      expect(verdicts).toMatchObject([{ recommendation, predictedMonth }]);
      const outcome = { id: "new", actualMonth: "2027-09", paidCash: false };
      expect(
        putOutcome({ verdicts }, outcome, CONTEXT).verdicts[0].status,
      ).toBe(status);
    },
  );

  test("adds nothing for the same plan on the same day", () => {
    const stored = JSON.parse(JSON.stringify(saveFor(example())));
    expect(saveFor(example(), stored)).toBe(stored);
    expect(
      saveFor(example({ trip: { cashPrice: 1500 } }), stored),
    ).toHaveLength(2);
    expect(saveFor(example(), stored, "2027-01-07")).toHaveLength(2);
  });

  test.each([
    ["needs_rate", "earning rate"],
    ["waits_on_trip", "earlier trip"],
  ])("is refused under %s", (reach, cause) => {
    expect(() =>
      addVerdict({ verdicts: [] }, { plan: { answer: { reach } } }, CONTEXT),
    ).toThrow(cause);
  });
});

test("a graded verdict cannot be deleted, and no outcome comes before its verdict", () => {
  const data = { verdicts: [aVerdict({ status: "wrong" })] };
  expect(() => dropVerdict(data, { id: "v1" })).toThrow("stays in the log");
  expect(() =>
    putOutcome(
      data,
      { id: "v1", actualMonth: "2026-12", paidCash: false },
      CONTEXT,
    ),
  ).toThrow("saved in Jan 2027");
});

test("a booking grades only that trip's open verdicts", () => {
  const recorded = aVerdict({
    id: "v3",
    status: "wrong",
    actualMonth: "2027-09",
    paidCash: false,
  });
  const other = aVerdict({ id: "v4", tripId: "t2" });
  const automatic = aVerdict({
    id: "v2",
    status: "wrong",
    gradedAutomatically: true,
  });
  const { verdicts, trips } = putBooking(
    example({ verdicts: [aVerdict(), automatic, recorded, other] }),
    {
      tripId: "t1",
      actualMonth: "2027-03",
      paidCash: false,
      updates: [],
      removesTrip: true,
    },
    CONTEXT,
  );
  const graded = {
    status: "right",
    actualMonth: "2027-03",
    paidCash: false,
    gradedAt: NOW,
  };
  expect(verdicts).toEqual([
    aVerdict(graded),
    aVerdict({ id: "v2", ...graded }),
    recorded,
    other,
  ]);
  expect(trips).toEqual([]);
});

describe("an older grade", () => {
  const wrong = { status: "wrong", actualMonth: "2027-09", gradedAt: NOW };

  test("is put right for someone who followed the verdict", () => {
    const paid = aVerdict({ ...CASH, ...wrong, paidCash: true });
    expect(regradeRecorded(paid)).toEqual({ ...paid, status: "right" });
    const held = aVerdict({ ...HOLD_NOW, ...wrong, gradedAutomatically: true });
    expect(regradeRecorded(held)).toEqual(aVerdict(HOLD_NOW));
  });

  test("never grows, keeps its figures, and settles at once", () => {
    const fields = fc.record(
      {
        recommendation: fc.constantFrom(
          "wait",
          "hold",
          "pay_cash",
          "book_points",
        ),
        predictedMonth: fc.constantFrom(null, "2027-01", "2027-03"),
        status: fc.constantFrom("pending", "right", "wrong"),
        actualMonth: fc.constantFrom(null, "2026-01", "2027-03", "2033-01"),
        paidCash: fc.constantFrom(null, true, false),
        gradedAutomatically: fc.boolean(),
      },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(fields, (each) => {
        const old = aVerdict(each);
        const regraded = regradeRecorded(old);
        expect(JSON.stringify(regraded).length).toBeLessThanOrEqual(
          JSON.stringify(old).length,
        );
        expect(regraded.predictedMonth).toBe(old.predictedMonth);
        expect(regradeRecorded(regraded)).toEqual(regraded);
      }),
    );
  });
});

const entered = (date, balance, fields) =>
  anUpdate(date, balance, { enteredAt: `${date}T18:00:00.000Z`, ...fields });
const [SHORT, ENOUGH] = [43999, 44000];

const regrade = (balanceUpdates, verdict = aVerdict(), today = "2027-08-01") =>
  gradePending({ verdicts: [verdict], balanceUpdates }, null, {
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
    ["dated years ahead", [entered("2032-01-01", SHORT)], "pending", undefined],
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
    expect(regrade(covered, aVerdict(HOLD_NOW)).status).toBe("pending");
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

  const LATER = {
    ...CONTEXT,
    today: "2027-08-01",
    now: "2027-08-01T12:00:00.000Z",
  };
  const afterEdit = (edit, input, updates) => {
    const data = example({
      balanceUpdates: updates,
      verdicts: [regrade(covered)],
    });
    return { ...data, ...withRegrading(edit)(data, input, LATER) }.verdicts[0];
  };

  test("follows an update that is corrected or deleted", () => {
    const updates = [...MONTHLY_UPDATES, ...covered];
    expect(
      afterEdit(putUpdate, { ...covered[0], balance: SHORT }, updates),
    ).toEqual(aVerdict());
    expect(
      afterEdit(putUpdate, { ...covered[0], date: "2027-01-20" }, updates),
    ).toMatchObject({ status: "wrong", actualMonth: "2027-01" });
    expect(afterEdit(dropUpdate, covered[0], updates)).toEqual(aVerdict());
  });

  test("stays when its updates are lost, whatever is then added or corrected", () => {
    const right = regrade(covered);
    const replacement = entered("2027-06-01", SHORT);
    expect(regrade([], right)).toBe(right);
    expect(regrade([replacement], right)).toBe(right);
    expect(
      afterEdit(putUpdate, { ...replacement, balance: 100 }, [replacement]),
    ).toEqual(right);
  });

  test.each([
    [[], "no balance update since"],
    [[entered("2027-04-30", SHORT)], "too early to tell"],
    [[entered("2027-06-01", ENOUGH)], "when you first had enough"],
    [[entered("2027-02-01", 9, { isRedemption: true })], "came first"],
  ])("says why it is overdue, case %#", (balanceUpdates, why) => {
    expect(
      tellOverdue(aVerdict(), { balanceUpdates, today: "2027-08-01" }),
    ).toContain(why);
    expect(
      tellOverdue(aVerdict(), { balanceUpdates, today: "2027-03-31" }),
    ).toBeNull();
  });

  test("agrees with reading the updates one by one", () => {
    const oneByOne = (updates) => {
      let isShortAfter = false;
      for (const { date, balance, isRedemption } of updates) {
        if (isRedemption) break;
        if (balance < ENOUGH) isShortAfter ||= date >= "2027-05";
        else if (date < "2027-02" || isShortAfter) return "wrong";
        else return date < "2027-05" ? "right" : "pending";
      }
      return isShortAfter ? "wrong" : "pending";
    };
    const update = fc
      .tuple(
        fc.integer({ min: 1, max: 7 }),
        fc.integer({ min: 10, max: 28 }),
        fc.nat(9),
      )
      .map(([month, day, roll]) =>
        entered(`2027-0${month}-${day}`, roll < 3 ? ENOUGH : SHORT, {
          isRedemption: roll === 9,
        }),
      );
    fc.assert(
      fc.property(
        fc.uniqueArray(update, { selector: ({ date }) => date }),
        (updates) => {
          const byDate = [...updates].sort((a, b) =>
            a.date.localeCompare(b.date),
          );
          expect(regrade(updates).status).toBe(oneByOne(byDate));
        },
      ),
    );
  });

  test("reads each update as often for 200 verdicts as for one", () => {
    const readsFor = (count) => {
      let reads = 0;
      const counted = (update) =>
        new Proxy(update, {
          get: (target, key) => {
            reads += 1;
            return target[key];
          },
        });
      const balanceUpdates = Array.from({ length: 100 }, (_, at) =>
        counted(entered(`2027-0${1 + (at % 7)}-15`, SHORT)),
      );
      const verdicts = Array.from({ length: count }, () => aVerdict());
      gradePending({ verdicts, balanceUpdates }, null, LATER);
      return reads;
    };
    expect(readsFor(200)).toBe(readsFor(1));
  });
});

test("an imported verdict with a partial snapshot is still listed", () => {
  expect(
    tellLoggedVerdict(aVerdict({ inputsSnapshot: {} }), "$"),
  ).toMatchObject({
    plan: null,
    prediction:
      "Hold. Predicted Mar 2027 at 44,000 points. Cost of waiting: $11.49.",
  });
});
