import { UNKNOWN_EXPIRY } from "../currency/currencyWords";
import { lastSafeDateBefore } from "../currency/expiry";
import { formatDay } from "../dates/format";
import { formatPoints } from "../numbers/format";
import { closingOf } from "../plan/jumps";
import { lapseEffect } from "../plan/lapseEffect";
import { atStake, earliestText, keptCondition, monthName } from "./phrases";

/** What keeps the points, and by when. It never asks the user to spend points that are worth holding. */
const keepAliveText = (plan, lapse) => {
  const { account, date } = lapse;
  if (date < plan.today)
    return `By your expiry rule, ${atStake(plan, lapse)} expired on ${formatDay(date)}: ask the programme whether you still hold them.`;
  const activity = plan.worthHolding ? "Earn some" : "Earn or spend some";
  const act = account.inactivityMonths
    ? activity
    : "Get the expiry date extended";
  const safeDate = lastSafeDateBefore(date);
  return safeDate < plan.today
    ? `The last safe date has passed: ${act.toLowerCase()} now, or lose ${atStake(plan, lapse)} after ${formatDay(date)}.`
    : `${act} by ${formatDay(safeDate)}, or lose ${atStake(plan, lapse)} after ${formatDay(date)}.`;
};

const lapseFact = (plan, lapse, { lapses }) => ({
  id: `lapse-${lapse.account.id}`,
  rowId: `lapsed${lapses.indexOf(lapse)}Worth`,
  isWarning: true,
  text: keepAliveText(plan, lapse),
  deadline: lapse.date < plan.today ? undefined : lapse.date,
  activityOf: lapse.account.inactivityMonths ? lapse.account.id : undefined,
});

const untilLapseFact = (plan, { hasExpired }) => {
  const { t, jump } = closingOf(plan.lapsed);
  const until = jump ? formatDay(jump.lastDay) : monthName(plan, t);
  const from = plan.booking.t
    ? ` from ${monthName(plan, plan.booking.t)}, and`
    : "";
  const condition = keptCondition(hasExpired);
  return {
    id: "untilLapse",
    rowId: "lapsedlastBookable",
    isWarning: true,
    text: `Bookable${from} only until ${until}, unless ${condition}.`,
    short: `Bookable only until ${until}, unless ${condition}.`,
    deadline: jump?.lastDay,
  };
};

const countsExpired = ({ date }) =>
  `Counts points that expired on ${formatDay(date)}.`;

const shortForLapse = (
  plan,
  { cause, hasExpired, movesMonth, movesRate, movesTransfers },
) => {
  const day = formatDay(cause.date);
  if (movesMonth)
    return hasExpired
      ? `The points expired on ${day}. Without them: ${earliestText(plan.lapsed)}.`
      : `If the points lapse after ${day}: ${earliestText(plan.lapsed)}.`;
  if (hasExpired) return countsExpired(cause);
  return movesRate || movesTransfers
    ? `Counts points that expire on ${day}.`
    : undefined;
};

/** An inactivity rule that monthly earning keeps restarting. */
const keptAliveFacts = (plan, { lapses }) =>
  [plan, ...plan.sources]
    .filter(({ rate, account }) => (rate ?? account.rate) > 0)
    .map(({ account }) => account)
    .filter(
      (account) =>
        account.inactivityMonths &&
        account.expiryDate &&
        account.balance &&
        !lapses.some((lapse) => lapse.account.id === account.id),
    )
    .map((account) => ({
      id: `keptAlive-${account.id}`,
      currencyId: account.id,
      text: `Your monthly earning keeps your ${account.name} points alive. If it stops today, they expire after ${formatDay(account.expiryDate)}.`,
    }));

const unknownExpiryFact = ({ origins, account }) =>
  origins &&
  origins.expiryType !== "none" &&
  !account.expiryDate &&
  account.balance > 0 && {
    id: "unknownExpiry",
    currencyId: account.id,
    text:
      origins.expiryType === "unknown"
        ? "You have not said whether these points expire. The figures count them as kept."
        : `${UNKNOWN_EXPIRY} The figures count them as kept.`,
  };

const ifLapsedFact = ({ lapsed }, { movesRate, hasExpired }) =>
  movesRate &&
  lapsed.toReach && {
    id: "rateIfLapsed",
    rowId: "lapsedrateToReach",
    text: `${hasExpired ? "Without the expired points" : "If the points lapse"}, it takes ${formatPoints(lapsed.toReach.rate)} a month.`,
  };

/** Facts about expiry rules: those that are `urgent`, because they change the answer, and `others`. */
export const expiryFacts = (plan, { origins }) => {
  const effect = lapseEffect(plan);
  const {
    lapses,
    cause,
    hasExpired,
    expiredInUse,
    movesMonth,
    closesWindow,
    movesTransfers,
  } = effect;
  const isUrgent = hasExpired || movesMonth || closesWindow || movesTransfers;
  const main = cause && {
    ...lapseFact(plan, cause, effect),
    short: shortForLapse(plan, effect),
  };
  return {
    urgent: [
      expiredInUse &&
        expiredInUse !== cause && {
          ...lapseFact(plan, expiredInUse, effect),
          short: countsExpired(expiredInUse),
        },
      closesWindow && untilLapseFact(plan, effect),
      isUrgent && main,
    ],
    others: [
      !isUrgent && main,
      ifLapsedFact(plan, effect),
      ...lapses
        .filter((lapse) => lapse !== cause && lapse !== expiredInUse)
        .map((lapse) => lapseFact(plan, lapse, effect)),
      ...keptAliveFacts(plan, effect),
      unknownExpiryFact({ origins, account: plan.account }),
    ],
  };
};
