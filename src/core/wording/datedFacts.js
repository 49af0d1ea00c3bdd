import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatPercent } from "../numbers/format";
import { spendsLeftShort } from "../plan/afterBooking";
import { jumpsOf } from "../plan/jumps";
import { monthName, pointsOf, worthText } from "./phrases";

/** The next batch that the plan loses, unless it is what closes the window. */
const batchFact = (plan, jumps) => {
  const { booking, lastBookable } = plan;
  const batch = jumps.find(({ kind, t }) => kind === "expire" && t > 0);
  if (!batch || (lastBookable !== null && batch.t === lastBookable + 1))
    return null;
  const { account, points, date, t, line } = batch;
  const lost = `${pointsOf(plan, account, -points)} (${worthText(plan, -points, account.cppCents)})`;
  const day = formatDay(date);
  const canUseIt = line === "own" && plan.months[t - 1].isBookable;
  return {
    id: "batch",
    month: t,
    isWarning: true,
    isPressing: canUseIt,
    text: canUseIt
      ? `A batch of ${lost} expires after ${day}, and a booking by then takes those first.`
      : `A batch of ${lost} expires after ${day}${booking?.t >= t ? ", before you can book" : ""}.`,
    short: canUseIt ? `A batch expires after ${day}.` : undefined,
    deadline: date,
  };
};

/** A transfer bonus that the booking counts on, or that ends too soon for it. */
const bonusFacts = ({ booking, lastBookable }, jumps) =>
  jumps
    .filter(
      ({ kind, size, t }) =>
        kind === "bonusEnd" &&
        size &&
        !(lastBookable !== null && t === lastBookable + 1),
    )
    .flatMap(({ account, link, t, size, lastDay }) => {
      const bonus = `${formatPercent(link.bonusPct)} bonus from ${account.name}`;
      const day = formatDay(lastDay);
      const fact = { id: `bonus-${account.id}`, month: t, deadline: lastDay };
      if (!(booking?.t < t))
        return {
          ...fact,
          text: `The ${bonus} ends on ${day}, too soon to count: this plan sends points only when you book. It is worth up to ${countOf(-size, "point")} to someone who sends early, which cannot be undone.`,
        };
      return booking.transfers.some((transfer) => transfer.account === account)
        ? {
            ...fact,
            isPressing: true,
            text: `The transfer counts on the ${bonus}, which ends on ${day}.`,
            short: `Its transfer bonus ends on ${day}.`,
          }
        : [];
    });

const shortSpendFacts = (plan, jumps) =>
  jumps
    .filter(({ short }) => short)
    .map(({ t, month, label, account, short }, at) => ({
      id: `shortSpend${at}`,
      month: t,
      isWarning: true,
      text: `${label ?? "Your planned spend"} in ${month ? formatMonth(month) : monthName(plan, t)} is ${pointsOf(plan, account, short)} short, so the balance stops at 0.`,
    }));

const crowdedSpendFact = (plan) => {
  const [spend] = plan.cash.cashIsCheaper ? [] : spendsLeftShort(plan);
  if (!spend) return null;
  const when = plan.booking.t ? `in ${monthName(plan, plan.booking.t)}` : "now";
  return {
    id: "crowdedSpend",
    month: spend.t,
    isWarning: true,
    isPressing: true,
    text: `Booking ${when} leaves ${spend.label ?? "your planned spend"} in ${formatMonth(spend.month)} ${pointsOf(plan, spend.account, spend.short)} short.`,
  };
};

/** Facts about batches, transfer bonuses and planned spends. One that bears on the booking itself `isPressing`. */
export const datedFacts = (plan) => {
  const jumps = jumpsOf(plan);
  return [
    crowdedSpendFact(plan),
    batchFact(plan, jumps),
    ...bonusFacts(plan, jumps),
    ...shortSpendFacts(plan, jumps),
  ].filter(Boolean);
};
