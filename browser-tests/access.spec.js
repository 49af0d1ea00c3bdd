import { aVerdict, fullExample, NOTHING } from "../__tests__/support/records";
import { testScreens } from "./screenChecks";

const graded = aVerdict({
  id: "v2",
  status: "wrong",
  actualMonth: "2027-05",
  paidCash: false,
});
const FULL = {
  data: fullExample({ verdicts: [aVerdict(), graded] }),
  pro: true,
};
const FREE = { data: FULL.data };
const TOKYO = ["Trips", "Tokyo"];

const SCREENS = {
  "welcome-1": [{}, [], "You type the balances"],
  "welcome-2": [{}, ["Next"], "Two lines"],
  "welcome-3": [{}, ["Next", "Next"], "Arithmetic, not advice"],
  "currencies-empty": [{ data: NOTHING }, [], "Add the points"],
  "currencies-damaged": [{ ...FULL, raw: { trips: "{" } }, [], "are damaged"],
  currencies: [FREE, [], "Loses"],
  "currency-add": [FREE, ["Add currency", "Save"], "Enter a name."],
  calendar: [
    FULL,
    [
      "Hôtel Étoile",
      "Edit currency",
      "Calendar for Last activity date",
      "Next month",
    ],
    "Apr",
  ],
  "currency-detail": [FULL, ["Hôtel Étoile"], "Cost at expiry"],
  "currency-workings": [
    FULL,
    ["Sky Miles Club", "Earning rate"],
    "First update used",
  ],
  sheet: [FULL, ["Hôtel Étoile", "Update balance"], "New balance"],
  dialog: [FULL, ["Settings", "Erase all data"], "cannot be undone"],
  trips: [FREE, ["Trips"], "1 trip hidden"],
  compare: [FULL, ["Trips", "Compare"], "count the same"],
  "trip-edit": [
    FULL,
    [...TOKYO, "Edit trip", "Pay with: Sky Miles Club"],
    "Hôtel Étoile",
  ],
  "trip-result": [FULL, TOKYO, "Bookable"],
  "what-moves": [FULL, [...TOKYO, "What moves the month"], "Inflation doubled"],
  "month-table": [FULL, [...TOKYO, "Month by month"], "18,245 short"],
  workings: [FULL, [...TOKYO, "How this was worked out"], "Assumptions"],
  "workings-row": [FULL, [...TOKYO, "Award inflation"], "Assumptions"],
  "verdict-workings": [
    FULL,
    ["Log", "How this was worked out"],
    "that day's figures",
  ],
  history: [FREE, ["History"], "hidden"],
  log: [FULL, ["Log"], "Month test"],
  outcome: [FULL, ["Log", "Record outcome"], "I paid cash"],
  settings: [FULL, ["Settings"], "Reminders need the phone app."],
  paywall: [FREE, ["Settings", "Subscription"], "sandbox"],
  "burn-order": [FULL, ["Burn Order"], "Ahead of"],
  "transfer-paths": [FULL, ["Transfer Paths"], "The whole price"],
  "link-edit": [
    FULL,
    ["Transfer Paths", "Hôtel Étoile to Sky Miles Club"],
    "Points sent",
  ],
  "second-opinion": [FULL, [...TOKYO, "Second Opinion"], "What waiting costs"],
};

testScreens(SCREENS);
