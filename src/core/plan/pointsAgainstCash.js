import { decimalsOf } from "../money/cashCurrencies";
import { inDollars } from "../money/exchange";
import {
  addDollars,
  cutNoise,
  roundNearest,
  worthInDollars,
} from "../numbers/rounding";
import { priceStepAt } from "./price";

export const totalOf = (transfers, key) =>
  transfers.reduce((sum, transfer) => sum + transfer[key], 0);

/** What each point of the price costs the user, in cents, once some are transferred in. */
const costOfAPoint = (trip, { price, transfers, feesUsd }) =>
  transfers.reduce(
    (cents, { sent, account }) => cents + sent * account.cppCents,
    (price - totalOf(transfers, "received")) * trip.cppCents + feesUsd * 100,
  ) / price;

/** Points against cash, at the last announced price in force in the booking month. */
export const compareWithCash = (trip, steps, booking) => {
  const { awardPoints } = priceStepAt(steps, booking?.t ?? 0);
  const points = awardPoints + (trip.pointsForgone ?? 0);
  const cashUsd = inDollars(trip.cashPrice, trip);
  const taxesUsd = inDollars(trip.taxesCash, trip);
  const pointCents = cutNoise(
    booking?.transfers.length ? costOfAPoint(trip, booking) : trip.cppCents,
  );
  const redemptionCents = cutNoise(
    (addDollars(cashUsd, -taxesUsd) * 100) / points,
  );
  const breakEvenCashUsd = addDollars(
    worthInDollars(points, pointCents),
    taxesUsd,
  );
  return {
    awardPoints,
    points,
    cashUsd,
    taxesUsd,
    pointCents,
    redemptionCents,
    breakEvenCashUsd,
    cashSavesUsd: addDollars(breakEvenCashUsd, -cashUsd),
    cashIsCheaper: redemptionCents < pointCents,
    isTie: redemptionCents === pointCents,
  };
};

/** For a foreign trip: what a point buys, to three figures or more, and the break-even price, in its own money. */
export const inOwnMoney = (
  { cashPrice, taxesCash, cashCurrency, fxToUsd },
  cash,
) => {
  const perPoint = (cashPrice - taxesCash) / cash.points;
  const smallestUnits = 10 ** decimalsOf(cashCurrency);
  return {
    perPoint:
      Math.abs(perPoint) > 100
        ? roundNearest(perPoint)
        : Number(perPoint.toPrecision(3)),
    breakEven:
      roundNearest((cash.breakEvenCashUsd / fxToUsd) * smallestUnits) /
      smallestUnits,
  };
};
