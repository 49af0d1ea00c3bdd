import * as v from "valibot";
import * as field from "../records/fields";
import { optional, record, ruleAt } from "../records/recordShape";

export const linkRules = [
  ruleAt(
    "toCurrencyId",
    (link) => link.fromCurrencyId !== link.toCurrencyId,
    "A currency cannot transfer to itself.",
  ),
];

export const linkSchema = v.pipe(
  record({
    id: field.id,
    fromCurrencyId: field.id,
    toCurrencyId: field.id,
    ratio: field.ratio,
    // The two sides as typed, for showing the ratio.
    ratioSent: optional(field.ratioSide),
    ratioReceived: optional(field.ratioSide),
    bonusPct: field.bonusPct,
    bonusUntil: optional(field.day),
    blockPoints: optional(field.awardPoints),
    extraPoints: optional(field.awardPoints),
    extraEvery: optional(field.awardPoints),
    feeCents: optional(field.feeCents),
    feeCapUsd: optional(field.taxesCash),
  }),
  ...linkRules,
);
