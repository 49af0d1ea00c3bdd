import { journeys } from "../__tests__/journeys/tripResult";
import { testJourneys } from "./appTest";

testJourneys(journeys);
