import * as v from "valibot";
import {
  monthText,
  orBlank,
  typedMonth,
  typedNumber,
} from "../forms/typedFields";
import { writeNumber } from "../numbers/readNumber";

export const outcomeForm = (verdict = {}) => ({
  defaults: {
    actualMonth: monthText(verdict.actualMonth),
    actualAwardPoints: writeNumber(verdict.actualAwardPoints, "points"),
    paidCash: verdict.paidCash ?? false,
  },
  schema: v.object({
    actualMonth: typedMonth,
    actualAwardPoints: orBlank(typedNumber("actualAwardPoints")),
    paidCash: v.boolean(),
  }),
});
