import { acceptance } from "../journeys/acceptance";
import { app } from "../support/nativeApp";

test.each(Object.entries(acceptance))("%s", (name, journey) => journey(app));
