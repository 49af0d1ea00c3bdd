import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatPercent, formatPoints } from "../numbers/format";
import { spendsLeftShort } from "../plan/afterBooking";
import { closingOf, jumpsOf, largestAndFirst } from "../plan/jumps";
import { atStake, monthName, pointsOf, worthText } from "./phrases";

const batchFact = (plan, batch, isFirst) => {
  const { booking } = plan;
  const { date, t, line } = batch;
  const lost = atStake(plan, batch);
  const day = formatDay(date);
  const canUseIt = line === "own" && plan.months[t - 1].isBookable;
  return {
    id: isFirst ? "batch" : "largestBatch",
    month: t,
    isWarning: true,
    isPressing: canUseIt,
    text: canUseIt
      ? `A batch of ${lost} expires after ${day}, and a booking by then ${isFirst ? "takes those first" : "can use them"}.`
      : `A batch of ${lost} expires after ${day}${booking?.t >= t ? ", before you can book. The cost of waiting leaves that out" : ""}.`,
    short: canUseIt ? `A batch expires after ${day}.` : undefined,
    deadline: date,
  };
};

const batchFacts = (plan, jumps, closer) => {
  const batches = jumps.filter(({ kind, t }) => kind === "expire" && t > 0);
  return largestAndFirst(batches)
    .filter((batch) => batch !== closer)
    .map((batch) => batchFact(plan, batch, batch === batches[0]));
};

/** The lowest price that is announced, which bears on the booking when it comes after it. */
const priceCutFact = (plan, jumps) => {
  const { booking, months, rate, trip } = plan;
  const [cut] = jumps
    .filter(({ kind, size }) => kind === "price" && size < 0)
    .sort((a, b) => a.awardPoints - b.awardPoints);
  if (!cut) return null;
  const saving = booking?.t < cut.t ? booking.price - cut.awardPoints : 0;
  const falls = `The price falls to ${formatPoints(cut.awardPoints)} on ${formatDay(cut.date)}`;
  const fact = { id: "priceCut", month: cut.t, text: `${falls}.` };
  if (saving <= 0) return fact;
  return {
    ...fact,
    isPressing: rate === null || months[cut.t].isBookable,
    text: `${falls}, which is ${countOf(saving, "point")} (${worthText(plan, saving, trip.cppCents)}) less than ${booking.t ? `in ${monthName(plan, booking.t)}` : "today"}.`,
    short: `The price falls on ${formatDay(cut.date)}.`,
  };
};

/** A transfer bonus that the booking counts on, or that ends too soon for it. */
const bonusFacts = ({ booking }, jumps, closer) =>
  jumps
    .filter((jump) => jump.kind === "bonusEnd" && jump.size && jump !== closer)
    .flatMap(({ account, link, t, size, lastDay }) => {
      const bonus = `${formatPercent(link.bonusPct)} bonus from ${account.name}`;
      const day = formatDay(lastDay);
      const fact = { id: `bonus-${account.id}`, month: t, deadline: lastDay };
      if (!(booking?.t < t))
        return {
          ...fact,
          text: `The ${bonus} ends on ${day}, too soon to count: this plan sends points only when you book. It is worth up to ${countOf(-size, "point")} to someone who sends early, which cannot be undone.`,
        };
      return booking.transfers.some(
        (transfer) => transfer.account.id === account.id,
      )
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

/** Facts about batches, price cuts, transfer bonuses and planned spends. One that bears on the booking itself `isPressing`. */
export const datedFacts = (plan) => {
  const jumps = jumpsOf(plan);
  // What closes the window is told with the window.
  const closer = closingOf(plan)?.jump;
  return [
    crowdedSpendFact(plan),
    ...batchFacts(plan, jumps, closer),
    priceCutFact(plan, jumps),
    ...bonusFacts(plan, jumps, closer),
    ...shortSpendFacts(plan, jumps),
  ].filter(Boolean);
};
