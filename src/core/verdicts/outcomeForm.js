import * as v from "valibot";
import { monthOf } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { question } from "../forms/doubts";
import {
  monthText,
  orBlank,
  typedMonth,
  typedNumber,
} from "../forms/typedFields";
import { writeNumber } from "../numbers/readNumber";
import { outcomeMonthProblem } from "./grading";

export const typedOutcomeMonth = (verdicts) =>
  v.pipe(
    typedMonth,
    v.rawCheck(({ dataset, addIssue }) => {
      const message =
        !dataset.issues && outcomeMonthProblem(verdicts, dataset.value);
      if (message) addIssue({ message });
    }),
  );

export const doubtFutureMonth = (today) => (month) =>
  month > monthOf(today)
    ? question(
        `${formatMonth(month)} has not come yet`,
        "That month is in the future. Give the month in which you booked, not the month of the trip.",
        [["Record it"]],
      )
    : null;

export const outcomeForm = (verdict, today) => ({
  defaults: {
    actualMonth: monthText(verdict?.actualMonth),
    actualAwardPoints: writeNumber(verdict?.actualAwardPoints, "points"),
    paidCash: verdict?.paidCash ?? false,
  },
  schema: v.object({
    actualMonth: typedOutcomeMonth(verdict ? [verdict] : []),
    actualAwardPoints: orBlank(typedNumber("actualAwardPoints")),
    paidCash: v.boolean(),
  }),
  doubts: { actualMonth: doubtFutureMonth(today) },
});
