import { formatDay, formatMonth } from "../dates/format";
import { countOf, formatPoints, formatUsd } from "../numbers/format";
import { programmeAgainstNoExpiry } from "../programmes/listedRule";
import { rateStartsOn } from "./earningRate";
import { findOddChanges } from "./oddChanges";

// What the app asks about a balance, in words. Each names its currency, since a
// result can depend on several.

const ODD_WORDS = {
  drop: {
    title: "Was this a redemption or transfer?",
    effect:
      "Points that were spent, moved or expired are left out of your earning rate. Any other drop lowers it.",
    oneOff: "Yes, I spent or moved them",
    amount: "Yes, and I know the amount",
    ordinary: "No, it was something else",
  },
  rise: {
    title: "Was this a one-off?",
    effect:
      "A bonus or a transfer is left out of your earning rate. Regular earning raises it.",
    oneOff: "Yes, a bonus or transfer",
    amount: "Yes, and I know the amount",
    ordinary: "No, it was regular earning",
  },
  remainder: {
    title: "Is the one-off's amount right?",
    effect: "What is left over counts in your earning rate.",
    oneOff: "The whole change was a one-off",
    amount: "Correct the amount",
    ordinary: "The amount is right",
  },
};

/** The `title` and `message`, and the `choices`, whose values are "oneOff", "amount" and "ordinary". */
export const tellOddChange = ({ update, before, oneOff, points }, name) => {
  const direction = points < 0 ? "drop" : "rise";
  const words = ODD_WORDS[oneOff ? "remainder" : direction];
  const since =
    before.date === update.date ? "before" : `on ${formatDay(before.date)}`;
  const apart = oneOff
    ? `, apart from the ${formatPoints(Math.abs(oneOff))} ${oneOff < 0 ? "spent" : "received"}`
    : "";
  return {
    title: words.title,
    message: `${name} was ${countOf(Math.abs(points), "point")} ${points < 0 ? "lower" : "higher"} on ${formatDay(update.date)} than ${since}${apart}: ${formatPoints(before.balance)}, then ${formatPoints(update.balance)}. ${words.effect}`,
    choices: ["oneOff", "amount", "ordinary"].map((value) => ({
      value,
      label: words[value],
    })),
  };
};

const nameChange = ({ kind, points, month, label }) =>
  `${countOf(points, "point")}${label ? ` (${label})` : ""} to ${kind === "arrive" ? "arrive" : "be spent"} in ${formatMonth(month)}`;

export const tellMatch = (change) => ({
  title: "Is this the one you expected?",
  message: `You expected ${nameChange(change)}. If this is it, it comes off what is coming, so that it does not count twice.`,
  choices: [
    { label: "Yes, this is it", value: true },
    { label: "No, that is still to come", value: false, look: "quiet" },
  ],
});

export const tellOverdueChange = (change, name) => ({
  title: "Did this happen?",
  text: `${name}: you expected ${nameChange(change)}. That month has passed, so no plan counts it. If your balance already includes it, remove it.`,
});

export const tellSetAside = ({ balance, date }, name) => ({
  title: "A balance is dated in the future",
  text: `${name} has a balance of ${formatPoints(balance)} dated ${formatDay(date)}, so it is not counted. Correct its date or delete it, or check this device's clock.`,
});

export const tellExpired = ({ kind, points, costUsd, date }, name, sign) => ({
  title:
    kind === "batch"
      ? `Is the batch of ${formatPoints(points)} gone?`
      : "Are these points gone?",
  text: `${kind === "batch" ? "A batch of " : ""}${countOf(points, "point")} in ${name}, worth ${formatUsd(costUsd, sign)}, expired on ${formatDay(date)}. Check your account: the programme may have kept them.`,
});

export const tellBatchCheck = (name) => ({
  title: "Check your batches",
  text: `You spent points from ${name}. Programmes usually take those that expire soonest, so a batch may now be smaller or gone.`,
});

/** The latest unanswered odd change, if it is recent enough to touch the rate. */
export const oddChangeInRate = (updates, today) => {
  const [odd] = findOddChanges(updates);
  return odd?.before.date < rateStartsOn(today) ? undefined : odd;
};

/**
 * What is open about a described currency, the first of each kind. For a
 * result, an odd change that is too old to touch the rate is left out.
 */
export const openQuestions = (description, { forResult }) => {
  const { currency, updates, setAside, deadlines, movements, today } =
    description;
  return {
    setAside: setAside[0],
    odd: forResult
      ? oddChangeInRate(updates, today)
      : findOddChanges(updates)[0],
    expired: deadlines.isExpired ? deadlines.rule : deadlines.passed[0],
    listed: programmeAgainstNoExpiry(description),
    overdue: movements.overdue[0],
    checksBatches:
      Boolean(currency.batchesUnchecked) && deadlines.batches.length > 0,
  };
};
