import * as v from "valibot";
import { byDate, monthOf, shiftDays } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { readDay } from "../dates/readDate";
import { doubtFarDate } from "../forms/doubts";
import {
  dayText,
  monthText,
  orBlank,
  typedAwardPrice,
  typedDay,
  typedMonth,
  typedName,
  typedNumber,
  unused,
} from "../forms/typedFields";
import { formatPoints } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";

/** The announced price that a new one from the typed date follows, and that `+20%` is a share of. */
export const priceBefore = (trip, { dateText, oldDate, today }) => {
  const day = readDay(dateText).value ?? shiftDays(today, 1);
  return (trip.priceChanges ?? [])
    .filter(({ date }) => date < day && date !== oldDate)
    .sort(byDate)
    .reduce((price, change) => change.awardPoints, trip.awardPoints);
};

const batchLimitText = ({ balance, inBatches }) =>
  inBatches
    ? `Your other batches take ${formatPoints(inBatches)} of today's ${formatPoints(balance)}, so this one can be ${formatPoints(balance - inBatches)} at most.`
    : `A batch is part of today's balance, which is ${formatPoints(balance)}.`;

/** A described currency's balance, and how much of it is in batches other than `exceptId`. */
const roomForBatch = ({ balance = 0, deadlines } = {}, exceptId) => ({
  balance,
  inBatches: (deadlines?.batches ?? []).reduce(
    (sum, { id, points }) => (id === exceptId ? sum : sum + points),
    0,
  ),
});

const pointsFields = ({ kind, today, room }) => ({
  changePoints:
    kind === "expire"
      ? v.pipe(
          typedNumber("changePoints"),
          v.maxValue(room.balance - room.inBatches, batchLimitText(room)),
        )
      : typedNumber("changePoints"),
  month:
    kind === "expire"
      ? unused
      : v.pipe(
          typedMonth,
          v.minValue(
            monthOf(today),
            `That month has passed. Type ${formatMonth(today)} or later, or update the balance if it has happened.`,
          ),
        ),
  date:
    kind === "expire"
      ? v.pipe(
          typedDay,
          v.minValue(
            today,
            "That day has passed. If the points are gone, update the balance.",
          ),
        )
      : unused,
  label: orBlank(typedName(40)),
});

const priceFields = ({ price, today }) => ({
  awardPoints: typedAwardPrice(price),
  date: v.pipe(
    typedDay,
    v.gtValue(
      today,
      "Type a day after today. If the price has already changed, edit the trip.",
    ),
  ),
});

/**
 * The form for something that is coming. `change` is the expected change being edited, or a price
 * change with the kind "price". `tripOf` and `descriptionOf` look up the chosen trip and currency.
 */
export const comingForm = ({
  change = {},
  kind = "arrive",
  currencyId,
  tripId = "",
  tripOf,
  descriptionOf,
  today,
}) => ({
  defaults: {
    kind: change.kind ?? kind,
    currencyId: change.currencyId ?? currencyId,
    tripId,
    changePoints: writeNumber(change.points, "points"),
    awardPoints: writeNumber(change.awardPoints, "points"),
    month: monthText(change.month),
    date: dayText(change.date),
    label: change.label ?? "",
  },
  schema: v.lazy((typed) => {
    const trip = tripOf(typed.tripId);
    return v.object(
      typed.kind === "price" && trip
        ? {
            tripId: v.string(),
            ...priceFields({
              today,
              price: priceBefore(trip, {
                dateText: typed.date,
                oldDate: change.date,
                today,
              }),
            }),
          }
        : {
            kind: v.string(),
            currencyId: v.string(),
            ...pointsFields({
              kind: typed.kind,
              today,
              room: roomForBatch(descriptionOf(typed.currencyId), change.id),
            }),
          },
    );
  }),
  together: [["kind", "month", "date"]],
  doubts: {
    month: doubtFarDate(today, { yearsAhead: 5 }),
    date: doubtFarDate(today, { yearsAhead: 12 }),
  },
});

/** The form's values once they are all valid, or undefined. */
export const validValues = ({ schema }, typed) => {
  const { success, output } = v.safeParse(schema, typed);
  return success ? output : undefined;
};
