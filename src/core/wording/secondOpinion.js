import { tellStaleness } from "../currency/currencyWords";
import { HORIZON_MONTHS } from "../limits";
import {
  countOf,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { pricedWait } from "../plan/horizons";
import { jumpsOf } from "../plan/jumps";
import { lapseEffect } from "../plan/lapseEffect";
import { planWhatIf, whatIfsOf } from "../plan/whatIf";
import { formatDay } from "../dates/format";
import { tellCash } from "./cashWords";
import { CONFIRM_WITH_PROGRAMME } from "./disclaimer";
import { tellHalves } from "./halves";
import { tellHolding } from "./holding";
import { listed, monthName, pointsOf, sentences } from "./phrases";
import { sourceNames } from "./progressFacts";
import { tellResult } from "./resultFacts";
import { CANNOT_UNDO, tellTransfers } from "./transferWords";

const NOT_WITHIN = `not within ${HORIZON_MONTHS} months`;

const whenText = (outcome) => {
  if (!outcome.booking) return NOT_WITHIN;
  return outcome.booking.t
    ? `in ${monthName(outcome, outcome.booking.t)}`
    : "today";
};

const effectText = ({ dollarSign }, cost) =>
  `${cost < 0 ? "gains" : "costs"} ${formatUsd(Math.abs(cost), dollarSign)}`;

const monthAnswer = (plan) => {
  const { trip, booking, reach, schedule, answer, lapsed } = plan;
  if (reach === "waits_on_trip")
    return `There is no month for ${trip.name} yet, because ${schedule.blockedBy} comes first and has none.`;
  if (reach === "needs_rate")
    return `There is no month for ${trip.name} yet, because the app does not know how many points you earn.`;
  const { hasExpired } = lapseEffect(plan);
  if (!booking)
    return `${trip.name} is out of reach on points for the next ${HORIZON_MONTHS} months${hasExpired ? ", even if your expired points are restored" : ""}.`;
  const can = `You can book ${trip.name} with points ${whenText(plan)}${booking.transfers.length ? `, by transferring from ${sourceNames(booking.transfers)}` : ""}`;
  if (!answer.lapsesFirst) return `${can}.`;
  const without = lapsed.booking
    ? `it is ${monthName(plan, lapsed.booking.t)}, and the wait ${effectText(plan, lapsed.booking.waitingCostUsd)}`
    : lapsed.reach === "needs_rate"
      ? "the month depends on how many you earn"
      : `it is ${NOT_WITHIN}`;
  return `${can}, but only if the points are ${hasExpired ? "restored" : "kept alive"}. ${hasExpired ? "If they are gone" : "If they lapse"}, ${without}.`;
};

const deadlineText = (plan) => {
  const closing = tellResult(plan).lead.find(
    ({ id }) => id === "closing" || id === "untilLapse",
  );
  return (
    closing?.deadline &&
    `The last day for that is ${formatDay(closing.deadline)}${closing.id === "untilLapse" ? ", unless the points are kept alive" : ""}.`
  );
};

const theAnswer = (plan) =>
  sentences(
    plan.cash.cashIsCheaper &&
      `Cash is the cheaper way to pay for ${plan.trip.name}, by ${formatUsd(plan.cash.cashSavesUsd, plan.dollarSign)}.`,
    monthAnswer(plan),
    deadlineText(plan),
    plan.recommendation === "hold" && "Your points are worth holding.",
  );

const CHANGES = {
  arrive: (points, when) => `${points} arriving in ${when}`,
  spend: (points, when) => `${points} spent in ${when}`,
  expire: (points, when, { date }) =>
    `${points} expiring on ${formatDay(date)}`,
  book: (points, when, { label }) => `${points} going to ${label} in ${when}`,
};

const changesText = (plan) => {
  const changes = jumpsOf(plan)
    .filter(
      ({ kind, t, points }) =>
        CHANGES[kind] && points && t <= (plan.booking?.t ?? HORIZON_MONTHS),
    )
    .map((jump) =>
      CHANGES[jump.kind](
        pointsOf(plan, jump.account, Math.abs(jump.points)),
        monthName(plan, jump.t),
        jump,
      ),
    );
  return changes.length > 0 && `That allows for ${listed(changes)}.`;
};

const sendText = ({ account, link, sent, received }) =>
  `${formatPoints(sent)} from ${account.name}${received === sent ? "" : ` (${link.bonusPct ? `with its ${formatPercent(link.bonusPct)} bonus, ` : ""}that brings ${formatPoints(received)})`}`;

const sourceText = ({ account: { name, balance, rate } }) =>
  `${name} (${formatPoints(balance)}${rate ? `, earning ${formatPoints(rate)} a month` : ""})`;

const transfersText = (plan) => {
  const transfers = tellTransfers(plan);
  if (!transfers) return null;
  const { feesUsd } = plan.booking;
  return sentences(
    `To book, you would send ${listed(plan.booking.transfers.map(sendText))}${feesUsd ? `, with ${formatUsd(feesUsd, plan.dollarSign)} in fees` : ""}.`,
    ...transfers.remarks.slice(1),
    CANNOT_UNDO,
  );
};

const theReasons = (plan) => {
  const { account, months, rate, toReach, today } = plan;
  const holding = tellHolding(plan);
  return [
    sentences(
      `It costs ${countOf(months[0].price, "point")} today. You hold ${formatPoints(account.balance)} in ${account.name}${rate === null ? "" : `, and earn ${formatPoints(rate)} a month`}.`,
      plan.sources.length > 0 &&
        `You can also transfer from ${listed(plan.sources.map(sourceText))}.`,
      tellStaleness({ ...account, today }),
      changesText(plan),
      toReach &&
        `The least that gets you there is ${formatPoints(toReach.rate)} a month, in ${monthName(plan, toReach.t)}${lapseEffect(plan).movesRate ? ", and that counts on keeping points that an expiry rule takes" : ""}.`,
    ),
    transfersText(plan),
    sentences(
      tellCash(plan).text,
      !plan.cash.cashIsCheaper &&
        (plan.cash.isTie
          ? "So the two are level."
          : `So points ${plan.booking ? "are" : "would be"} the better value${plan.booking ? "" : ", if you had enough"}.`),
    ),
    holding &&
      sentences(
        holding.reason,
        "That is a reason to hold them.",
        holding.against &&
          `Against that: ${holding.against[0].toLowerCase()}${holding.against.slice(1)}`,
      ),
  ]
    .filter(Boolean)
    .join("\n\n");
};

const theCost = (plan) => {
  const wait = pricedWait(plan);
  if (!wait) return null;
  const until =
    wait.kind === "year" ? "a year" : `until ${monthName(plan, wait.t)}`;
  const half = ({ name, amount, text }) =>
    `${name} ${amount ? effectText(plan, amount) : "costs nothing"}. ${text}`;
  return sentences(
    wait.kind !== "booking" && "Booking today costs nothing extra.",
    `Waiting ${until} ${effectText(plan, wait.waitingCostUsd)}, in two parts.`,
    ...tellHalves(plan).map(half),
  );
};

const supposing = ({ id, arrival, detail }, changed) => {
  if (arrival)
    return [
      `the ${formatPoints(arrival.points)} points that you expect${arrival.label ? ` (${arrival.label})` : ""}`,
      "If they do not come",
    ];
  if (id === "overnight")
    return [
      "the award price",
      `If it jumped 20%, to ${formatPoints(changed.months[0].price)}`,
    ];
  return id.startsWith("inflation")
    ? [
        "award inflation",
        `At ${formatPercent(changed.trip.awardInflationPct)} a year`,
      ]
    : ["your earning rate", `At ${detail}`];
};

/** The what-if that moves the month furthest. */
const theAssumption = (plan) => {
  if (plan.reach === "waits_on_trip" || plan.reach === "needs_rate")
    return null;
  const monthOf = ({ booking }) => booking?.t ?? HORIZON_MONTHS + 1;
  const tried = whatIfsOf(plan).map((whatIf) => ({
    whatIf,
    changed: planWhatIf(plan, whatIf),
  }));
  const shift = ({ changed }) => Math.abs(monthOf(changed) - monthOf(plan));
  const most = tried.reduce((best, each) =>
    shift(each) > shift(best) ? each : best,
  );
  if (!shift(most))
    return plan.booking
      ? "No single estimate moves this: the month holds even if the price jumps 20%."
      : "No single estimate changes this: a little more earning, or a flat price, would not be enough.";
  const [subject, condition] = supposing(most.whatIf, most.changed);
  const { booking, reach } = most.changed;
  const result = booking
    ? `you could book ${whenText(most.changed)}`
    : reach === "unreachable"
      ? `you could not book within ${HORIZON_MONTHS} months`
      : "you would not have enough today";
  return `What matters most is ${subject}. ${condition}, ${result}.`;
};

const TOLD_ELSEWHERE = ["today", "cash"];

const theNextStep = (plan) => {
  const { lead, notes } = tellResult(plan);
  const facts = [...lead, ...notes].filter(
    ({ id }) => !TOLD_ELSEWHERE.includes(id),
  );
  const { booking, reach, cash } = plan;
  const hasDeadline = facts.some(({ deadline }) => deadline);
  return sentences(
    reach === "needs_rate" &&
      "Type what you earn a month on the trip's result, or add an older balance.",
    reach === "waits_on_trip" &&
      `Start with ${plan.schedule.blockedBy}, or stop booking it first.`,
    cash.cashIsCheaper && "Paying cash needs no wait.",
    ...facts.map(({ title, text }) => (title ? `${title}. ${text}` : text)),
    !hasDeadline &&
      booking &&
      !cash.cashIsCheaper &&
      (booking.t
        ? `Look again in ${monthName(plan, booking.t)}.`
        : "Nothing that you have entered sets a deadline."),
    CONFIRM_WITH_PROGRAMME,
  );
};

/** The plan as a friend would put it: `{ title, text }` parts that need no other screen. */
export const secondOpinion = (plan) =>
  [
    { title: "The answer", text: theAnswer(plan) },
    { title: "Why", text: theReasons(plan) },
    { title: "What waiting costs", text: theCost(plan) },
    { title: "How sure this is", text: theAssumption(plan) },
    { title: "What comes next", text: theNextStep(plan) },
  ].filter(({ text }) => text);
