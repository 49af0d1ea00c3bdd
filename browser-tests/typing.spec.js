import { journeys } from "../__tests__/journeys/typing";
import { testJourneys } from "./appTest";

testJourneys(journeys);
