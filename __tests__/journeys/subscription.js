import { fullExample } from "../support/records";
import { pressAll, seeAll } from "./steps";

export const journeys = {
  "a trial ends, the plan ends and hides data, and subscribing again brings it back":
    async (app) => {
      await app.start({ data: fullExample() });
      await pressAll(app, "Settings", "Subscription", "Choose monthly");
      await app.see(
        "You have Pro, on the monthly plan, until 6 Feb 2027. Your free trial ends on 13 Jan 2027.",
      );
      await app.returnToForeground("2027-01-14T12:00:00Z");
      await app.see(/until 6 Feb 2027\.$/);
      await pressAll(app, "Trips", "Lisbon");
      await app.see("Points against cash");
      await app.returnToForeground("2027-02-07T12:00:00Z");
      await app.see("This needs Pro");
      app.expect(await app.stored("trips")).toHaveLength(2);
      await app.press("See Pro");
      await seeAll(
        app,
        "Free trial already used",
        "Pro ended on 6 Feb 2027.",
        "What Pro adds",
        "does not renew",
      );
      await app.press("Choose yearly");
      await app.see("Points against cash");
    },
};
