import { journeys } from "../__tests__/journeys/acceptance";
import { testJourneys } from "./appTest";

testJourneys(journeys);
