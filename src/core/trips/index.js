export { tellSharedPoints } from "./compare";
export { dropTrip, putTrip } from "./tripEdits";
export {
  cashCode,
  exchangePreview,
  isForeignCode,
  respellPrice,
  tripForm,
} from "./tripForms";
