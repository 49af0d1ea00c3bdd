import { describeCurrency, formatDay } from "../../src/core/index";
import { aCurrency, TODAY } from "./records";
import { caseMisses, CASES } from "./workedCases";

// Prints how the core behaves wherever this is run: in another time zone, or on another engine.

const currency = aCurrency({ expiryType: "fixed", expiryDate: "2027-03-01" });
const { answer } = describeCurrency({
  records: { currencies: [currency] },
  currencyId: "c1",
  today: TODAY,
});

console.log(
  JSON.stringify({
    offset: new Date("2027-01-06T12:00:00Z").getTimezoneOffset(),
    cases: CASES.length,
    misses: caseMisses(),
    dates: [answer.expiryDate, answer.lastSafeDate].map(formatDay),
  }),
);
