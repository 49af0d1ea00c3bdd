import { formatForeign } from "../money/cashCurrencies";
import {
  countOf,
  formatCentsBeside,
  formatDecimal,
  formatUsd,
} from "../numbers/format";
import { inOwnMoney } from "../plan/pointsAgainstCash";
import { sentences } from "./phrases";

export const cashVerdictOf = ({ cashIsCheaper, isTie }) => {
  if (cashIsCheaper) return "Pay cash";
  return isTie ? "Points and cash tie" : "Points beat cash";
};

/** Points against cash: the verdict, its two figures, and the break-even price. A foreign trip has its own money too. */
export const tellCash = ({ cash, trip, booking, months, dollarSign }) => {
  const { redemptionCents, pointCents } = cash;
  const { cashCurrency, pointsForgone } = trip;
  const abroad = cashCurrency === "USD" ? null : inOwnMoney(trip, cash);
  const price = (dollars, amount) =>
    abroad
      ? `${formatForeign(amount, cashCurrency)} (${formatUsd(dollars, dollarSign)})`
      : formatUsd(dollars, dollarSign);
  const hasTransfers = booking?.transfers.length > 0;
  return {
    label: cashVerdictOf(cash),
    figures: [
      {
        rowId: "redemption",
        label: "A point buys here",
        value: formatCentsBeside(redemptionCents, pointCents),
        caption: abroad && `${formatDecimal(abroad.perPoint)} ${cashCurrency}`,
      },
      {
        rowId: hasTransfers ? "pointCost" : "cppCents",
        label: hasTransfers ? "It costs, with transfers" : "You value it at",
        value: formatCentsBeside(pointCents, redemptionCents),
      },
    ],
    rowId: "breakEven",
    text: sentences(
      `The cash price is ${price(cash.cashUsd, trip.cashPrice)}.`,
      `Cash ${cash.cashIsCheaper ? "is the cheaper way" : "would be cheaper only"} below ${price(cash.breakEvenCashUsd, abroad?.breakEven)}.`,
      pointsForgone &&
        `That counts the ${countOf(pointsForgone, "point")} that paying would earn.`,
      cash.awardPoints !== months[0].price &&
        `It uses the announced price of ${countOf(cash.awardPoints, "point")}.`,
    ),
  };
};
