import { scaleLinear } from "d3-scale";
import {
  HORIZON_MONTHS,
  lapseEffect,
  monthName,
  tellEarlierTrips,
  tracePlan,
} from "@core";
import {
  chartType,
  clamp,
  labelBox,
  pointLabels,
  pointsAxis,
  timeLabels,
} from "./axes";
import { nameLines, spreadFlags } from "./placeLabels";

const TICK_STEPS = [1, 2, 3, 4, 6, 12, 18, 24, 30, 36, 60];
const RIGHT_MARGIN = 8;
const NARROWEST_SHADING = 4;

/** The last month of a range that frames the crossing, and whatever else is near it. */
export const framedRange = ({
  reach,
  booking,
  lapsed,
  lastBookable,
  target,
  windows,
}) => {
  if (reach === "unreachable") return HORIZON_MONTHS;
  const crossings = Math.max(
    booking ? booking.t * 1.5 : 12,
    (lapsed?.booking?.t ?? 0) + 4,
    12,
  );
  const nearby = [
    lastBookable,
    lapsed?.lastBookable,
    windows[1]?.from,
    target?.t,
  ]
    .filter((t) => t !== null && t < crossings * 2.5)
    .map((t) => t + 3);
  return Math.min(
    HORIZON_MONTHS,
    Math.ceil(Math.max(crossings, ...nearby) / 6) * 6,
  );
};

const heldName = ({ rate, sources, assumesNoEarning }) => {
  if (assumesNoEarning) return "Held, earning none";
  if (rate === null) return "Points held today";
  return sources.length ? "With transfers" : "Points held";
};

const seriesOf = (plan, traced, lastMonth) => {
  const names = {
    held: heldName(plan),
    cost: "Trip cost",
    lapsed: lapseEffect(plan).hasExpired ? "If they are gone" : "If they lapse",
    own: "Own points",
  };
  const isShown = ([t]) => t <= lastMonth;
  return Object.entries(names)
    .filter(([kind]) => traced[kind]?.points.some(isShown))
    .map(([kind, name]) => ({
      kind,
      name,
      points: traced[kind].points.filter(isShown),
      marks: traced[kind].marks.map(({ point }) => point).filter(isShown),
    }));
};

const crossingsOf = (plan) => {
  const { booking, lapsed, answer } = plan;
  const flag = (kind, words, { t, held }) => ({
    kind,
    t,
    held,
    text: `${words} ${t ? monthName(plan, t) : "now"}`,
  });
  if (!answer.lapsesFirst)
    return booking ? [flag("crossing", "Bookable", booking)] : [];
  return [
    booking &&
      flag(
        "crossing",
        lapseEffect(plan).hasExpired ? "Restored:" : "Kept alive:",
        booking,
      ),
    lapsed.booking && flag("lapsed", "Lapsed:", lapsed.booking),
  ].filter(Boolean);
};

const keyOf = (plan, shading, lastMonth) =>
  [
    {
      kind: "ifAlive",
      name:
        shading.some(({ state }) => state === "ifAlive") &&
        `Only if ${lapseEffect(plan).hasExpired ? "restored" : "kept alive"}`,
    },
    { kind: "earlierTrip", name: tellEarlierTrips(plan, lastMonth) },
  ].filter(({ name }) => name);

/** Where everything on the two-line chart goes, in points from its top left corner. */
export const layOutPlan = (
  plan,
  { width, plotHeight, lastMonth, fontScale },
) => {
  const type = chartType(fontScale);
  const trace = tracePlan(plan);
  const series = seriesOf(plan, trace.lines, lastMonth);
  const axis = pointsAxis(
    series.flatMap(({ points }) => points.map(([, value]) => value)),
    type,
  );
  const x = scaleLinear([0, lastMonth], [axis.left, width - RIGHT_MARGIN]);

  const { flags, height: top } = spreadFlags(
    crossingsOf(plan)
      .filter(({ t }) => t <= lastMonth)
      .map((flag) => ({ ...flag, at: x(flag.t) })),
    { type, width },
  );
  const plot = {
    left: axis.left,
    right: width - RIGHT_MARGIN,
    top,
    bottom: top + plotHeight + 4 * (type.size - 12),
  };
  const y = axis.scale.range([plot.bottom, top + type.height / 2]);
  const place = (points) => points.map(([t, value]) => [x(t), y(value)]);
  const lines = series.map((line) => ({
    ...line,
    points: place(line.points),
    marks: place(line.marks),
  }));

  const monthTicks = TICK_STEPS.map((step) =>
    plan.months
      .filter(({ t }) => t <= lastMonth && t % step === 0)
      .map(({ t }) => ({ text: monthName(plan, t), at: x(t) })),
  );
  const underAxis = plot.bottom + type.underPlot + type.height;
  const targetAt =
    plan.target?.t >= 0 && plan.target.t <= lastMonth ? x(plan.target.t) : null;
  const target = targetAt && {
    ...labelBox(`Target: ${monthName(plan, plan.target.t)}`, {
      x: targetAt,
      y: underAxis,
      type,
      most: width,
    }),
    at: targetAt,
  };
  const shading = trace.shading.filter(({ from }) => from <= lastMonth);
  const { names, bottom } = nameLines(lines, {
    keyed: keyOf(plan, shading, lastMonth),
    plot,
    type,
    rules: target ? [target.at] : [],
    keyTop: underAxis + (target ? type.height : 0),
  });

  return {
    width,
    height: bottom,
    type,
    plot,
    x,
    y,
    lines,
    flags,
    names,
    target,
    isCut: axis.isCut,
    shading: shading.map(({ from, to, state }) => ({
      state,
      x: x(from),
      width: Math.max(NARROWEST_SHADING, x(Math.min(to, lastMonth)) - x(from)),
    })),
    pointLabels: pointLabels(axis, type),
    timeLabels: timeLabels(monthTicks, {
      y: plot.bottom + type.underPlot,
      type,
      width,
    }),
    monthAt: (position) => clamp(Math.round(x.invert(position)), 0, lastMonth),
  };
};
