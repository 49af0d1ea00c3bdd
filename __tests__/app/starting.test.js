import { journeys } from "../journeys/starting";
import { app } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) => journey(app));
