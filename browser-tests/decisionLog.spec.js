import {
  journeys,
  nearExpiry,
  WITH_TRANSFER,
} from "../__tests__/journeys/decisionLog";
import { addUpdate, pressAll } from "../__tests__/journeys/steps";
import { aVerdict, example } from "../__tests__/support/records";
import { test, testJourneys } from "./appTest";
import { driveApp } from "./driveApp";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const paidCash = aVerdict({
  id: "v2",
  status: "right",
  actualMonth: "2027-02",
  paidCash: true,
});
const LOGGED = {
  data: example({
    verdicts: [paidCash, aVerdict()],
    trip: { awardPoints: 30000 },
  }),
  now: "2027-05-10T12:00:00Z",
};
const BOOKING = ["Trips", "Tokyo", "I booked this"];

test("an untouched new balance follows what another tab adds", async ({
  app,
  context,
}) => {
  await app.start({ data: example({ trip: { awardPoints: 38000 } }) });
  await pressAll(app, ...BOOKING);
  await app.seeValue("New balance", "2,000");
  const other = driveApp(await context.newPage());
  await other.page.goto("/");
  await other.press("Sky Miles Club");
  await addUpdate(other, "46000");
  await app.seeValue("New balance", "8,000");
  await app.see("Your last balance was 46,000.");
  await app.press("Save");
  await app.seeStored("currencies", [{ balance: 8000 }]);
});

testScreens({
  "booking-no-activity": [
    nearExpiry({ name: "Flying Blue" }),
    BOOKING,
    "counts only earning",
  ],
  "log-overdue": [LOGGED, ["Log"], "Did you book?"],
  "outcome-change": [LOGGED, ["Log", "Change outcome"], "Clear outcome"],
  booking: [LOGGED, BOOKING, "New balance"],
  "booking-transfer": [WITH_TRANSFER, BOOKING, "Sent from"],
});
