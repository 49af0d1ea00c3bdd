import { EXPIRED, journeys } from "../__tests__/journeys/expiry";
import { aChange, aCurrency, example } from "../__tests__/support/records";
import { testJourneys } from "./appTest";
import { testScreens } from "./screenChecks";

testJourneys(journeys);

const WITH_CHANGES = example({
  currency: { expiryType: "fixed", expiryDate: "2027-03-20" },
  expectedChanges: [
    aChange("expire", 5000, "2027-01-31", { label: "2024 flights" }),
    aChange("arrive", 20000, "2027-04", { label: "Card bonus" }),
    aChange("spend", 8000, "2026-12"),
  ],
});

const MIXED = {
  pro: true,
  data: {
    ...WITH_CHANGES,
    currencies: [
      aCurrency({ id: "c2", name: "Old Air", ...EXPIRED.currency }),
      aCurrency({ id: "c3", name: "Empty Inn", balance: 0 }),
      ...WITH_CHANGES.currencies,
    ],
  },
};

testScreens({
  "currency-coming": [
    { data: WITH_CHANGES },
    ["Sky Miles Club"],
    "Did this happen?",
  ],
  "currency-expired": [
    { data: example(EXPIRED) },
    ["Sky Miles Club"],
    "Are these points gone?",
  ],
  "currencies-expired": [MIXED, [], "Left out of your totals"],
  "burn-order-apart": [MIXED, ["Burn Order"], "Nothing to spend"],
  "history-expired": [MIXED, ["History"], "Left out since they expired"],
});
