import { visibleTrips } from "@core";
import { aTrip } from "../support/records";

test("the free plan keeps the oldest trip open, whatever the stored order", () => {
  const oldest = aTrip({ id: "old", createdAt: "2027-01-05T20:00:00+09:00" });
  expect(visibleTrips([aTrip(), oldest], false)).toEqual({
    shown: [oldest],
    hidden: 1,
  });
});
