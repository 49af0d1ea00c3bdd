import { journeys } from "../__tests__/journeys/subscription";
import { asDocument, example } from "../__tests__/support/records";
import { testJourneys } from "./appTest";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const ENDED = asDocument({
  isPro: true,
  plan: "monthly",
  expiresAt: "2026-12-01T12:00:00Z",
});

testScreens({
  "paywall-ended": [
    { data: example(), raw: { entitlement: ENDED, sandboxBilling: ENDED } },
    ["Settings", "Subscription", "Manage"],
    "nothing to cancel",
  ],
});
