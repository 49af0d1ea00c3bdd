import { formatDay } from "../../dates/format";
import { HORIZON_MONTHS } from "../../limits";
import { countOf, formatPoints } from "../../numbers/format";
import { earliestText, monthName, worthText } from "../../wording/phrases";
import { rateForAYear } from "../horizons";
import { closingOf, risesToBeat } from "../jumps";
import {
  gapRow,
  heldAndPriceRows,
  neededRateRow,
  priceRow,
  worthRow,
} from "./monthRows";
import { withPrefix } from "./sections";

const MONTH_NOTES = {
  reachable: ({ booking: { t } }) =>
    t ? `${countOf(t, "month")} from today.` : "You hold enough points now.",
  unreachable: () => "Every month falls short.",
  waits_on_trip: ({ schedule }) =>
    `${schedule.blockedBy} is booked first, and has no month.`,
};

export const rateToReachRow = (outcome) =>
  neededRateRow(outcome, outcome.toReach, {
    id: "rateToReach",
    label: "Lowest rate that reaches it",
    note: `Of all ${HORIZON_MONTHS} months, ${monthName(outcome, outcome.toReach.t)} needs the lowest rate.`,
  });

const yearRateRows = (outcome) => {
  const needed = rateForAYear(outcome);
  return (
    needed && [
      withPrefix("year", [priceRow(outcome, needed.t)]),
      neededRateRow(outcome, needed, {
        id: "rateForAYear",
        label: "Rate that books it within a year",
      }),
    ]
  );
};

/** Whether the lines meet, and when. */
export const reachRows = (outcome) => {
  const { booking, reach, toReach, firstMonth, sources, schedule } = outcome;
  const rowsIn = (prefix, t, note) =>
    withPrefix(prefix, heldAndPriceRows(outcome, t, note));
  return [
    sources.length
      ? rowsIn("today", 0)
      : withPrefix("today", [gapRow(outcome, 0)]),
    schedule.booked.map(({ name, t, price }, at) => ({
      id: `earlier${at}`,
      label: `${name} is booked first`,
      formula: "in its own earliest month, by its own plan",
      result: monthName(outcome, t),
      note: `It takes ${countOf(price, "point")}.`,
    })),
    booking?.t > Math.max(1, firstMonth) &&
      rowsIn("short", booking.t - 1, "The last month that falls short."),
    booking?.t > 0 &&
      rowsIn("first", booking.t, "The first month that does not fall short."),
    toReach && rowsIn("short", HORIZON_MONTHS),
    {
      id: "earliestMonth",
      label: "Earliest month",
      formula: "the first month in which the points held cover the award price",
      result: earliestText(outcome),
      note: MONTH_NOTES[reach]?.(outcome),
    },
    toReach && [
      toReach.t < HORIZON_MONTHS &&
        withPrefix("easiest", [priceRow(outcome, toReach.t)]),
      rateToReachRow(outcome),
    ],
    yearRateRows(outcome),
  ];
};

export const closingRows = (outcome) => {
  const closing = closingOf(outcome);
  if (!closing) return [];
  return [
    withPrefix("parted", heldAndPriceRows(outcome, closing.t + 1)),
    {
      id: "lastBookable",
      label: "Last bookable month",
      formula: "the month before the award price passes the points held again",
      result: monthName(outcome, closing.t),
      note:
        closing.jump && `The last day is ${formatDay(closing.jump.lastDay)}.`,
    },
  ];
};

const savingRows = (plan, rise) => {
  const { cppCents } = plan.trip;
  return [
    withPrefix("before", [priceRow(plan, rise.t - 1)]),
    {
      id: "Points",
      label: `Saved by booking by ${formatDay(rise.lastDay)}`,
      formula: "the new price − the price just before it",
      arithmetic: `${formatPoints(rise.awardPoints)} − ${formatPoints(rise.awardPoints - rise.size)}`,
      result: formatPoints(rise.size),
      unit: "points",
    },
    worthRow(rise.size, cppCents, worthText(plan, rise.size, cppCents), {
      id: "Worth",
      label: "Their value today",
    }),
  ];
};

export const riseRows = (plan) =>
  risesToBeat(plan).map((rise) =>
    withPrefix(`rise${rise.date}`, savingRows(plan, rise)),
  );
