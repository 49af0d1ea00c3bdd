import { journeys } from "../__tests__/journeys/backups";
import { testJourneys } from "./appTest";

testJourneys(journeys);
