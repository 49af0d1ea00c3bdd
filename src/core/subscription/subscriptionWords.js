import { formatMoment } from "../dates/format";
import { isProAt } from "./access";

export const tellSubscription = (entitlement, now) => {
  const { plan, expiresAt, trialEndsAt } = entitlement;
  if (!isProAt(entitlement, now))
    return `You are on the free plan.${expiresAt ? ` Pro ended on ${formatMoment(expiresAt)}.` : ""}`;
  const inTrial = trialEndsAt && Date.parse(trialEndsAt) > Date.parse(now);
  const until = expiresAt ? `, until ${formatMoment(expiresAt)}` : "";
  return `You have Pro, on the ${plan} plan${until}.${inTrial ? ` Your free trial ends on ${formatMoment(trialEndsAt)}.` : ""}`;
};
