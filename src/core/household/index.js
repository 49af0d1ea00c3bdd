export { answerCells, compareRow, tellOrder, tellWindow } from "./compare";
export { sharedPoints } from "./sharedPoints";
