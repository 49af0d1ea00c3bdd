import * as field from "../records/fields";
import { optional, record } from "../records/recordShape";

export const entitlementSchema = record({
  isPro: field.flag,
  plan: field.oneOf(["monthly", "yearly", "none"]),
  expiresAt: optional(field.moment),
  trialEndsAt: optional(field.moment),
  lastCheckedAt: optional(field.moment),
});
