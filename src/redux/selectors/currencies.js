import { createSelector } from "@reduxjs/toolkit";
import {
  burnOrder,
  currencyOverview,
  describeCurrency,
  monthlyHistory,
  visibleHistory,
} from "@core";
import { selectDollarSign, selectIsPro, selectToday } from "./basics";

export const selectCurrencies = (state) => state.records.currencies;

/** Only the collections that a balance depends on, so that saving a trip works nothing out again. */
const selectBalanceRecords = createSelector(
  [
    selectCurrencies,
    (state) => state.records.balanceUpdates,
    (state) => state.records.expectedChanges,
  ],
  (currencies, balanceUpdates, expectedChanges) => ({
    currencies,
    balanceUpdates,
    expectedChanges,
  }),
);

/** Worked out when it is first shown. Undefined once the currency is deleted. */
export const selectDescription = createSelector(
  [
    selectBalanceRecords,
    selectToday,
    selectDollarSign,
    (state, currencyId) => currencyId,
  ],
  (records, today, dollarSign, currencyId) =>
    describeCurrency({ records, currencyId, today, dollarSign }),
);

export const selectOverview = createSelector(
  [selectBalanceRecords, selectToday, selectDollarSign],
  (records, today, dollarSign) =>
    currencyOverview({ records, today, dollarSign }),
);

export const selectHistory = createSelector(
  [selectBalanceRecords, selectToday, selectIsPro],
  (records, today, isPro) => {
    const { months, leftOut } = monthlyHistory({ records, today });
    return { ...visibleHistory(months, isPro), leftOut };
  },
);

export const selectBurnOrder = createSelector(
  [selectBalanceRecords, selectToday],
  (records, today) => burnOrder({ records, today }),
);
