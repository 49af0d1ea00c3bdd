import routes from "@config/routes";
import { loadLate } from "@utils/loadLate";
import Currencies from "./Main/currencies/Currencies";

export { default as Crashed } from "./Crashed";

// Only the first list loads with the app. Every other screen's code waits until it is opened.
export const Welcome = loadLate(() => import("./FirstRun/Welcome"));

export const tabScreens = {
  [routes.currencies]: Currencies,
  [routes.trips]: loadLate(() => import("./Main/trips/Trips")),
  [routes.history]: loadLate(() => import("./Main/history/History")),
  [routes.log]: loadLate(() => import("./Main/log/DecisionLog")),
  [routes.settings]: loadLate(() => import("./Main/settings/Settings")),
};

export const pushedScreens = {
  [routes.currencyEdit]: loadLate(
    () => import("./Main/currencies/CurrencyEdit"),
  ),
  [routes.currencyDetail]: loadLate(
    () => import("./Main/currencies/CurrencyDetail"),
  ),
  [routes.currencyWorkings]: loadLate(
    () => import("./Main/workings/CurrencyWorkings"),
  ),
  [routes.tripEdit]: loadLate(() => import("./Main/trips/TripEdit")),
  [routes.tripResult]: loadLate(() => import("./Main/result/TripResult")),
  [routes.tripWorkings]: loadLate(() => import("./Main/workings/TripWorkings")),
  [routes.sideWorkings]: loadLate(() => import("./Main/result/SideWorkings")),
  [routes.verdictWorkings]: loadLate(
    () => import("./Main/log/VerdictWorkings"),
  ),
  [routes.balanceImport]: loadLate(() => import("./Main/sheets/BalanceImport")),
  [routes.updateAll]: loadLate(() => import("./Main/updateAll/UpdateAll")),
  [routes.example]: loadLate(() => import("./Main/example/ExampleResult")),
  [routes.exampleWorkings]: loadLate(
    () => import("./Main/example/ExampleWorkings"),
  ),
  [routes.changeEdit]: loadLate(() => import("./Main/coming/ChangeEdit")),
  [routes.bookingEdit]: loadLate(() => import("./Main/log/BookingEdit")),
  [routes.outcomeEdit]: loadLate(() => import("./Main/log/OutcomeEdit")),
  [routes.paywall]: loadLate(() => import("./Main/subscription/Paywall")),
  [routes.burnOrder]: loadLate(() => import("./Main/burnOrder/BurnOrder")),
  [routes.transferPaths]: loadLate(
    () => import("./Main/transfers/TransferPaths"),
  ),
  [routes.linkEdit]: loadLate(() => import("./Main/transfers/LinkEdit")),
  [routes.secondOpinion]: loadLate(() => import("./Main/result/SecondOpinion")),
};
