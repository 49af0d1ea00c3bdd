import fc from "fast-check";
import * as v from "valibot";
import {
  currencyOverview,
  describeCurrency,
  findProgramme,
  putBalances,
  putCurrency,
  putUpdate,
  startingFields,
  suggestProgrammes,
  writeOffExpired,
} from "@core";
import { currencySchema } from "../../src/core/currency/schemas";
import list from "../../src/core/programmes/programmes.json";
import {
  aChange,
  aCurrency,
  anUpdate,
  example,
  NOW,
  TODAY,
} from "../support/records";

const newContext = () => {
  let count = 0;
  return { today: TODAY, now: NOW, newId: () => `new-${(count += 1)}` };
};

test.each([
  ["united mileageplus", "United MileagePlus"],
  ["Chase (Ultimate Rewards)", "Chase Ultimate Rewards"],
  ["American Airlines (AAdvantage)", "American AAdvantage"],
  ["Hyatt (Sam)", "World of Hyatt"],
  [" AÉROPLAN. ", "Air Canada Aeroplan"],
  ["Chase (Hyatt)", undefined],
  ["American", undefined],
  ["全日空", undefined],
  ["", undefined],
])("“%s” is the programme %s", (name, listed) =>
  expect(findProgramme(name)?.name).toBe(listed),
);

test("every listed name finds its own programme, whose fields can be stored", () => {
  for (const programme of list.programmes) {
    for (const name of [programme.name, ...programme.alsoKnownAs])
      expect(findProgramme(name)).toBe(programme);
    expect(suggestProgrammes(programme.name)).toContain(programme);
    const currency = aCurrency(startingFields(programme));
    expect(v.parse(currencySchema, currency)).toEqual(currency);
  }
});

test("suggestions start with what was typed, in the order of the alphabet", () => {
  const names = (text) => suggestProgrammes(text).map(({ name }) => name);
  expect(names("am")).toEqual([
    "American AAdvantage",
    "Amex Membership Rewards",
  ]);
  expect(names("klm")).toEqual(["Flying Blue"]);
  expect(names("a")).toEqual([]);
});

test("a changed number of months is no longer the listed rule", () => {
  const data = example({ currency: startingFields(findProgramme("Hyatt")) });
  const { currencies } = putCurrency(
    data,
    { id: "c1", inactivityMonths: 12 },
    newContext(),
  );
  expect(currencies[0].estimated).toEqual(["cppCents", "annualDriftPct"]);
});

test("the overview leaves expired points out, and puts what expires soon first", () => {
  const fixed = (id, expiryDate) =>
    aCurrency({ id, expiryType: "fixed", expiryDate });
  const records = example({
    currencies: [
      fixed("gone", "2027-01-05"),
      aCurrency(),
      fixed("far", "2029-01-01"),
      fixed("march", "2027-03-01"),
      fixed("today", TODAY),
    ],
    balanceUpdates: [anUpdate("2026-12-06", 40000)],
    expectedChanges: [aChange("expire", 20000, "2026-12-31")],
  });
  const { holdings, value, loss } = currencyOverview({ records, today: TODAY });
  expect(holdings.map(({ currency }) => currency.id)).toEqual([
    "today",
    "march",
    "c1",
    "far",
    "gone",
  ]);
  // 140,000 points at 1.5¢, which lose 3 × $5.24 + $2.62.
  expect([value, loss]).toEqual([
    "Worth $2,100.00",
    "Losing $18.34 a month in all",
  ]);
});

test("points earned after an inactivity write-off have not expired", () => {
  const context = newContext();
  let records = example({
    currency: { expiryType: "inactivity", inactivityMonths: 12 },
    balanceUpdates: [anUpdate("2025-11-06", 40000, { countsAsActivity: true })],
  });
  records = { ...records, ...writeOffExpired(records, { id: "c1" }, context) };
  records = {
    ...records,
    ...putCurrency(records, { id: "c1", balance: 500 }, context),
  };
  const { balance, answer } = describeCurrency({
    records,
    currencyId: "c1",
    today: TODAY,
  });
  expect([balance, answer.badge]).toEqual([500, "unset"]);
});

test("one batch stores what the same updates would, one at a time", () => {
  const ids = ["c1", "c2", "c3"];
  const data = example({
    currencies: ids.map((id) => aCurrency({ id })),
    balanceUpdates: ids.map((currencyId) =>
      anUpdate("2026-12-06", 40000, { currencyId }),
    ),
  });
  const aDraft = fc.record({
    currencyId: fc.constantFrom(...ids),
    date: fc.constant(TODAY),
    balance: fc.nat(90000),
    isRedemption: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(aDraft, {
        selector: (draft) => draft.currencyId,
        maxLength: 3,
      }),
      (drafts) => {
        const context = newContext();
        const inTurn = drafts.reduce(
          (soFar, draft) => ({ ...soFar, ...putUpdate(soFar, draft, context) }),
          data,
        );
        expect({
          ...data,
          ...putBalances(data, { drafts }, newContext()),
        }).toEqual(inTurn);
      },
    ),
    { seed: 13, numRuns: 60 },
  );
});
