import * as v from "valibot";
import { readBalanceFacts } from "../currency/balanceFacts";
import { matchingChange } from "../currency/expectedChanges";
import { monthOf } from "../dates/calendar";
import { monthText, orBlank, typedNumber, unused } from "../forms/typedFields";
import { readField } from "../forms/numberFields";
import { writeNumber } from "../numbers/readNumber";
import { readSnapshot, takeSnapshot } from "../plan/snapshot";
import { findById, ofCurrency } from "../records/lookup";
import { openVerdictsOf } from "./bookingEdits";
import { doubtFutureMonth, typedOutcomeMonth } from "./outcomeForm";

const pointsText = (points) => writeNumber(points, "points");

/**
 * What a booking draws on. `own` and each of `sources` is `{ currencyId, name, balance, balanceField, hasClock, expected }`.
 * A source adds what the plan `sent`, and its `sentField`; `received` is what they all bring.
 */
export const describeBooking = ({ records, plan, tripId }) => {
  const { today, tripName, currencyId, priceIn } = readSnapshot(
    takeSnapshot(plan),
  );
  const account = (id, balanceField) => {
    const currency = findById(records.currencies, id);
    const { balance } = readBalanceFacts({ records, currency, today });
    const hasClock = currency.expiryType === "inactivity";
    return {
      currencyId: id,
      name: currency.name,
      balance,
      balanceField,
      hasClock,
      expected: ofCurrency(records.expectedChanges, id),
    };
  };
  const transfers = plan.answer.transfers ?? [];
  const own = account(currencyId, "newBalance");
  const sources = transfers.map(({ linkId, sent }, at) => ({
    ...account(
      findById(records.transferLinks, linkId).fromCurrencyId,
      `sourceBalance${at}`,
    ),
    sent,
    sentField: `sent${at}`,
  }));
  return {
    tripId,
    tripName,
    today,
    own,
    sources,
    price: priceIn(monthOf(today)),
    received: transfers.reduce((sum, { received }) => sum + received, 0),
    canResetClock: [own, ...sources].some(({ hasClock }) => hasClock),
    verdicts: openVerdictsOf(records.verdicts, tripId),
  };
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
export const suggestBalances = (booking, typed) =>
  Object.fromEntries(
    changesFrom(booking, (name) => readField("balance", typed[name]).value).map(
      ({ balanceField, balance, change }) => [
        balanceField,
        balance + change >= 0 ? pointsText(balance + change) : "",
      ],
    ),
  );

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
    ...eachSource(booking, ({ balanceField }) => [balanceField, points]),
    received: points,
    newBalance: points,
    countsAsActivity: v.boolean(),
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
      countsAsActivity: false,
      removesTrip: false,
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
    .map(({ currencyId, balanceField, change, hasClock }) => ({
      currencyId,
      balance: values[balanceField],
      oneOffPoints: change,
      ...(hasClock && values.countsAsActivity && { countsAsActivity: true }),
    }));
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
