import { formatUsd } from "../numbers/format";
import { roundToCents } from "../numbers/rounding";
import { formatForeign } from "./cashCurrencies";

export const inDollars = (amount, { cashCurrency, fxToUsd }) =>
  roundToCents(cashCurrency === "USD" ? amount : amount * fxToUsd);

/** "¥130,000 = $871.00": an inverted rate is plain to see. */
export const describeExchange = (amount, pricing, dollarSign) =>
  `${formatForeign(amount, pricing.cashCurrency)} = ${formatUsd(inDollars(amount, pricing), dollarSign)}`;

export const cachedRateFor = (settings, code) =>
  settings.fxCache?.find(({ base }) => base === code) ?? null;
