import { journeys } from "../__tests__/journeys/decisionLog";
import { testJourneys } from "./appTest";

testJourneys(journeys);
