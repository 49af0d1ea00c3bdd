const routes = {
  welcome: "Welcome",
  tabs: "Tabs",
  currencies: "Currencies",
  trips: "Trips",
  history: "History",
  log: "Log",
  settings: "Settings",
  currencyEdit: "CurrencyEdit",
  currencyDetail: "CurrencyDetail",
  currencyWorkings: "CurrencyWorkings",
  tripEdit: "TripEdit",
  tripResult: "TripResult",
  tripWorkings: "TripWorkings",
  fixedWorkings: "FixedWorkings",
  outcomeEdit: "OutcomeEdit",
  paywall: "Paywall",
  burnOrder: "BurnOrder",
  transferPaths: "TransferPaths",
  linkEdit: "LinkEdit",
  secondOpinion: "SecondOpinion",
};

export default routes;
