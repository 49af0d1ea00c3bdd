import { journeys } from "../journeys/sheets";
import { app } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));
