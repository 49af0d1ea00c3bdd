import { formatPercent, formatPoints } from "../numbers/format";
import { roundNearest, roundUp } from "../numbers/rounding";
import { solvePlan } from "./solvePlan";

const rerun = ({ inputs, dollarSign }, change) =>
  solvePlan({ ...inputs, ...change }, { dollarSign });

const earningAt =
  (label, factor) =>
  ({ earningRate }) => {
    if (earningRate === null) return null;
    const rate = roundNearest(earningRate * factor);
    return {
      label,
      detail: `${formatPoints(rate)} a month`,
      change: { earningRate: rate },
    };
  };

const inflationAt =
  (label, factor) =>
  ({ awardInflationPct }) => {
    const percent = awardInflationPct * factor + 0;
    return {
      label,
      detail: `${formatPercent(percent)} a year`,
      change: { awardInflationPct: percent },
    };
  };

const overnightRise = ({ awardPoints }) => {
  const price = roundUp(awardPoints * 1.2);
  return {
    label: "Price up 20% overnight",
    detail: `${formatPoints(price)} points`,
    change: { awardPoints: price },
  };
};

const SCENARIOS = [
  earningAt("Earning 25% lower", 0.75),
  earningAt("Earning 25% higher", 1.25),
  inflationAt("No award inflation", 0),
  inflationAt("Inflation doubled", 2),
  overnightRise,
];

/** The same plan, rerun with one estimate changed at a time. */
export const whatMovesTheMonth = (plan) =>
  SCENARIOS.map((scenario) => scenario(plan.inputs))
    .filter(Boolean)
    .map(({ label, detail, change }) => ({
      label,
      detail,
      plan: rerun(plan, change),
    }));

export const withBonus = (plan, bonus) => {
  const balance = plan.inputs.balance + bonus;
  return {
    label: `With ${formatPoints(bonus)} more`,
    detail: `${formatPoints(balance)} points today`,
    plan: rerun(plan, { balance, balanceDate: null }),
  };
};
