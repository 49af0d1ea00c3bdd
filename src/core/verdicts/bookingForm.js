import * as v from "valibot";
import { readBalanceFacts } from "../currency/balanceFacts";
import { matchingChange } from "../currency/expectedChanges";
import { monthOf } from "../dates/calendar";
import { monthText, orBlank, typedNumber, unused } from "../forms/typedFields";
import { readField } from "../forms/numberFields";
import { writeNumber } from "../numbers/readNumber";
import { programmeOf } from "../programmes/listedRule";
import { findById, ofCurrency } from "../records/lookup";
import { openVerdictsOf } from "./bookingEdits";
import { doubtFutureMonth, typedOutcomeMonth } from "./outcomeForm";

const pointsText = (points) => writeNumber(points, "points");

/** Why a spend would not reset this currency's clock, when its listed programme says so. */
const whyNoActivity = (currency) => {
  const listed = programmeOf(currency);
  return /only earning counts/i.test(listed?.note ?? "")
    ? `${listed.name} counts only earning as activity.`
    : undefined;
};

/** The booking with its balances and open verdicts as they are stored now. A deleted currency stays as it was. */
export const followRecords = (booking, records) => {
  const follow = (account) => {
    const currency = findById(records.currencies, account.currencyId);
    if (!currency) return account;
    const { today } = booking;
    return {
      ...account,
      name: currency.name,
      balance: readBalanceFacts({ records, currency, today }).balance,
      hasClock: currency.expiryType === "inactivity",
      whyNoActivity: whyNoActivity(currency),
      expected: ofCurrency(records.expectedChanges, currency.id),
    };
  };
  return {
    ...booking,
    own: follow(booking.own),
    sources: booking.sources.map(follow),
    verdicts: openVerdictsOf(records.verdicts, booking.tripId),
  };
};

/**
 * What a booking draws on. `own` and each of `sources` is an account: its `currencyId`, its
 * `balanceField` and `activityField` in the form, and what `followRecords` reads about it.
 * A source adds what the plan `sent`, and its `sentField`; `received` is what they all bring.
 */
export const describeBooking = ({ records, plan, tripId }) => {
  const { today, trip, currencyId, months } = plan;
  const { transfers } = plan.answer;
  const booking = {
    tripId,
    tripName: trip.name,
    today,
    own: {
      currencyId,
      balanceField: "newBalance",
      activityField: "countsAsActivity",
    },
    sources: transfers.map(({ linkId, sent }, at) => ({
      currencyId: findById(records.transferLinks, linkId).fromCurrencyId,
      balanceField: `sourceBalance${at}`,
      activityField: `sourceActivity${at}`,
      sent,
      sentField: `sent${at}`,
    })),
    price: months[0].price,
    received: transfers.reduce((sum, { received }) => sum + received, 0),
  };
  return followRecords(booking, records);
};

/** Each account with the `change` that the booking makes to it. */
const changesFrom = ({ own, sources }, amountIn) => [
  {
    ...own,
    change:
      (sources.length ? amountIn("received") : 0) -
      amountIn("actualAwardPoints"),
  },
  ...sources.map((source) => ({
    ...source,
    change: 0 - amountIn(source.sentField),
  })),
];

/** The text of each new balance, from the amounts as typed. It is empty where the last balance cannot cover them. */
const suggestBalances = (booking, typed) =>
  Object.fromEntries(
    changesFrom(booking, (name) => readField("balance", typed[name]).value).map(
      ({ balanceField, balance, change }) => [
        balanceField,
        balance + change >= 0 ? pointsText(balance + change) : "",
      ],
    ),
  );

/** The new balances that are still as suggested `before`, as they are suggested `after`. Each is `[booking, typed]`. */
export const followBalances = (before, after) => {
  const [, typed] = after;
  const suggested = suggestBalances(...before);
  return Object.fromEntries(
    Object.entries(suggestBalances(...after)).filter(
      ([field, text]) =>
        typed[field] === suggested[field] && typed[field] !== text,
    ),
  );
};

const eachAccount = ({ own, sources }, entry) =>
  Object.fromEntries([own, ...sources].map(entry));

const eachSource = ({ sources }, entry) =>
  Object.fromEntries(sources.map(entry));

const schemaFor = (booking, { paidCash, updatesBalance }) => {
  const spends = updatesBalance && !paidCash;
  const points = spends ? typedNumber("balance") : unused;
  const price = typedNumber("actualAwardPoints");
  return v.object({
    paidCash: v.boolean(),
    actualMonth: typedOutcomeMonth(booking.verdicts),
    actualAwardPoints: paidCash ? unused : spends ? price : orBlank(price),
    updatesBalance: v.boolean(),
    ...eachSource(booking, ({ sentField }) => [sentField, points]),
    ...eachAccount(booking, ({ balanceField }) => [balanceField, points]),
    received: points,
    ...eachAccount(booking, ({ activityField }) => [
      activityField,
      v.boolean(),
    ]),
    removesTrip: v.boolean(),
  });
};

export const bookingForm = (booking) => {
  const amounts = {
    actualAwardPoints: pointsText(booking.price),
    received: pointsText(booking.received),
    ...eachSource(booking, ({ sentField, sent }) => [
      sentField,
      pointsText(sent),
    ]),
  };
  return {
    defaults: {
      paidCash: false,
      actualMonth: monthText(monthOf(booking.today)),
      updatesBalance: true,
      ...amounts,
      ...suggestBalances(booking, amounts),
      ...eachAccount(booking, (account) => [
        account.activityField,
        !account.whyNoActivity,
      ]),
      removesTrip: true,
    },
    schema: v.lazy((typed) => schemaFor(booking, typed)),
    doubts: { actualMonth: doubtFutureMonth(booking.today) },
  };
};

/** The form's values as `putBooking` takes them. */
export const bookingFromForm = (booking, values) => {
  const { actualMonth, actualAwardPoints, paidCash, removesTrip } = values;
  const accounts =
    values.updatesBalance && !paidCash
      ? changesFrom(booking, (name) => values[name])
      : [];
  const updates = accounts
    .filter(
      ({ change, balance, balanceField }) =>
        change !== 0 || values[balanceField] !== balance,
    )
    .map(
      ({
        currencyId,
        balance,
        balanceField,
        activityField,
        change,
        hasClock,
      }) => ({
        currencyId,
        // A balance that is only the suggested one is worked out again at the save.
        ...(values[balanceField] !== balance + change && {
          balance: values[balanceField],
        }),
        oneOffPoints: change,
        ...(hasClock && values[activityField] && { countsAsActivity: true }),
      }),
    );
  return {
    tripId: booking.tripId,
    actualMonth,
    actualAwardPoints,
    paidCash,
    updates,
    removesTrip,
  };
};

/** The expected change that one of a booking's updates may be, which would then count twice. */
export const expectedAs = (
  { own, sources, today },
  { currencyId, oneOffPoints },
) =>
  matchingChange(
    [own, ...sources].find((account) => account.currencyId === currencyId)
      .expected,
    { date: today, points: oneOffPoints },
  );
