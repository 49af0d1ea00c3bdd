import * as v from "valibot";
import { formatDay } from "../dates/format";
import { readDay } from "../dates/readDate";
import { doubtFarDate } from "../forms/doubts";
import { readField } from "../forms/numberFields";
import {
  orBlank,
  typedBalance,
  typedDayUpTo,
  typedNumber,
  unused,
} from "../forms/typedFields";
import { formatPoints } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";
import { entryDay } from "./balances";

const directionOfPoints = (points) => (points < 0 ? "spend" : "arrive");

/**
 * The balance sheet, for a described currency: a new update, one that records an
 * expected `change`, or the correction of `update`. Beside the form it gives the
 * latest `day` that can be typed, `directionOf(typed)`: which way the one-off went,
 * and `balanceField(dateText)`: its `hint`, and the balance that `+750` changes.
 */
export const updateForm = ({ description, update, change }) => {
  const { updates, balance, today } = description;
  const day = entryDay(updates, today);
  const amount = update?.oneOffPoints;

  const updateBefore = (dateText) => {
    const date = readDay(dateText).value ?? day;
    const at = updates.findIndex(({ id }) => id === update?.id);
    if (at >= 0 && date === update.date) return updates[at - 1];
    return updates
      .filter((other) => other.date <= date && other.id !== update?.id)
      .pop();
  };

  // Before the first update there is nothing for a change to count from.
  const changeFrom = (dateText) => {
    if (update) return undefined;
    return updates.length ? updateBefore(dateText)?.balance : balance;
  };

  const balanceField = (dateText) => {
    const earlier = !update && updateBefore(dateText);
    return {
      changeFrom: changeFrom(dateText),
      hint: earlier
        ? `It was ${formatPoints(earlier.balance)} on ${formatDay(earlier.date)}. You can also type a change, such as +750.`
        : undefined,
    };
  };

  // Until the user says, a one-off went the way that the balance did.
  const directionOf = (typed) =>
    typed.direction ||
    directionOfPoints(
      readField("balance", typed.balance, undefined, changeFrom(typed.date))
        .value - updateBefore(typed.date)?.balance,
    );

  const signedAmount = (typed) =>
    orBlank(
      v.pipe(
        typedNumber("oneOffPoints"),
        v.transform((points) =>
          directionOf(typed) === "spend" ? -points : points,
        ),
      ),
    );

  return {
    defaults: {
      balance: writeNumber(update?.balance, "points"),
      date: formatDay(update?.date ?? day),
      isRedemption: update?.isRedemption ?? Boolean(change),
      oneOffPoints: writeNumber(
        amount ? Math.abs(amount) : change?.points,
        "points",
      ),
      direction: amount ? directionOfPoints(amount) : (change?.kind ?? ""),
      countsAsActivity: update?.countsAsActivity ?? false,
    },
    schema: v.lazy((typed) =>
      v.object({
        balance: typedBalance(changeFrom(typed.date)),
        date: typedDayUpTo(day),
        isRedemption: v.boolean(),
        oneOffPoints: typed.isRedemption ? signedAmount(typed) : unused,
        countsAsActivity: v.pipe(
          v.boolean(),
          v.transform((counts) => counts || undefined),
        ),
      }),
    ),
    doubts: { date: doubtFarDate(today) },
    together: [["isRedemption", "oneOffPoints", "direction"]],
    day,
    balanceField,
    directionOf,
  };
};
