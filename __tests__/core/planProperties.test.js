import fc from "fast-check";
import {
  describeCurrency,
  headlineFigures,
  monthWorkings,
  planTrip,
  secondOpinion,
  solvePlan,
  summarisePlan,
  tellCash,
  tellCurrency,
  tellHalves,
  tellHolding,
  tellMonth,
  tellNotes,
  tellVerdict,
  whatMovesTheMonth,
  withBonus,
} from "@core";
import { planInput } from "../support/arbitraries";
import { Exact, rowsThatMiss } from "../support/calculator";

const forAnyPlan = (check, ...more) =>
  fc.assert(
    fc.property(planInput, ...more, (input, ...rest) =>
      check(planTrip(input), input, ...rest),
    ),
  );

const exactPrice = ({ awardPoints, awardInflationPct }, t) =>
  new Exact(awardInflationPct)
    .dividedBy(100)
    .plus(1)
    .pow(new Exact(t).dividedBy(12))
    .times(awardPoints)
    .toSignificantDigits(12);

const wordsOf = (plan) =>
  [
    ...headlineFigures(plan).flatMap((figure) => [figure, figure.cost]),
    tellVerdict(plan),
    tellHolding(plan),
    tellCash(plan),
    ...tellCash(plan).figures,
    ...tellHalves(plan),
    ...tellNotes(plan),
  ].filter(Boolean);

const waitOf = ({ answer }) => answer.monthsToWait ?? Infinity;

test("the halves sum to the total, to the cent, in every month", () =>
  forAnyPlan(({ months }) => {
    const off = months.filter(
      (point) =>
        !new Exact(point.inflationCostUsd)
          .plus(point.devaluationCostUsd)
          .equals(point.waitingCostUsd),
    );
    expect(off).toEqual([]);
  }));

test("in exact decimals, the earliest month is bookable and no earlier one is", () =>
  forAnyPlan(({ answer, inputs }) => {
    if (answer.reach === "needs_rate") return;
    let first = null;
    for (let t = 0; t <= 60 && first === null; t += 1) {
      const held = inputs.balance + (inputs.earningRate ?? 0) * t;
      // Exact powers are slow, so months that are plainly short are passed over.
      const isNear =
        held >
        0.99 *
          inputs.awardPoints *
          (1 + inputs.awardInflationPct / 100) ** (t / 12);
      if (isNear && exactPrice(inputs, t).lessThanOrEqualTo(held)) first = t;
    }
    expect(answer.monthsToWait).toBe(first);
  }));

test("more points or faster earning never delays the month", () =>
  forAnyPlan(
    (plan, input, more) => {
      const faster = solvePlan({
        ...plan.inputs,
        earningRate: (plan.inputs.earningRate ?? 0) + more,
      });
      expect(waitOf(faster)).toBeLessThanOrEqual(waitOf(plan));
      expect(waitOf(withBonus(plan, more).plan)).toBeLessThanOrEqual(
        waitOf(plan),
      );
    },
    fc.integer({ min: 0, max: 50000 }),
  ));

test("the rate that reaches an unreachable trip is the lowest that does", () =>
  forAnyPlan(({ answer, inputs }) => {
    if (answer.reach !== "unreachable") return;
    const reachAt = (earningRate) =>
      solvePlan({ ...inputs, earningRate }).answer.reach;
    expect([
      reachAt(answer.rateToReach - 1),
      reachAt(answer.rateToReach),
    ]).toEqual(["unreachable", "reachable"]);
  }));

test("no figure or sentence is NaN, infinite, missing or a negative zero", () =>
  forAnyPlan((plan, input) => {
    const description = describeCurrency(input);
    const output = [
      plan.answer,
      plan.months,
      plan.workings,
      description.answer,
      description.workings,
      tellCurrency(description),
      wordsOf(plan),
      tellMonth(plan, 60),
      secondOpinion(plan),
      whatMovesTheMonth(plan).map((each) => summarisePlan(each.plan)),
    ];
    const faults = [];
    JSON.stringify(output, (key, value) => {
      const isBadNumber =
        typeof value === "number" &&
        (!Number.isFinite(value) || Object.is(value, -0));
      const isBadText =
        typeof value === "string" &&
        /NaN|Infinity|undefined|null|false|\de[+-]\d|−\$0\.00/.test(value);
      if (isBadNumber || isBadText) faults.push([key, value]);
      return value;
    });
    expect(faults).toEqual([]);
  }));

test("every printed row, redone from its printed numbers, gives its printed result", () =>
  forAnyPlan(
    (plan, input, t) => {
      expect(
        rowsThatMiss([
          ...plan.workings,
          ...monthWorkings(plan, t),
          ...describeCurrency(input).workings,
        ]),
      ).toEqual([]);
    },
    fc.integer({ min: 0, max: 60 }),
  ));

test("every figure on the result leads to a row of its own", () =>
  forAnyPlan((plan) => {
    const ids = plan.workings.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(
      wordsOf(plan).filter(({ rowId }) => rowId && !ids.includes(rowId)),
    ).toEqual([]);
  }));

test("the second opinion gives the result's month, cost and verdict", () =>
  forAnyPlan((plan) => {
    const opinion = secondOpinion(plan).join(" ");
    const { totals, verdict } = summarisePlan(plan);
    const quoted = [
      ...(plan.booking?.t
        ? totals.map(({ value }) => value.replace("−", ""))
        : []),
      ...(plan.answer.recommendation ? [`“${verdict}”`] : []),
      ...(plan.answer.reach === "unreachable"
        ? ["not reachable within 60 months"]
        : []),
      ...(plan.lapse ? ["only if the points are"] : []),
    ];
    expect(quoted.filter((text) => !opinion.includes(text))).toEqual([]);
  }));

test("nothing urges spending what is worth holding, or booking expired points outright", () =>
  forAnyPlan((plan) => {
    if (!plan.answer.worthHolding && !plan.lapse?.hasExpired) return;
    expect(JSON.stringify([wordsOf(plan), secondOpinion(plan)])).not.toMatch(
      /spend|book now|book with|redeem/i,
    );
  }));
