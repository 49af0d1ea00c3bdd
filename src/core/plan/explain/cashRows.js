import {
  formatCents,
  formatCentsBeside,
  formatDecimal,
  formatPoints,
  formatUsd,
} from "../../numbers/format";
import { inOwnMoney, totalOf } from "../pointsAgainstCash";

/** A point's cost, to enough places that sums made with it are right to the cent. */
const costText = ({ booking, cash }) =>
  formatCents(
    cash.pointCents,
    booking?.transfers.length ? String(cash.points).length + 1 : undefined,
  );

const pointCostRow = (outcome, dollarSign) => {
  const { price, transfers, feesUsd } = outcome.booking;
  const terms = [
    `(${formatPoints(price)} − ${formatPoints(totalOf(transfers, "received"))}) × ${formatCents(outcome.trip.cppCents)}`,
    ...transfers.map(
      ({ sent, account }) =>
        `${formatPoints(sent)} × ${formatCents(account.cppCents)}`,
    ),
    ...(feesUsd ? [`${formatUsd(feesUsd, dollarSign)} × 100`] : []),
  ];
  return {
    id: "pointCost",
    label: "What a point costs you, with transfers",
    formula:
      "(own points used × their value + points sent × theirs + fees) ÷ award price",
    arithmetic: `(${terms.join(" + ")}) ÷ ${formatPoints(price)}`,
    result: costText(outcome),
  };
};

const exchangeRows = ({ trip, cash }, usd) => {
  const { cashCurrency, fxToUsd, cashPrice, taxesCash } = trip;
  const row = (id, label, amount, dollars) => ({
    id,
    label,
    formula: `amount in ${cashCurrency} × dollars per ${cashCurrency}`,
    arithmetic: `${formatDecimal(amount)} × ${formatDecimal(fxToUsd)}`,
    result: usd(dollars),
  });
  return [
    row("cashUsd", "Cash price in dollars", cashPrice, cash.cashUsd),
    row("taxesUsd", "Taxes and fees in dollars", taxesCash, cash.taxesUsd),
  ];
};

const ownMoneyRows = ({ trip, cash }, usd, points) => {
  const { cashCurrency: unit, fxToUsd, cashPrice, taxesCash } = trip;
  const { perPoint, breakEven } = inOwnMoney(trip, cash);
  return [
    {
      id: "redemptionAbroad",
      label: `What a point buys, in ${unit}`,
      formula: "(cash price − taxes) ÷ award price",
      arithmetic: `(${formatDecimal(cashPrice)} − ${formatDecimal(taxesCash)}) ÷ ${points}`,
      result: formatDecimal(perPoint),
      unit,
    },
    {
      id: "breakEvenAbroad",
      label: `Break-even cash price in ${unit}`,
      formula: `dollars ÷ dollars per ${unit}`,
      arithmetic: `${usd(cash.breakEvenCashUsd)} ÷ ${formatDecimal(fxToUsd)}`,
      result: formatDecimal(breakEven),
      unit,
    },
  ];
};

export const cashRows = (outcome, dollarSign) => {
  const { trip, cash, booking, months } = outcome;
  const usd = (dollars) => formatUsd(dollars, dollarSign);
  const isForeign = trip.cashCurrency !== "USD";
  const [points, pointsName] = trip.pointsForgone
    ? [
        `(${formatPoints(cash.awardPoints)} + ${formatPoints(trip.pointsForgone)})`,
        "(award price + points that paying would earn)",
      ]
    : [formatPoints(cash.awardPoints), "award price"];
  const hasTransfers = booking?.transfers.length > 0;
  return [
    isForeign && exchangeRows(outcome, usd),
    hasTransfers && pointCostRow(outcome, dollarSign),
    {
      id: "redemption",
      label: "What a point buys on this trip",
      formula: `(cash price − taxes) × 100 ÷ ${pointsName}`,
      arithmetic: `(${usd(cash.cashUsd)} − ${usd(cash.taxesUsd)}) × 100 ÷ ${points}`,
      result: formatCentsBeside(cash.redemptionCents, cash.pointCents),
      note:
        cash.awardPoints === months[0].price
          ? undefined
          : "This uses the announced price that is in force when you can book.",
    },
    {
      id: "breakEven",
      label: "Break-even cash price",
      formula: `${pointsName} × ${hasTransfers ? "a point's cost" : "cents per point"} ÷ 100 + taxes`,
      arithmetic: `${points} × ${costText(outcome)} ÷ 100 + ${usd(cash.taxesUsd)}`,
      result: usd(cash.breakEvenCashUsd),
    },
    cash.cashIsCheaper && {
      id: "cashSaves",
      label: "Paying cash saves",
      formula: "break-even cash price − cash price",
      arithmetic: `${usd(cash.breakEvenCashUsd)} − ${usd(cash.cashUsd)}`,
      result: usd(cash.cashSavesUsd),
    },
    isForeign && ownMoneyRows(outcome, usd, points),
  ];
};
