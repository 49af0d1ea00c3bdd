export { compareRow, tellWindow } from "./compare";
export { sharedPoints } from "./sharedPoints";
