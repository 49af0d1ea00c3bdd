export { doubtEdit } from "./priceDoubts";
export {
  countLinks,
  dropTrip,
  orderTrips,
  putPriceChange,
  putTrip,
} from "./tripEdits";
export {
  changedTripFields,
  INFLATION_HINT,
  newTripFields,
  tripForm,
} from "./tripForms";
export {
  cashCode,
  sortOutPrices,
  tellCashFields,
  textsForCurrency,
} from "./typedPrices";
