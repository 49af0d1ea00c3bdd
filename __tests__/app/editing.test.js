import { editing } from "../journeys/editing";
import { app } from "../support/nativeApp";

test.each(Object.entries(editing))("%s", (name, journey) => journey(app));
