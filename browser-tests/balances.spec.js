import { journeys } from "../__tests__/journeys/balances";
import { testJourneys } from "./appTest";

testJourneys(journeys);
