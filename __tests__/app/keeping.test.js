import { keeping } from "../journeys/keeping";
import { app } from "../support/nativeApp";

test.each(Object.entries(keeping))("%s", (name, journey) => journey(app));
