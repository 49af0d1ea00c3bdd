import { formatCents, formatPoints } from "../../numbers/format";
import { feeRow, receivedRow, yieldTerms } from "../../transfers/linkRows";
import { hasExtra } from "../../transfers/linkTerms";
import { withPrefix } from "./sections";

const orderRow = ({ account, link, cents }) => {
  const extra = hasExtra(link)
    ? ` + ${formatPoints(link.extraPoints)} ÷ ${formatPoints(link.extraEvery)}`
    : "";
  const perPoint = yieldTerms(link) + extra;
  const cost = link.feeCents
    ? `(${formatCents(account.cppCents)} + ${formatCents(link.feeCents)})`
    : formatCents(account.cppCents);
  return {
    id: "Order",
    label: `A point received from ${account.name} costs`,
    formula:
      "its cents per point and any fee ÷ the points received for each one sent",
    arithmetic:
      perPoint || link.feeCents
        ? `${cost}${perPoint && ` ÷ (1${perPoint})`}`
        : undefined,
    result: formatCents(cents, 4),
    note: "The cheapest link goes first.",
  };
};

const sendingRows = (transfer, { hasRivals, dollarSign }) => {
  const { account, link, needed, sent, received, left } = transfer;
  const blocks = link.blockPoints
    ? `, in blocks of ${formatPoints(link.blockPoints)}`
    : "";
  return withPrefix(link.id, [
    hasRivals && orderRow(transfer),
    {
      id: "Sent",
      label: `Send from ${account.name}`,
      formula:
        received < needed
          ? `all that it can bring of the ${formatPoints(needed)} still needed${blocks}`
          : `the fewest points that bring the ${formatPoints(needed)} still needed${blocks}`,
      result: formatPoints(sent),
      unit: "points",
    },
    receivedRow(link, sent, { id: "Received", label: "Received" }),
    link.feeCents > 0 &&
      feeRow(link, sent, dollarSign, { id: "Fee", label: "Fee" }),
    {
      id: "Left",
      label: `Left in ${account.name}`,
      formula: "points held − points sent",
      arithmetic: `${formatPoints(left + sent)} − ${formatPoints(sent)}`,
      result: formatPoints(left),
      unit: "points",
    },
  ]);
};

/** What is sent from where in the booking month. Empty when own points are enough. */
export const transferRows = ({ booking, sources }, dollarSign) =>
  booking?.transfers.length
    ? [
        {
          id: "Needed",
          label: "Needed after your own points",
          formula: "award price − own points",
          arithmetic: `${formatPoints(booking.price)} − ${formatPoints(booking.own)}`,
          result: formatPoints(booking.price - booking.own),
          unit: "points",
        },
        booking.transfers.map((transfer) =>
          sendingRows(transfer, { hasRivals: sources.length > 1, dollarSign }),
        ),
      ]
    : [];
