import { journeys } from "../journeys/decisionLog";
import { app } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));
