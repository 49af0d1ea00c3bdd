export { countLinks, orderTrips } from "../trips/tripEdits";
export { tripsBefore } from "../trips/order";
export { compareRow, tellWindow } from "./compare";
export { sharedPoints } from "./sharedPoints";
