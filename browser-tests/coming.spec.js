import { journeys } from "../__tests__/journeys/coming";
import { pressAll, typeAll } from "../__tests__/journeys/steps";
import { example } from "../__tests__/support/records";
import { testScreens } from "./screenChecks";
import { testJourneys } from "./appTest";

testJourneys(journeys);

const START = { data: example() };
const OPEN = ["Trips", "Tokyo", "Add what is coming"];

testScreens({
  "coming-tried": [
    START,
    async (app) => {
      await pressAll(app, ...OPEN);
      await typeAll(app, { Points: "20k", Month: "Apr 2027" });
    },
    "Tokyo, with this",
  ],
  "coming-price": [START, [...OPEN, "New price"], "such as +20%"],
});
