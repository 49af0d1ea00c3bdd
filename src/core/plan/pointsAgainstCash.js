import { inDollars } from "../money/exchange";
import {
  formatCents,
  formatCentsBeside,
  formatDecimal,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { addDollars, cutNoise, worthInDollars } from "../numbers/rounding";

const section = "Points against cash";

export const compareWithCash = (inputs, dollarSign) => {
  const { awardPoints, cppCents, cashPrice, taxesCash, cashCurrency, fxToUsd } =
    inputs;
  const usd = (dollars) => formatUsd(dollars, dollarSign);
  const cashUsd = inDollars(cashPrice, inputs);
  const taxesUsd = inDollars(taxesCash, inputs);
  const redemptionCents = cutNoise(
    (addDollars(cashUsd, -taxesUsd) * 100) / awardPoints,
  );
  const ownCents = cutNoise(cppCents);
  const breakEvenCashUsd = addDollars(
    worthInDollars(awardPoints, cppCents),
    taxesUsd,
  );
  const redemptionText = formatCentsBeside(redemptionCents, ownCents);

  const exchangeRow = (id, label, amount, dollars) => ({
    id,
    section,
    label,
    formula: `amount in ${cashCurrency} × dollars per ${cashCurrency}`,
    arithmetic: `${formatDecimal(amount)} × ${formatDecimal(fxToUsd)}`,
    result: usd(dollars),
  });
  const exchangeRows =
    cashCurrency === "USD"
      ? []
      : [
          exchangeRow("cashUsd", "Cash price in dollars", cashPrice, cashUsd),
          exchangeRow(
            "taxesUsd",
            "Taxes and fees in dollars",
            taxesCash,
            taxesUsd,
          ),
        ];

  return {
    cashUsd,
    redemptionCents,
    redemptionText,
    breakEvenCashUsd,
    cashIsCheaper: redemptionCents < ownCents,
    isTie: redemptionCents === ownCents,
    rows: [
      ...exchangeRows,
      {
        id: "redemption",
        section,
        label: "What a point buys on this trip",
        formula: "(cash price − taxes) × 100 ÷ award price",
        arithmetic: `(${usd(cashUsd)} − ${usd(taxesUsd)}) × 100 ÷ ${formatPoints(awardPoints)}`,
        result: redemptionText,
      },
      {
        id: "breakEven",
        section,
        label: "Break-even cash price",
        formula: "award price × cents per point ÷ 100 + taxes",
        arithmetic: `${formatPoints(awardPoints)} × ${formatCents(cppCents)} ÷ 100 + ${usd(taxesUsd)}`,
        result: usd(breakEvenCashUsd),
      },
    ],
  };
};
