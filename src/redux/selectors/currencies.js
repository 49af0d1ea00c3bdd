import { createSelector } from "@reduxjs/toolkit";
import {
  burnOrder,
  describeCurrency,
  groupByCurrency,
  monthlyHistory,
  ofCurrency,
  visibleHistory,
} from "@core";
import { selectDollarSign, selectIsPro, selectToday } from "./basics";

export const selectCurrencies = (state) => state.records.currencies;

export const selectUpdatesByCurrency = (state) =>
  groupByCurrency(state.records.balanceUpdates);
export const selectUpdates = (state, currencyId) =>
  ofCurrency(state.records.balanceUpdates, currencyId);

/** Worked out when it is first shown. Undefined once the currency is deleted. */
export const selectDescription = createSelector(
  [
    selectCurrencies,
    (state) => state.records.balanceUpdates,
    (state) => state.records.expectedChanges,
    selectToday,
    selectDollarSign,
    (state, currencyId) => currencyId,
  ],
  (
    currencies,
    balanceUpdates,
    expectedChanges,
    today,
    dollarSign,
    currencyId,
  ) =>
    describeCurrency({
      records: { currencies, balanceUpdates, expectedChanges },
      currencyId,
      today,
      dollarSign,
    }),
);

export const selectHistory = createSelector(
  [selectCurrencies, selectUpdatesByCurrency, selectToday, selectIsPro],
  (currencies, updatesByCurrency, today, isPro) =>
    visibleHistory(
      monthlyHistory({ currencies, updatesByCurrency, today }),
      isPro,
    ),
);

export const selectBurnOrder = createSelector(
  [selectCurrencies, selectToday],
  burnOrder,
);
