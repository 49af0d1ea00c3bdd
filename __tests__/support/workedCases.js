import { describeCurrency, planTrip } from "../../src/core/index";
import households from "../fixtures/households.json";
import mixed from "../fixtures/mixed.json";
import plans from "../fixtures/plans.json";

export const CASES = [...plans, ...households, ...mixed];

export const answersTo = ({ input }) => {
  const plan = planTrip(input);
  const description = describeCurrency({
    ...input,
    currencyId: plan.currencyId,
  });
  // The cases print this one figure to six places.
  const redemptionCents = Number(plan.answer.redemptionCents.toFixed(6));
  return {
    plan,
    description,
    trip: { ...plan.answer, redemptionCents },
    currency: description.answer,
  };
};

/** Every field of every worked case that the core gets wrong. Needs no test runner, so it runs on Hermes too. */
export const caseMisses = () =>
  CASES.flatMap((workedCase) => {
    const actual = answersTo(workedCase);
    return ["trip", "currency"].flatMap((part) =>
      Object.entries(workedCase[part])
        .map(([key, value]) => [
          key,
          JSON.stringify(actual[part][key]),
          JSON.stringify(value),
        ])
        .filter(([, got, wanted]) => got !== wanted)
        .map(
          ([key, got, wanted]) =>
            `${workedCase.name}: ${part}.${key} is ${got}, not ${wanted}`,
        ),
    );
  });
