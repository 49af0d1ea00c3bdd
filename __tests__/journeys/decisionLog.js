import {
  anUpdate,
  aVerdict,
  example,
  MONTHLY_UPDATES,
} from "../support/records";
import { pressAll, seeAll } from "./steps";

export const journeys = {
  "a verdict is graded automatically, and a recorded outcome replaces the grade":
    async (app) => {
      const later = anUpdate("2027-04-02", 45000, {
        enteredAt: "2027-04-02T12:00:00.000Z",
      });
      await app.start({
        data: example({
          verdicts: [aVerdict()],
          balanceUpdates: [...MONTHLY_UPDATES, later],
        }),
        now: "2027-04-03T12:00:00Z",
      });
      await app.press("Log");
      await seeAll(
        app,
        /^Right$/,
        "Graded automatically",
        "predicted Mar 2027, actual Apr 2027",
      );
      await pressAll(app, "Record outcome", "I paid cash", "Save");
      await seeAll(app, /^Wrong$/, "Cash test failed");
      await app.seeNo("Graded automatically");
    },
};
