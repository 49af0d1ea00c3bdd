import { cautiousPlan } from "../plan/cautiousPlan";
import { oncePer } from "../records/lookup";
import { datedFacts } from "./datedFacts";
import { expiryFacts } from "./expiryFacts";
import {
  cashFact,
  idleSourceFacts,
  targetFact,
  todayFact,
  unansweredFact,
  yearRateFact,
} from "./progressFacts";
import { windowFacts } from "./windowFacts";

const MOST_BESIDE_VERDICT = 2;

/**
 * What a result says in sentences: the one or two that `lead`, beside the verdict, and the other `notes`.
 *
 * A fact is `{ id, text }`. It opens its workings' `rowId`, a `month` t or a `currencyId`. It may have a
 * `title`, be a warning (`isWarning`), name the currency whose activity would help (`activityOf`),
 * and set a `deadline`. One that qualifies the answer has a `short` form, for lists and the log.
 */
export const tellResult = oncePer((plan) => {
  const cautious = cautiousPlan(plan);
  const expiry = expiryFacts(cautious, plan);
  const { deadlines, overtaking, missedRise, otherRises, reopening } =
    windowFacts(cautious);
  // Whatever must be done soonest comes first. A rise that closes the window stays with it.
  const [lapseDay, windowDay] = [expiry.urgent, deadlines].map(
    (facts) => facts.find(Boolean)?.deadline ?? "",
  );
  const windowIsFirst = windowDay && lapseDay && windowDay < lapseDay;
  const pressing = (
    windowIsFirst
      ? [...deadlines, ...expiry.urgent]
      : [...expiry.urgent, ...deadlines]
  ).filter(Boolean);
  const dated = datedFacts(plan);
  const today = todayFact(plan);
  const candidates = [
    plan.cash.cashIsCheaper && cashFact(plan),
    ...pressing,
    unansweredFact(plan),
    ...dated.filter(({ isPressing }) => isPressing),
    !plan.cash.cashIsCheaper && today,
    overtaking,
    yearRateFact(plan),
    missedRise,
  ].filter(Boolean);
  const room =
    plan.cash.cashIsCheaper && !pressing.length ? 1 : MOST_BESIDE_VERDICT;
  return {
    lead: candidates.slice(0, room),
    notes: [
      ...candidates.slice(room).filter((fact) => fact !== today),
      ...otherRises,
      reopening,
      targetFact(plan),
      ...dated.filter(({ isPressing }) => !isPressing),
      ...idleSourceFacts(plan),
      ...expiry.others,
    ].filter(Boolean),
  };
});

export const factsOf = (plan) => {
  const { lead, notes } = tellResult(plan);
  return [...lead, ...notes];
};
