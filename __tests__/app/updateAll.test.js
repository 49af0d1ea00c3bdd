import { journeys } from "../journeys/updateAll";
import { app } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));
