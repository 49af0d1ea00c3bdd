export { putComing, tryComing } from "./comingEdits";
export { comingForm, priceBefore, validValues } from "./comingForm";
export { listComing } from "./comingWords";
