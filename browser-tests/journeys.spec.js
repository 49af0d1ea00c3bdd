import { acceptance } from "../__tests__/journeys/acceptance";
import { editing } from "../__tests__/journeys/editing";
import { keeping } from "../__tests__/journeys/keeping";
import { test } from "./appTest";

for (const [name, journey] of Object.entries({
  ...acceptance,
  ...editing,
  ...keeping,
})) {
  test(name, ({ app }) => journey(app));
}
