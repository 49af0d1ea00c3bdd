import { journeys } from "../__tests__/journeys/transfers";
import { testJourneys } from "./appTest";

testJourneys(journeys);
