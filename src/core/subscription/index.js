export {
  canAddTrip,
  FREE_LIMITS,
  isProAt,
  visibleHistory,
  visibleTrips,
  visibleVerdicts,
  withoutPro,
} from "./access";
export { tellSubscription } from "./subscriptionWords";
