export {
  canAddTrip,
  FREE_LIMITS,
  isProAt,
  visibleHistory,
  visibleTrips,
  visibleVerdicts,
} from "./access";
export { tellSubscription } from "./subscriptionWords";
