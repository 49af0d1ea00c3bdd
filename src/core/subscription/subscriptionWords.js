import { dayOf } from "../dates/calendar";
import { formatDay } from "../dates/format";
import { isProAt } from "./access";

const dayText = (moment) => formatDay(dayOf(new Date(moment)));

export const tellSubscription = (entitlement, now) => {
  const { plan, expiresAt, trialEndsAt } = entitlement;
  if (!isProAt(entitlement, now))
    return `You are on the free plan.${expiresAt ? ` Pro ended on ${dayText(expiresAt)}.` : ""}`;
  const inTrial = trialEndsAt && Date.parse(trialEndsAt) > Date.parse(now);
  const until = expiresAt ? `, until ${dayText(expiresAt)}` : "";
  return `You have Pro, on the ${plan} plan${until}.${inTrial ? ` Your free trial ends on ${dayText(trialEndsAt)}.` : ""}`;
};
