import { formatCents, formatPoints, formatUsd } from "../numbers/format";
import { lapseEffect } from "../plan/lapseEffect";
import { totalOf } from "../plan/pointsAgainstCash";
import { onOwnPoints } from "../plan/whatIf";
import { earliestText, listed, monthName } from "./phrases";

export const CANNOT_UNDO =
  "Transfers cannot usually be undone, so check that the award is there before you send.";

const ownPointsText = (plan) => {
  const own = onOwnPoints(plan);
  if (own.booking)
    return `On your own points alone, the earliest month is ${earliestText(own)}.`;
  return own.reach === "needs_rate"
    ? "On your own points alone, the month depends on an earning rate."
    : `On your own points alone, it is ${earliestText(own).toLowerCase()}.`;
};

const ifLapsedText = (plan) => {
  const { movesTransfers, movesMonth } = lapseEffect(plan);
  const { booking, cash } = plan.lapsed ?? {};
  if (!booking || !(movesTransfers || movesMonth)) return null;
  const sends = booking.transfers.map(
    ({ sent, account }) => `${formatPoints(sent)} from ${account.name}`,
  );
  const flips = cash.cashIsCheaper !== plan.cash.cashIsCheaper;
  return `If points lapse first, you would send ${listed(sends) || "nothing"}, at ${formatCents(cash.pointCents, 3)} a point${flips ? `, which makes ${cash.cashIsCheaper ? "cash" : "points"} the cheaper way` : ""}.`;
};

/** What to send from where in the booking month. Null when the booking needs no transfer. */
export const tellTransfers = (plan) => {
  const { booking, account, dollarSign } = plan;
  if (!booking?.transfers.length) return null;
  const left =
    booking.own + totalOf(booking.transfers, "received") - booking.price;
  return {
    title: booking.t
      ? `What to send in ${monthName(plan, booking.t)}`
      : "What to send",
    sends: booking.transfers.map((transfer) => ({
      rowId: `transfer${transfer.link.id}Sent`,
      label: `${formatPoints(transfer.sent)} from ${transfer.account.name}`,
      detail: `Brings ${formatPoints(transfer.received)}${transfer.feeUsd ? `, for a fee of ${formatUsd(transfer.feeUsd, dollarSign)}` : ""}. Leaves ${formatPoints(transfer.left)} there.`,
    })),
    remarks: [
      `${booking.own ? `With your own ${formatPoints(booking.own)}, that` : "That"} books it and leaves ${formatPoints(left)} in ${account.name}.`,
      ownPointsText(plan),
      ifLapsedText(plan),
    ].filter(Boolean),
  };
};
