import { describeCurrency, planTrip } from "../../src/core/index";
import cases from "../fixtures/plans.json";

/** Every field of every worked case that the core gets wrong. Needs no test runner, so it runs on Hermes too. */
export const caseMisses = () =>
  cases.flatMap(({ name, input, trip, currency }) => {
    const plan = planTrip(input).answer;
    // The cases print this one figure to six places.
    const actual = {
      trip: {
        ...plan,
        redemptionCents: Number(plan.redemptionCents.toFixed(6)),
      },
      currency: describeCurrency({ ...input, currencyId: "c1" }).answer,
    };
    return Object.entries({ trip, currency }).flatMap(([part, expected]) =>
      Object.keys(expected)
        .filter((key) => !Object.is(actual[part][key], expected[key]))
        .map(
          (key) =>
            `${name}: ${part}.${key} is ${actual[part][key]}, not ${expected[key]}`,
        ),
    );
  });

export const CASE_COUNT = cases.length;
