import { journeys } from "../__tests__/journeys/subscription";
import { testJourneys } from "./appTest";

testJourneys(journeys);
