import { tellStaleness } from "../currency/currencyWords";
import { LEAST_DAYS, tellMissingAmounts } from "../currency/earningRate";
import { daysBetween } from "../dates/calendar";
import { formatDay } from "../dates/format";
import { formatCents, formatPercent, formatPoints } from "../numbers/format";
import { sentences } from "./phrases";

const OVERRIDES = {
  earningRate: ({ rate }, own, { earning }) =>
    `This trip uses ${formatPoints(rate)} points a month, in place of ${earning.rate === null ? own : `the ${own} from your updates`}.`,
  cppCents: ({ trip }, own) =>
    `This trip values a point at ${formatCents(trip.cppCents)}, in place of ${own}.`,
  annualDriftPct: ({ trip }, own) =>
    `This trip uses a drift of ${formatPercent(trip.annualDriftPct)} a year, in place of ${own}.`,
};

/** Each of a stored trip's overrides beside the figure that it replaces. `field` is the trip's field to clear. */
export const tellOverrides = (plan) =>
  Object.entries(OVERRIDES).flatMap(([id, tell]) => {
    const { source, edit, resetTo } = plan.origins.fields[id];
    if (source !== "override") return [];
    const hasOwn = id !== "earningRate" || plan.account.rate !== null;
    return {
      field: edit,
      text: hasOwn
        ? tell(plan, resetTo, plan.origins)
        : `This trip uses ${formatPoints(plan.rate)} points a month, whatever your updates come to show.`,
      action: hasOwn ? `Use ${resetTo}` : "Drop this rate",
    };
  });

/** Whether the rate is still the user's estimate, has taken over from one, or may be too low. Null when there is nothing to say. */
export const tellRateSource = ({
  origins: { fields, rateEstimate, earning },
  rate,
}) => {
  const { source } = fields.earningRate;
  if (source === "guess")
    return `${formatPoints(rate)} a month is your estimate. Once two balance updates are ${LEAST_DAYS} days apart, their rate takes over.`;
  if (source !== "derived") return null;
  return (
    sentences(
      rateEstimate !== null &&
        rateEstimate !== rate &&
        `Your updates show ${formatPoints(rate)} a month, which has taken over from your estimate of ${formatPoints(rateEstimate)}.`,
      tellMissingAmounts(earning)?.text,
    ) || null
  );
};

/** A month or two without an update moves the answer too, well before the balance counts as stale. */
export const tellOldBalance = ({
  account: { balanceDate },
  today,
  rate,
  booking,
}) =>
  rate > 0 &&
  booking?.t !== 0 &&
  balanceDate &&
  daysBetween(balanceDate, today) >= 28 &&
  !tellStaleness({ balanceDate, today })
    ? `This starts from your balance of ${formatDay(balanceDate)}. What you have earned since counts once you update it.`
    : null;
