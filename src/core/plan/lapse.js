import { expiryDateRows, lastSafeDateBefore } from "../currency/expiry";
import { monthsApart, shiftMonths } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { costRows, isBookable, heldAndPriceRows } from "./projection";
import { NOT_REACHABLE } from "./reach";

const section = "If the points lapse";

/** The first month t that falls after the expiry date, or Infinity when there is no such date. */
export const firstMonthAfterExpiry = ({ today, expiryDate }) => {
  if (!expiryDate) return Infinity;
  const t = monthsApart(today, expiryDate);
  return Math.max(0, shiftMonths(today, t) > expiryDate ? t : t + 1);
};

/** The second answer, for points that expire first: the balance is gone and later earnings stay. */
export const findLapse = (inputs, months, { goneFrom, dollarSign }) => {
  const { balance, earningRate, expiryDate } = inputs;
  const lapsedMonths = months.map((point) =>
    point.t < goneFrom || point.held === null
      ? point
      : { ...point, held: point.held - balance, gap: point.gap - balance },
  );
  const booking = lapsedMonths.find(isBookable) ?? null;
  const noMonth =
    earningRate === null ? "Needs an earning rate" : NOT_REACHABLE;
  const monthText = booking ? formatMonth(booking.month) : noMonth;

  const emptied = { ...inputs, balance: 0 };
  const place = { id: "lapsed", section, dollarSign };
  const rows = [
    ...expiryDateRows(expiryDate, "From the currency's expiry rule", section),
    ...(booking ? heldAndPriceRows(emptied, booking, place) : []),
    {
      id: "lapsedMonth",
      section,
      label: "Earliest month if they lapse",
      formula:
        "the first month that your earnings alone cover, once today's balance is gone",
      result: monthText,
    },
    ...(booking ? costRows(inputs, booking, place) : []),
  ];
  return {
    goneFrom,
    months: lapsedMonths,
    booking,
    monthText,
    hasExpired: expiryDate < inputs.today,
    lastSafeDate: lastSafeDateBefore(expiryDate),
    rows,
  };
};
