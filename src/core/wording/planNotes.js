import {
  expiryFact,
  UNKNOWN_EXPIRY,
  valueTrend,
} from "../currency/currencyWords";
import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import {
  countOf,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";

const priceTrend = (inflationPct) =>
  inflationPct === 0
    ? "The award price is flat: inflation is 0% a year."
    : `The award price falls ${formatPercent(-inflationPct)} a year.`;

/** Why the points are worth holding, and what pulls the other way. Null when they are not. */
export const tellHolding = ({
  answer,
  inputs,
  booking,
  expiryUnknown,
  dollarSign,
}) => {
  if (!answer.worthHolding) return null;
  const {
    annualDriftPct: drift,
    awardInflationPct: inflation,
    expiryDate,
    today,
  } = inputs;
  const costing = (cost) =>
    cost > 0
      ? `, which costs ${formatUsd(cost, dollarSign)} by ${formatMonth(booking.month)}`
      : "";
  const against = [
    inflation > 0 &&
      `The award price still rises ${formatPercent(inflation)} a year${costing(booking?.inflationCostUsd)}.`,
    drift > 0 &&
      `Your points still lose ${formatPercent(drift)} of their value a year${costing(booking?.devaluationCostUsd)}.`,
    expiryDate && expiryFact(expiryDate, today),
    expiryUnknown && UNKNOWN_EXPIRY,
  ];
  return {
    rowId: "worthHolding",
    reason: [
      drift <= 0 && valueTrend(drift),
      inflation <= 0 && priceTrend(inflation),
    ]
      .filter(Boolean)
      .join(" "),
    against: against.filter(Boolean).join(" "),
  };
};

const targetText = ({ target, goneFrom, inputs }) => {
  const { t, outside, shortfall, rate } = target;
  if (outside) return `It ${outside}, so there is no shortfall to show.`;
  const ifAlive =
    t >= goneFrom && inputs.balance > 0 ? ", if the points are kept alive" : "";
  if (shortfall === 0) return `You would hold enough points then${ifAlive}.`;
  const closing =
    rate === null
      ? "No month is left to earn them in."
      : `Earning ${formatPoints(rate)} a month would reach it${ifAlive}.`;
  return shortfall === null
    ? closing
    : `You would be ${countOf(shortfall, "point")} short. ${closing}`;
};

/** Facts that qualify the answer: a target month, a closing window, an expiry still to come. */
export const tellNotes = (plan) => {
  const {
    target,
    lastBookable,
    inputs,
    lapse,
    goneFrom,
    expiryUnknown,
    answer,
  } = plan;
  const expiresLater =
    !lapse && goneFrom <= HORIZON_MONTHS && inputs.balance > 0;
  return [
    lastBookable && {
      rowId: "lastBookable",
      title: `Last bookable month: ${formatMonth(lastBookable.month)}`,
      text: "After that, the award price is above your points again.",
    },
    target && {
      rowId: "target",
      title: `Target month: ${formatMonth(inputs.targetMonth)}`,
      text: targetText(plan),
    },
    // The holding note states the expiry itself.
    !answer.worthHolding &&
      (expiresLater || expiryUnknown) && {
        rowId: null,
        title: "Expiry",
        text: `${expiryUnknown ? UNKNOWN_EXPIRY : expiryFact(inputs.expiryDate, inputs.today)} The figures here count them as kept alive.`,
      },
  ].filter(Boolean);
};
