import fc from "fast-check";
import {
  cashFigures,
  cautiousPlan,
  compareRow,
  describeCurrency,
  explainPlan,
  labelVerdict,
  listComing,
  monthTeller,
  monthWorkings,
  planTrip,
  planWhatIf,
  pointsFigures,
  secondOpinion,
  summarisePlan,
  tellCash,
  tellCurrency,
  tellHalves,
  tellHolding,
  tellOverrides,
  tellResult,
  tellTransfers,
  tellWindow,
  tracePlan,
  whatIfsOf,
} from "@core";
import { readSnapshot, takeSnapshot } from "@core/plan/snapshot";
import { planInput } from "../support/arbitraries";
import { Exact, rowsThatMiss } from "../support/calculator";

const forAnyPlan = (check, ...more) =>
  fc.assert(
    fc.property(planInput, ...more, (input, ...rest) =>
      check(planTrip(input), input, ...rest),
    ),
  );

const anyMonth = fc.integer({ min: 0, max: 60 });

const wordsOf = (plan) => {
  const { lead, notes } = tellResult(plan);
  return [
    ...pointsFigures(plan),
    ...(cashFigures(plan) ?? []),
    labelVerdict(plan),
    tellHolding(plan),
    tellCash(plan),
    ...tellCash(plan).figures,
    ...tellHalves(plan),
    ...lead,
    ...notes,
    tellTransfers(plan),
    ...(tellTransfers(plan)?.sends ?? []),
  ].filter(Boolean);
};

const opinionOf = (plan) =>
  secondOpinion(plan)
    .map(({ text }) => text)
    .join(" ");

test("the halves sum to the total, to the cent, in any month", () =>
  forAnyPlan((plan, input, t) => {
    const [inflation, devaluation, total] = [
      "inflation",
      "devaluation",
      "total",
    ].map(
      (key) =>
        new Exact(
          monthTeller(plan)(t)[key].replace(/[$,]/g, "").replace("−", "-"),
        ),
    );
    expect(inflation.plus(devaluation).toFixed(2)).toBe(total.toFixed(2));
  }, anyMonth));

test("no figure or sentence is NaN, infinite, missing or a negative zero", () =>
  forAnyPlan((plan, input, t) => {
    const description = describeCurrency(input);
    const output = [
      plan.answer,
      plan.months,
      plan.workings,
      description.answer,
      description.workings,
      tellCurrency(description),
      wordsOf(plan),
      tellOverrides(plan),
      listComing(plan),
      monthTeller(plan)(t),
      tracePlan(cautiousPlan(plan)),
      secondOpinion(plan),
      summarisePlan(plan),
      tellWindow(plan),
      whatIfsOf(plan).map((whatIf) => compareRow(planWhatIf(plan, whatIf))),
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
  }, anyMonth));

test("every printed row, redone from its printed numbers, gives its printed result", () =>
  forAnyPlan((plan, input, t) => {
    expect(
      rowsThatMiss([
        ...plan.workings,
        ...monthWorkings(plan, t),
        ...describeCurrency(input).workings,
      ]),
    ).toEqual([]);
  }, anyMonth));

test("every figure on the result leads to a row of its own", () =>
  forAnyPlan((plan) => {
    const ids = plan.workings.map(({ id }) => id);
    expect(ids.filter((id, at) => ids.indexOf(id) < at)).toEqual([]);
    expect(
      wordsOf(plan).filter(({ rowId }) => rowId && !ids.includes(rowId)),
    ).toEqual([]);
  }));

test("one or two sentences stand beside the verdict", () =>
  forAnyPlan((plan) => {
    expect([1, 2]).toContain(tellResult(plan).lead.length);
  }));

test("a saved snapshot gives the same answer and sums again", () =>
  forAnyPlan((plan) => {
    const again = readSnapshot(takeSnapshot(plan)).replan();
    const sums = ({ workings }) =>
      workings
        .filter(({ section }) => section !== "Earning rate")
        .map(({ arithmetic, result }) => [arithmetic, result]);
    expect([again.answer, sums(again)]).toEqual([plan.answer, sums(plan)]);
  }));

test("the second opinion gives the result's month and cost, and points at no other screen's parts", () =>
  forAnyPlan((plan) => {
    const opinion = opinionOf(plan);
    const quoted = [
      ...(plan.booking?.t
        ? summarisePlan(plan).totals.map(({ value }) => value.replace("−", ""))
        : []),
      ...(plan.booking ? ["Award inflation", "Devaluation"] : []),
      ...(plan.reach === "unreachable" ? ["out of reach"] : []),
      ...(plan.answer.lapsesFirst && plan.booking
        ? ["only if the points are"]
        : []),
      ...(plan.recommendation === "pay_cash"
        ? ["Cash is the cheaper way to pay"]
        : []),
    ];
    expect(quoted.filter((text) => !opinion.includes(text))).toEqual([]);
    expect(opinion).not.toMatch(/What moves the month|That half|above|“/);
  }));

test("nothing urges spending what is worth holding", () =>
  forAnyPlan((plan) => {
    if (!plan.worthHolding) return;
    expect(JSON.stringify([wordsOf(plan), opinionOf(plan)])).not.toMatch(
      /or spend|Spend |book now|Book (with|by|from)|redeem/,
    );
  }));

test("the trip's own expired points are never a plain book or hold", () =>
  forAnyPlan((plan) => {
    const { balance, expiryDate } = plan.account;
    if (!(balance > 0 && expiryDate < plan.today) || plan.account.batches)
      return;
    expect(labelVerdict(plan).label).not.toMatch(/^(Hold|Book with points)$/);
    expect(
      tellResult(plan)
        .lead.map(({ text }) => text)
        .join(),
    ).toMatch(/expired/);
  }));

test("the first rows of workings are the same when no more are made", () =>
  forAnyPlan((plan, input, most) => {
    expect(explainPlan(plan, most)).toEqual(plan.workings.slice(0, most));
  }, anyMonth));
