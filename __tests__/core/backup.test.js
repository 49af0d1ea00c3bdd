import fc from "fast-check";
import {
  readBackup,
  tellContents,
  tellLoggedVerdict,
  writeBackup,
} from "@core";
import fixture from "../fixtures/backup-format-1.json";
import { FORMAT_ONE_BACKUP } from "../support/formatOne";
import { generateData, USUAL } from "../support/generatedData";
import {
  aChange,
  aCurrency,
  aLink,
  anUpdate,
  asBackup,
  aTrip,
  aVerdict,
  example,
  fullExample,
  NOW,
  TODAY,
} from "../support/records";
import { descriptionOf, planOf } from "../support/plans";

const reversedKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each(
  Object.entries({
    minified: JSON.stringify(fixture),
    "with tabs and CRLF": JSON.stringify(fixture, null, "\t").replace(
      /\n/g,
      "\r\n",
    ),
    "with CR alone": JSON.stringify(fixture, null, 2).replace(/\n/g, "\r"),
    "with a byte-order mark and blank lines": `\ufeff\n${JSON.stringify(fixture)}\n\n`,
    "with its keys reordered": JSON.stringify(fixture, reversedKeys),
    "with escaped accents": JSON.stringify(fixture).replace("ô", "\\u00f4"),
    "with an entitlement slipped in": JSON.stringify({
      ...fixture,
      entitlement: { isPro: true, plan: "yearly" },
    }),
  }),
)("the format 1 backup reads the same %s", (name, text) =>
  expect(readBackup(text).data).toEqual(FORMAT_ONE_BACKUP),
);

test("a lone cached rate is read as a list of one", () => {
  const rate = { base: "EUR", date: TODAY, rate: 1.085 };
  const { data } = readBackup(
    asBackup(
      example({ settings: { disclaimerAccepted: true, fxCache: rate } }),
    ),
  );
  expect(data.settings.fxCache).toEqual([rate]);
});

const withFault = (change) => asBackup(example(change));

test.each(
  [
    ["", "The file is empty."],
    [asBackup(example()).slice(0, -20), "cut short or changed"],
    ["name,balance\nSky,40000", "not a Travel Points Tracker backup"],
    ["null", "not a Travel Points Tracker backup"],
    [
      withFault({ version: 3 }),
      "A newer version of the app made this backup (format 3)",
    ],
    [withFault({ version: "1" }), "version: Must be a number from 1 to 2."],
    [withFault({ verdicts: undefined }), "verdicts: Is missing."],
    [withFault({ trips: {} }), "trips: Must be a list."],
    [withFault({ trips: [null] }), "trips[0]: Must be a record."],
    [withFault({ trip: { name: undefined } }), "trips[0].name: Is missing."],
    [
      withFault({ trips: [aTrip(), aTrip()] }),
      "trips[1].id: “t1” is used twice.",
    ],
    [
      withFault({ trip: { cashCurrency: "EUR" } }),
      "trips[0].fxToUsd: A price that is not in US dollars needs an exchange rate.",
    ],
    [
      withFault({ trip: { cashPrice: 1e12 + 1 } }),
      "trips[0].cashPrice: The limit is 1,000,000,000,000.",
    ],
    [
      withFault({ currency: { balance: "40000" } }),
      "currencies[0].balance: Must be a number.",
    ],
    [
      withFault({ currency: { balance: 1e9 + 1 } }),
      "currencies[0].balance: Must be from 0 to 1,000,000,000.",
    ],
    [
      withFault({ currency: { createdAt: "2027-02-30T12:00:00Z" } }),
      "currencies[0].createdAt: Must be a real date and time",
    ],
    [
      withFault({ balanceUpdates: [anUpdate("2027-02-29", 1)] }),
      "balanceUpdates[0].date: Must be a real date",
    ],
    [
      withFault({ transferLinks: [aLink({ fromCurrencyId: "c1" })] }),
      "transferLinks[0].toCurrencyId: A currency cannot transfer to itself.",
    ],
    [
      withFault({ currencies: Array(201).fill(aCurrency()) }),
      "The limit is 200 currencies.",
    ],
    [
      withFault({ verdicts: [aVerdict({}, { note: "é".repeat(1e6) })] }),
      "The limit is 1.9 MB of verdicts.",
    ],
  ].map(([text, problem]) => ({ text, problem })),
)("refuses with “$problem”", ({ text, problem }) => {
  expect(readBackup(text)).toEqual({
    problem: expect.stringContaining(problem),
  });
});

test("no refusal quotes the parser", () => {
  for (const text of ["{", '{"app":"travel-points-tracker",}', "<html>"])
    expect(readBackup(text).problem).not.toMatch(/JSON|token|position/);
});

test.each([33, 200000])("a snapshot nested %i deep is refused", (depth) => {
  const text = withFault({
    verdicts: [aVerdict({}, { deep: "here" })],
  }).replace('"here"', "[".repeat(depth) + "]".repeat(depth));
  expect(readBackup(text).problem).toBe(
    "verdicts[0].inputsSnapshot: The limit is 32 levels, one inside another.",
  );
});

test("contents count expected changes only when there are some", () => {
  expect(tellContents(example())).toBe(
    "1 currency, 3 balance updates, 1 trip, 0 transfer links and 0 verdicts",
  );
  expect(
    tellContents(
      example({ expectedChanges: [aChange("arrive", 1, "2027-03")] }),
    ),
  ).toContain("3 balance updates, 1 expected change, 1 trip");
});

test("generated data comes back from its export unchanged", () =>
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const data = generateData(USUAL, seed);
      expect(readBackup(writeBackup(data, NOW)).data).toEqual(data);
    }),
    { numRuns: 20 },
  ));

// The data model again, written apart from the schemas.
const within = (value, least, most) =>
  typeof value === "number" && value >= least && value <= most;
const whole = (value, least) =>
  Number.isInteger(value) && within(value, least, 1e9);
const named = (name, most) =>
  typeof name === "string" && within([...name.trim()].length, 1, most);
const realDay = (day) =>
  typeof day === "string" && new Date(day).toJSON()?.slice(0, 10) === day;
const absentOr = (value, holds) =>
  value === undefined || value === null || holds(value);
const MODEL = {
  currencies: (c) =>
    named(c.name, 40) &&
    ["airline", "hotel", "bank"].includes(c.kind) &&
    whole(c.balance, 0) &&
    within(c.cppCents, 0.01, 10) &&
    within(c.annualDriftPct, -50, 50) &&
    absentOr(c.lastActivityDate, realDay) &&
    absentOr(c.inactivityMonths, (n) => whole(n, 1) && n <= 60),
  balanceUpdates: (u) =>
    realDay(u.date) &&
    whole(u.balance, 0) &&
    typeof u.isRedemption === "boolean",
  trips: (t) =>
    named(t.name, 60) &&
    whole(t.awardPoints, 1) &&
    within(t.taxesCash, 0, 1e12) &&
    t.cashPrice > 0 &&
    within(t.awardInflationPct, -20, 100) &&
    /^[A-Z]{3}$/.test(t.cashCurrency),
  transferLinks: (l) => l.ratio > 0 && within(l.bonusPct, 0, 200),
  verdicts: (verdict) =>
    ["pending", "right", "wrong"].includes(verdict.status) &&
    absentOr(verdict.predictedMonth, (month) => realDay(`${month}-01`)),
};

const expectRefusedOrSound = (text) => {
  const { data, problem } = readBackup(text);
  if (problem) return expect(data).toBeUndefined();
  for (const [name, holds] of Object.entries(MODEL)) {
    expect(
      data[name].filter(
        (record) => typeof record.id !== "string" || !holds(record),
      ),
    ).toEqual([]);
  }
  // What is accepted must also open.
  const shown = [
    planOf(data)?.workings,
    descriptionOf(data).workings,
    tellLoggedVerdict(data.verdicts[0], "$").prediction,
  ];
  expect(JSON.stringify(shown)).not.toMatch(/NaN|Infinity/);
};

test("a backup with one field mutated is refused, or is inside the data model", () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.integer({ min: -60, max: 210 }),
    fc.constantFrom(undefined, "2027-02-30", "2027-13", "", 0.5, 1e21),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(MODEL)),
      fc.nat(),
      fc.nat(),
      junk,
      (name, recordAt, keyAt, value) => {
        const data = JSON.parse(JSON.stringify(fullExample()));
        const record = data[name][recordAt % data[name].length];
        const keys = Object.keys(record);
        record[keys[keyAt % keys.length]] = value;
        expectRefusedOrSound(asBackup(data));
      },
    ),
    { numRuns: 3000 },
  );
});

test("a backup with its text mutated is refused, or is inside the data model", () => {
  const text = asBackup(fullExample());
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(3),
      fc.constantFrom("", ...'019-.e",:{}[]\\\u0000é'),
      (at, cut, added) => {
        expectRefusedOrSound(text.slice(0, at) + added + text.slice(at + cut));
      },
    ),
    { numRuns: 3000 },
  );
});
