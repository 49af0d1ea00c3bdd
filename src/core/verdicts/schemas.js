import * as v from "valibot";
import * as field from "../records/fields";
import { optional, record } from "../records/recordShape";

export const verdictSchema = record({
  id: field.id,
  tripId: field.id,
  createdAt: field.moment,
  predictedMonth: v.nullable(field.month),
  predictedAwardPoints: v.nullable(field.workedPoints),
  inflationCostUsd: v.nullable(field.workedDollars),
  devaluationCostUsd: v.nullable(field.workedDollars),
  recommendation: field.oneOf(["book_points", "pay_cash", "hold", "wait"]),
  // The format leaves its keys open; plan/snapshot.js decides whether it can be reworked.
  inputsSnapshot: v.custom(
    (value) => value?.constructor === Object,
    "Must be a record.",
  ),
  status: field.oneOf(["pending", "right", "wrong"]),
  actualMonth: optional(field.month),
  actualAwardPoints: optional(field.points),
  paidCash: optional(field.flag),
  gradedAt: optional(field.moment),
  gradedAutomatically: optional(field.flag),
});
