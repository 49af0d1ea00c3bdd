import { journeys } from "../__tests__/journeys/workings";
import { testJourneys } from "./appTest";

testJourneys(journeys);
