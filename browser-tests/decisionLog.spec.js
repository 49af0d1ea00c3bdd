import { journeys, WITH_TRANSFER } from "../__tests__/journeys/decisionLog";
import { aVerdict, example } from "../__tests__/support/records";
import { testJourneys } from "./appTest";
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

testScreens({
  "log-overdue": [LOGGED, ["Log"], "Did you book?"],
  "outcome-change": [LOGGED, ["Log", "Change outcome"], "Clear outcome"],
  booking: [LOGGED, BOOKING, "New balance"],
  "booking-transfer": [WITH_TRANSFER, BOOKING, "Sent from"],
});
