import { daysBetween, shiftMonths } from "../dates/calendar";
import { closingJump, jumpsOf } from "./jumps";
import { isHeldKnown } from "./projection";

/** A jump's place on the time axis: just after its last day, between two months, or else on its month. */
const placeOf = ({ t, lastDay }, today) => {
  if (!t || !lastDay) return t;
  const [from, to] = [t - 1, t].map((month) => shiftMonths(today, month));
  return (
    t -
    1 +
    Math.max(0, daysBetween(from, lastDay) + 0.5) / daysBetween(from, to)
  );
};

const PAYMENTS = ["spend", "book", "send"];

// Points that come in a month help to pay for what goes out in it, so they are drawn no later.
const placedJumps = (outcome) => {
  const jumps = jumpsOf(outcome);
  const paymentIn = new Map(
    jumps
      .filter(({ kind }) => PAYMENTS.includes(kind))
      .map((jump) => [jump.t, jump]),
  );
  return jumps.map((jump) => ({
    ...jump,
    at: placeOf(
      (jump.points > 0 && paymentIn.get(jump.t)) || jump,
      outcome.today,
    ),
  }));
};

/** A line through each month's value, as `[time, points]`, upright at each jump. `marks` are the jumps' ends. */
const traceLine = (months, key, jumps) => {
  const points = [];
  const marks = [];
  for (const { t, [key]: value } of months) {
    const now = jumps
      .filter((jump) => jump.t === t)
      .sort((a, b) => a.at - b.at);
    const total = now.reduce((sum, { size }) => sum + size, 0);
    const start = t ? months[t - 1][key] : value - total;
    const slope = value - total - start;
    let jumped = 0;
    for (const { at, size, kind } of now) {
      const before = start + slope * (at - t + 1) + jumped;
      jumped += size;
      points.push([at, Math.max(0, before)], [at, Math.max(0, before + size)]);
      marks.push({ kind, point: points[points.length - 1] });
    }
    points.push([t, value]);
  }
  return { points, marks };
};

const heldLine = ({ months }, jumps) =>
  traceLine(
    months,
    "held",
    jumps.filter(({ line }) => line !== "cost"),
  );

/** From where it first leaves the line that is kept alive. */
const lapsedLine = (plan, jumps) => {
  const parting = plan.lapsed.months.find(
    ({ t, held }) => held !== plan.months[t].held,
  );
  if (!parting) return null;
  const from =
    jumps.find(({ t, kind }) => t === parting.t && kind === "lapse")?.at ??
    parting.t - 1;
  const { points, marks } = heldLine(plan.lapsed, jumps);
  return {
    points: points.filter(([at]) => at >= from),
    marks: marks.filter(({ kind }) => kind === "lapse"),
  };
};

/** Where a run of bookable months ends: at the jump that closes it, or else on its last month. */
const endOfRun = (last, jumps) => closingJump(jumps, last)?.at ?? last.t;

const shadingOf = ({ months, lapsed }, aliveJumps, lapsedJumps) => {
  const stateAt = (t) => {
    if (!months[t]?.isBookable) return null;
    return !lapsed || lapsed.months[t].isBookable ? "sure" : "ifAlive";
  };
  const spans = [];
  for (const { t } of months) {
    const state = stateAt(t);
    if (!state) continue;
    const last = spans[spans.length - 1];
    if (stateAt(t - 1) === state) last.to = t;
    else {
      if (stateAt(t - 1) === "ifAlive") last.to = t;
      spans.push({ state, from: stateAt(t - 1) ? last.to : t, to: t });
    }
    if (stateAt(t + 1) !== state)
      spans[spans.length - 1].to =
        state === "sure" && lapsed
          ? endOfRun(lapsed.months[t], lapsedJumps)
          : endOfRun(months[t], aliveJumps);
  }
  return spans;
};

/**
 * All that the chart draws, in months and points.
 *
 * `lines` has `held`, `cost` and, where they apply, `own` and `lapsed`, each `{ points, marks }`.
 * `shading` is `{ from, to, state }` for each bookable span: "sure", or "ifAlive" when a lapse would close it.
 */
export const tracePlan = (plan) => {
  const { months, lapsed, sources, rate } = plan;
  const jumps = placedJumps(plan);
  const lapsedJumps = lapsed && placedJumps(lapsed);
  const known = months.filter(({ t }) => isHeldKnown(plan, t));
  const on = (name) => jumps.filter(({ line }) => line === name);
  return {
    lines: {
      held: heldLine({ months: known }, jumps),
      cost: traceLine(months, "price", on("cost")),
      own: sources.length
        ? { ...traceLine(known, "own", on("own")), marks: [] }
        : null,
      lapsed: lapsed && rate !== null ? lapsedLine(plan, lapsedJumps) : null,
    },
    shading: shadingOf(plan, jumps, lapsedJumps),
  };
};
