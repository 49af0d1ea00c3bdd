import { describeCurrency, formatDay } from "../../src/core/index";
import { aCurrency, TODAY } from "./records";
import { caseMisses } from "./workedCases";

const currency = aCurrency({ expiryType: "fixed", expiryDate: "2027-03-01" });
const { answer } = describeCurrency({ currency, updates: [], today: TODAY });

console.log(
  JSON.stringify({
    offset: new Date("2027-01-06T12:00:00Z").getTimezoneOffset(),
    misses: caseMisses(),
    dates: [answer.expiryDate, answer.lastSafeDate].map(formatDay),
  }),
);
