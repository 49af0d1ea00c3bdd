import { pricedWait } from "../../plan/horizons";
import { CONFIRM_WITH_PROGRAMME } from "../disclaimer";
import { tellHalves } from "../halves";
import { effectText, monthName, sentences } from "../phrases";
import { factsOf } from "../resultFacts";
import { theAnswer } from "./answer";
import { theAssumption } from "./assumption";
import { closesWindow } from "./clauses";
import { theReasons } from "./reasons";

const theCost = (plan) => {
  const wait = pricedWait(plan);
  if (!wait) return null;
  const until =
    wait.kind === "year" ? "a year" : `until ${monthName(plan, wait.t)}`;
  const half = ({ name, amount, text }) =>
    `${name} ${amount ? effectText(plan, amount) : "costs nothing"}. ${text}`;
  return sentences(
    wait.kind !== "booking" && "Booking today has no cost of waiting.",
    `Waiting ${until} ${effectText(plan, wait.waitingCostUsd)}, in two parts.`,
    ...tellHalves(plan).map(half),
  );
};

const TOLD_ELSEWHERE = ["today", "cash"];

const theNextStep = (plan) => {
  const facts = factsOf(plan).filter(({ id }) => !TOLD_ELSEWHERE.includes(id));
  const { booking, reach, cash } = plan;
  const hasDeadline = facts.some((fact) => fact.deadline || closesWindow(fact));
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
