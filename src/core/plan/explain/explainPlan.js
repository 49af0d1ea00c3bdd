import { HORIZON_MONTHS } from "../../limits";
import { formatCentsBeside, formatPercent } from "../../numbers/format";
import { monthName } from "../../wording/phrases";
import { labelVerdict } from "../../wording/verdictLabel";
import { cautiousPlan } from "../cautiousPlan";
import { pricedWait } from "../horizons";
import { isHeldKnown } from "../projection";
import { costOfWaiting } from "../waitingCost";
import { assumptionRows } from "./assumptions";
import { cashRows } from "./cashRows";
import { lapseRows } from "./lapseRows";
import { entryRows } from "./ledgerRows";
import { costRows, heldAndPriceRows, priceRow } from "./monthRows";
import { closingRows, reachRows, riseRows } from "./reachRows";
import { inSection, withPrefix } from "./sections";
import { targetRows } from "./targetRows";
import { transferRows } from "./transferRows";

/** A section for each of the outcome's ledgers that has more than earning in it by month t. */
const ledgerSections = (outcome, t) =>
  [
    outcome,
    ...outcome.sources.map((source) => ({
      ...source,
      rate: source.account.rate,
    })),
  ].flatMap((each, at) =>
    inSection(
      `${each.account.name}, from today to ${monthName(outcome, t)}`,
      withPrefix(`ledger${at}`, entryRows(outcome, each, t)),
    ),
  );

const waitSections = (plan) => {
  const { booking, dollarSign } = plan;
  if (!booking) return [];
  const wait = pricedWait(plan);
  return [
    inSection(
      "Cost of waiting",
      withPrefix("waiting", costRows(plan, booking, dollarSign)),
    ),
    wait.kind === "year"
      ? inSection(
          "If you wait a year",
          withPrefix("year", [
            priceRow(plan, wait.t),
            costRows(plan, wait, dollarSign),
          ]),
        )
      : [],
  ].flat();
};

const verdictRows = (plan) => {
  const { trip, cash, worthHolding, steps } = plan;
  const { redemptionCents, pointCents } = cash;
  return [
    {
      id: "worthHolding",
      label: "Worth holding",
      formula:
        steps.length > 1
          ? "yes when drift is 0% or less, or when award inflation is 0% or less and no later price is above today's"
          : "yes when drift or award inflation is 0% or less",
      result: worthHolding ? "Yes" : "No",
      note: `Drift is ${formatPercent(trip.annualDriftPct)} and award inflation is ${formatPercent(trip.awardInflationPct)}.`,
    },
    {
      id: "verdict",
      label: "Verdict",
      formula:
        "the first that applies: cash is cheaper, the points are worth holding, there are enough today, or there are too few",
      result: labelVerdict(plan).label,
      note: `A point buys ${formatCentsBeside(redemptionCents, pointCents)} here, against your ${formatCentsBeside(pointCents, redemptionCents)}.`,
    },
  ];
};

/** A plan's workings, in reading order. With `most`, only the first so many are made. */
export const explainPlan = (plan, most = Infinity) => {
  const { booking, toReach, origins, dollarSign } = plan;
  const cautious = cautiousPlan(plan);
  const caveat = cautious.assumesNoEarning ? ", earning nothing" : "";
  return [
    () => assumptionRows(plan),
    () => origins?.earning.rows ?? [],
    () => ledgerSections(plan, booking?.t ?? (toReach ? HORIZON_MONTHS : 0)),
    () => inSection("Earliest month", reachRows(plan)),
    () =>
      inSection(
        "Transfers",
        withPrefix("transfer", transferRows(plan, dollarSign)),
      ),
    () => inSection(`Last bookable month${caveat}`, closingRows(cautious)),
    () => inSection("The announced price", riseRows(cautious)),
    () => waitSections(plan),
    () => inSection(`If the points lapse${caveat}`, lapseRows(cautious)),
    () => inSection("Target month", targetRows(plan)),
    () => inSection("Points against cash", cashRows(plan, dollarSign)),
    () => inSection("Verdict", verdictRows(plan)),
  ]
    .reduce(
      (rows, make) => (rows.length < most ? rows.concat(make()) : rows),
      [],
    )
    .slice(0, most);
};

/** The workings of any month that the chart or the table shows. */
export const monthWorkings = (plan, t) => [
  ...(isHeldKnown(plan, t) ? ledgerSections(plan, t) : []),
  ...inSection(
    `Waiting until ${monthName(plan, t)}`,
    withPrefix("month", [
      heldAndPriceRows(plan, t),
      costRows(plan, costOfWaiting(plan, t), plan.dollarSign),
    ]),
  ),
];
