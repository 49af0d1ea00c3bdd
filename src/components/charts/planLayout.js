import { scaleLinear } from "d3-scale";
import { formatDay, formatMonth, HORIZON_MONTHS } from "@core";
import { chartType, clamp, pointLabels, pointsAxis, timeLabels } from "./axes";
import { nameLines, stackFlags } from "./placeLabels";

const TICK_STEPS = [1, 2, 3, 4, 6, 12, 18, 24, 30, 36, 60];
const RIGHT_MARGIN = 8;

/** The last month of a range that frames the crossing, and whatever else is near it. */
export const framedRange = ({
  answer,
  booking,
  lapse,
  lastBookable,
  target,
}) => {
  if (answer.reach === "unreachable") return HORIZON_MONTHS;
  const crossings = Math.max(
    booking ? booking.t * 1.5 : 12,
    (lapse?.booking?.t ?? 0) + 4,
    12,
  );
  const nearby = [lastBookable?.t, target?.point?.t]
    .filter((t) => t < crossings * 2.5)
    .map((t) => t + 3);
  return Math.min(
    HORIZON_MONTHS,
    Math.ceil(Math.max(crossings, ...nearby) / 6) * 6,
  );
};

// The drop is drawn between the last month before the expiry date and the first one after it.
const dropAt = (lapse) => Math.max(0, lapse.goneFrom - 0.5);

const seriesOf = ({ months, lapse, inputs }, lastMonth) => {
  const within = (points) => points.filter(({ t }) => t <= lastMonth);
  const heldOf = (points) =>
    within(points).flatMap(({ t, held }) => (held === null ? [] : [[t, held]]));
  const series = [
    {
      kind: "held",
      name: inputs.earningRate === null ? "Points held today" : "Points held",
      points: heldOf(months),
    },
    {
      kind: "cost",
      name: "Trip cost",
      points: within(months).map(({ t, price }) => [t, price]),
    },
  ];
  if (!lapse) return series;
  const t = dropAt(lapse);
  const earned = (inputs.earningRate ?? 0) * t;
  const drop = [
    [t, inputs.balance + earned],
    [t, earned],
  ];
  const name = lapse.hasExpired ? "If they are gone" : "If they lapse";
  return [
    ...series,
    {
      kind: "lapsed",
      name,
      points: [...drop, ...heldOf(lapse.months.slice(lapse.goneFrom))],
    },
  ];
};

const eventsOf = ({ booking, lapse, lastBookable, target, inputs }) => {
  const when = ({ t, month }) => (t ? formatMonth(month) : "now");
  const crossing = !lapse
    ? "Bookable"
    : lapse.hasExpired
      ? "If restored:"
      : "Kept alive:";
  return [
    booking && {
      kind: "crossing",
      t: booking.t,
      value: booking.held,
      text: `${crossing} ${when(booking)}`,
    },
    lapse?.booking && {
      kind: "lapsed",
      t: lapse.booking.t,
      value: lapse.booking.held,
      text: `Lapsed: ${when(lapse.booking)}`,
    },
    lapse && {
      kind: "lapsed",
      t: dropAt(lapse),
      text: `${lapse.hasExpired ? "Expired" : "Expiry"} ${formatDay(inputs.expiryDate)}`,
    },
    lastBookable && {
      kind: "note",
      t: lastBookable.t,
      text: `Last: ${formatMonth(lastBookable.month)}`,
    },
    target?.point && {
      kind: "note",
      t: target.t,
      text: `Target: ${formatMonth(target.point.month)}`,
    },
  ].filter(Boolean);
};

const bookableStretch = ({ booking, lastBookable, inputs }, x, lastMonth) => {
  if (!booking) return null;
  // Without a rate, only today is known to be bookable.
  const last = inputs.earningRate === null ? 0 : (lastBookable?.t ?? lastMonth);
  const width = Math.max(6, x(Math.min(last, lastMonth)) - x(booking.t));
  return { x: x(booking.t), width };
};

/** Where everything on the two-line chart goes, in points from its top left corner. */
export const layOutPlan = (
  plan,
  { width, plotHeight, lastMonth, fontScale },
) => {
  const type = chartType(fontScale);
  const series = seriesOf(plan, lastMonth);
  const axis = pointsAxis(
    series.flatMap(({ points }) => points.map(([, value]) => value)),
    type,
  );
  const x = scaleLinear([0, lastMonth], [axis.left, width - RIGHT_MARGIN]);

  const events = eventsOf(plan)
    .filter(({ t }) => t <= lastMonth)
    .map((event) => ({ ...event, at: x(event.t) }));
  const { flags, height: top } = stackFlags(events, { type, width });
  const plot = {
    left: axis.left,
    right: width - RIGHT_MARGIN,
    top,
    bottom: top + plotHeight + 4 * (type.size - 12),
  };
  const y = axis.scale.range([plot.bottom, top + type.height]);

  const lines = series.map((line) => ({
    ...line,
    points: line.points.map(([t, value]) => [x(t), y(value)]),
  }));
  const monthTicks = TICK_STEPS.map((step) =>
    plan.months
      .filter(({ t }) => t <= lastMonth && t % step === 0)
      .map(({ t, month }) => ({ text: formatMonth(month), at: x(t) })),
  );

  const { names, bottom } = nameLines(lines, {
    plot,
    type,
    rules: flags.map(({ at }) => at),
    keyTop: plot.bottom + type.underPlot + type.height,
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
    stretch: bookableStretch(plan, x, lastMonth),
    pointLabels: pointLabels(axis, type),
    timeLabels: timeLabels(monthTicks, {
      y: plot.bottom + type.underPlot,
      type,
      width,
    }),
    monthAt: (position) => clamp(Math.round(x.invert(position)), 0, lastMonth),
  };
};
