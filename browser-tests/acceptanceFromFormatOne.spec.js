import { journeys } from "../__tests__/journeys/acceptance";
import { fromFormatOne } from "../__tests__/support/formatOne";
import { test } from "./appTest";

for (const [name, journey] of Object.entries(journeys))
  test(name, ({ app }) => journey(fromFormatOne(app)));
