import { journeys } from "../journeys/acceptance";
import { fromFormatOne } from "../support/formatOne";
import { app } from "../support/nativeApp";

test.each(Object.entries(journeys))("%s", (name, journey) =>
  journey(fromFormatOne(app)),
);
