import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import { countOf, formatPoints } from "../numbers/format";
import { roundUp } from "../numbers/rounding";
import { gapRow, isBookable, priceRow, heldAndPriceRows } from "./projection";

const section = "Earliest month";

export const NOT_REACHABLE = `Not reachable within ${HORIZON_MONTHS} months`;

export const rateToCover = ({ balance }, { price, t }) =>
  roundUp((price - balance) / t);

export const rateToCoverRow = (inputs, point, row) => ({
  formula: "(award price then − balance) ÷ months, rounded up",
  arithmetic: `(${formatPoints(point.price)} − ${formatPoints(inputs.balance)}) ÷ ${point.t}`,
  result: formatPoints(rateToCover(inputs, point)),
  unit: "points a month",
  ...row,
});

const monthRow = (result, note) => ({
  id: "earliestMonth",
  section,
  label: "Earliest month",
  formula: "the first month in which the points held cover the award price",
  result,
  note,
});

const explainUnreachable = (inputs, months) => {
  const easiest = months
    .slice(1)
    .reduce((best, point) =>
      rateToCover(inputs, point) < rateToCover(inputs, best) ? point : best,
    );
  return {
    reach: "unreachable",
    easiest,
    rateToReach: rateToCover(inputs, easiest),
    rows: [
      ...heldAndPriceRows(inputs, months[HORIZON_MONTHS], {
        id: "short",
        section,
      }),
      monthRow(NOT_REACHABLE, "Every month falls short."),
      ...(easiest.t < HORIZON_MONTHS
        ? [priceRow(inputs, easiest, { id: "easiest", section })]
        : []),
      rateToCoverRow(inputs, easiest, {
        id: "rateToReach",
        section,
        label: "Lowest rate that reaches it",
        note: `Of all ${HORIZON_MONTHS} months, ${formatMonth(easiest.month)} needs the lowest rate.`,
      }),
    ],
  };
};

const explainParting = (inputs, lastBookable, firstShort) => [
  ...heldAndPriceRows(inputs, firstShort, {
    id: "parted",
    section: "Last bookable month",
  }),
  {
    id: "lastBookable",
    section: "Last bookable month",
    label: "Last bookable month",
    formula: "the month before the award price passes the points held again",
    result: formatMonth(lastBookable.month),
  },
];

const explainReachable = (inputs, months, booking) => {
  const { t } = booking;
  const firstShort = months.find((point) => point.t > t && point.gap < 0);
  const lastBookable = firstShort && months[firstShort.t - 1];
  return {
    reach: "reachable",
    booking,
    lastBookable,
    rows: [
      ...(t > 1
        ? heldAndPriceRows(inputs, months[t - 1], {
            id: "short",
            section,
            note: "The last month that falls short.",
          })
        : []),
      ...(t > 0
        ? heldAndPriceRows(inputs, booking, {
            id: "first",
            section,
            note: "The first month that does not fall short.",
          })
        : []),
      monthRow(
        formatMonth(booking.month),
        t
          ? `${countOf(t, "month")} from today.`
          : "You hold enough points now.",
      ),
      ...(lastBookable ? explainParting(inputs, lastBookable, firstShort) : []),
    ],
  };
};

const explainReach = (inputs, months) => {
  const booking = months.find(isBookable);
  if (booking) return explainReachable(inputs, months, booking);
  if (inputs.earningRate !== null) return explainUnreachable(inputs, months);
  return { reach: "needs_rate", rows: [monthRow("Needs an earning rate")] };
};

/** Whether the lines meet, and when. `booking` and `lastBookable` are entries of `months`. */
export const findReach = (inputs, months) => {
  const { rows, ...found } = explainReach(inputs, months);
  return {
    ...found,
    rows: [gapRow(months[0], { id: "today", section }), ...rows],
  };
};
