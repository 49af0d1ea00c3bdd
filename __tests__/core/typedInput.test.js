import fc from "fast-check";
import {
  readDay,
  readField,
  readMonth,
  readNumber,
  tidyField,
  writeNumber,
} from "@core";
import typed from "../fixtures/typed.json";

const MORE_SPELLINGS = [
  {
    kind: "points",
    typed: [
      "40\u00a0000",
      "40\u202f000",
      "40’000",
      "４０，０００",
      "٤٠٬٠٠٠",
      "\u200e40,000 miles",
      "40 K",
      "40,000.00",
      "+40000",
      "40,000 pts",
      "Balance: 40,000 Avios.",
      "40,000 Miles & More miles",
      "40,000 AAdvantage® miles",
      "40 000 ALL points",
      "40,000マイル",
      "40000pts",
      "40,000 Miles+Bonus miles*",
      "40,000 (points)",
      "40k miles",
      "0.04M",
      "45,000 - 5,000",
      "2 × 15k + 10,000",
    ],
    value: 40000,
  },
  { kind: "points", typed: ["1,00,000", "100.000", "100k"], value: 100000 },
  {
    kind: "points",
    typed: [
      "40.00",
      "0.500",
      "1,250k",
      "45,230 M",
      "4万",
      "1.2 million",
      "4000O",
      "40,000-50,000",
      "2027-03-01",
      "60,000 + $5.60",
      "60,000 + 5.60",
      "60,000 + 50 USD",
      "60,000 + 50 taxes",
      "30,000 +",
      "Points -5",
      "4k0",
      "k",
      "40,000.5",
      "1,000.000",
      "5²",
      "½",
      "0x10",
      "Infinity",
      "4 0",
      "9".repeat(16),
    ],
    value: null,
  },
  {
    kind: "money",
    typed: [
      "1 234,56 €",
      "US$ 1,234.56",
      "USD 1,234.56",
      "1'234.56 CHF",
      "£1234.56",
      "١٢٣٤٫٥٦",
      "R$1.234,56",
      "Rs. 1,234.56",
      "1.234,56 kr.",
      "$1,234.56 CAD",
      "1234.56eur",
      "US $1,234.56",
      "1 234,56 $ CA",
    ],
    value: 1234.56,
  },
  {
    kind: "money",
    typed: ["Rp 5.000.000", "5,000,000", "₹50,00,000"],
    value: 5000000,
  },
  {
    kind: "money",
    typed: [
      "1,234,56",
      "1234.567",
      "0.500",
      "12$34",
      "-5",
      "$",
      "5k",
      "(300)",
      "300 net",
    ],
    value: null,
  },
  {
    kind: "decimal",
    typed: [
      "1.5c",
      "1.5 cents",
      "+1,5",
      "1.5 %",
      "１．５",
      "1.5¢/pt",
      "1.5% a year",
      "1.5 cpp",
    ],
    value: 1.5,
  },
  { kind: "decimal", typed: ["–3", "- 3", "−3,0"], value: -3 },
  { kind: "decimal", typed: ["KD 1,234.500", "1.234,500"], value: 1234.5 },
  { kind: "decimal", typed: ["-0", "0,"], value: 0 },
  {
    kind: "decimal",
    typed: ["-", ".", "1.2.3", "1,234,567", "--3", "3-", "1/2", "1 5"],
    value: null,
  },
];

const SPELLINGS = [...typed, ...MORE_SPELLINGS].flatMap(
  ({ kind, typed: texts, value }) =>
    texts.map((text) => ({ kind, text, value })),
);

const FIELDS = {
  points: [
    "balance",
    "changePoints",
    "earnRateOverride",
    "awardPoints",
    "actualAwardPoints",
  ],
  money: ["cashPrice", "taxesCash"],
  decimal: [
    "cppCents",
    "cppOverride",
    "annualDriftPct",
    "driftOverride",
    "awardInflationPct",
    "fxToUsd",
    "bonusPct",
  ],
};
const SIGNED = ["annualDriftPct", "driftOverride", "awardInflationPct"];

const outcome = (value) =>
  value === null ? { problem: expect.stringMatching(/\w{3}.*\.$/) } : { value };

test.each(SPELLINGS)("$kind: “$text” is $value", ({ kind, text, value }) => {
  const result = kind === "day" ? readDay(text) : readNumber(text, kind);
  expect(result).toEqual(outcome(value));
});

test("every number field reads the shared cases alike, and only drift and inflation go negative", () => {
  for (const { kind, typed: texts, value } of typed) {
    for (const name of FIELDS[kind] ?? []) {
      const expected = outcome(
        value < 0 && !SIGNED.includes(name) ? null : value,
      );
      expect(texts.map((text) => [name, readField(name, text, "USD")])).toEqual(
        texts.map(() => [name, expected]),
      );
    }
  }
});

test("tidying never turns refused text into an accepted number", () => {
  expect(tidyField("cppCents", "$0.015")).toBe("$0.015");
  expect(tidyField("cashPrice", "1.400", "USD")).toBe("1,400");
  expect(tidyField("cashPrice", "1,400", "KWD")).toBe("1.4");
});

test("a number reads back as itself, however it is grouped", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e9 }),
      fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "ar-EG"),
      (whole, locale) => {
        const dollars = whole / 100;
        expect(readNumber(whole.toLocaleString(locale), "points")).toEqual({
          value: whole,
        });
        expect(
          readNumber(
            dollars.toLocaleString(locale, { minimumFractionDigits: 2 }),
            "money",
          ),
        ).toEqual({ value: dollars });
        for (const [kind, value] of [
          ["points", whole],
          ["money", dollars],
          ["decimal", (5e8 - whole) / 1e4],
          ["decimal", whole / 1e15],
        ]) {
          expect(readNumber(writeNumber(value, kind), kind)).toEqual({ value });
        }
      },
    ),
  ));

test("mutated text never throws, and an accepted number has the digits that were typed", () => {
  const mark = fc.oneof(
    fc.constantFrom(..."0159,.' -k$%e¢"),
    fc.string({ unit: "grapheme", maxLength: 2 }),
  );
  const significant = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  fc.assert(
    fc.property(
      fc.constantFrom(...SPELLINGS.filter(({ kind }) => kind !== "day")),
      fc.nat(12),
      fc.nat(2),
      mark,
      ({ kind, text }, at, cut, added) => {
        const mutated = text.slice(0, at) + added + text.slice(at + cut);
        const { value, problem } = readNumber(mutated, kind);
        if (problem) return expect(value).toBeUndefined();
        expect(
          kind === "points"
            ? Number.isSafeInteger(value)
            : Number.isFinite(value),
        ).toBe(true);
        expect(kind === "decimal" || value >= 0).toBe(true);
        const isSum = /\d.*[-+x*].*\d/i.test(mutated);
        if (/^[ -~]*$/.test(mutated) && !isSum)
          expect(significant(writeNumber(value, "decimal"))).toBe(
            significant(mutated),
          );
      },
    ),
    { numRuns: 5000 },
  );
});

test.each([
  "2027-03-01",
  "2027/3/1",
  "20270301",
  "1 Mar 2027",
  "1st of March 2027",
  "March 1, 2027",
  "mar. 1 2027",
  "01-MAR-2027",
  "2027年3月1日",
  "2027년 3월 1일",
  "Mon, 01 Mar 2027 23:59:59 GMT",
  "Valid until: March 1, 2027 at 11:59 p.m. ET",
  "Mar 1, '27",
  "1MAR27",
  "Mar 2027",
  "Expires 03/2027",
])("“%s” is 1 March", (text) =>
  expect(readDay(text)).toEqual({ value: "2027-03-01" }),
);

test.each([
  ["25/12/2027", { value: "2027-12-25" }],
  ["12/25/2027", { value: "2027-12-25" }],
  ["3.3.2027", { value: "2027-03-03" }],
  [
    "01/03/2027",
    {
      problem: "That could be 1 Mar 2027 or 3 Jan 2027. Type the month's name.",
    },
  ],
  ["2027-25-12", { problem: "The calendar has no such date." }],
  ["29 Feb 2027", { problem: "The calendar has no such date." }],
  ["0/5/2027", { problem: "The calendar has no such date." }],
  ...Object.entries({
    "": "Type the date as 1 Mar 2027",
    "1/3/27": "could be 1 Mar 2027 or 3 Jan 2027",
    "27-12-31": "could be 27 Dec 2031 or 31 Dec 2027",
    soon: "There is no date here",
    "Jun 28": "The year is missing",
    "Okt 5 2027": "The month is missing",
    "1 Ma 2027": "“ma” is not a day, a month or a year",
    "1 Jan 202": "“202” is not a day, a month or a year",
    "1 Jan 2027 - 5 Jan 2027": "more here than one date",
  }).map(([text, cause]) => [
    text,
    { problem: expect.stringContaining(cause) },
  ]),
])("the date “%s”", (text, expected) =>
  expect(readDay(text)).toEqual(expected),
);

test.each([
  ["2027-09", "2027-09"],
  ["9/2027", "2027-09"],
  ["Sept 2027", "2027-09"],
  ["13/2027", null],
  ["9/27", "2027-09"],
  ["Sep 27", "2027-09"],
  ["1 Sep 2027", "2027-09"],
  ["Sep 5", null],
  ["2027", null],
])("the month “%s”", (text, value) =>
  expect(readMonth(text)).toEqual(outcome(value)),
);

test.each([
  [
    "cashPrice",
    "£650",
    "USD",
    "“£” is another currency, and this price is in USD",
  ],
  ["taxesCash", "90 EUR", "USD", "“EUR” is another currency"],
  ["cashPrice", "¥130,000", "USD", "“¥” is another currency"],
  ["cashPrice", "C$900", "USD", "“C$” is another currency"],
  ["cashPrice", "$900 AUD", "USD", "“AUD” is another currency"],
  ["cashPrice", "$650", "EUR", "“$” is another currency"],
  ["cashPrice", "US$650", "CAD", "“US$” is another currency"],
  ["cashPrice", "130,000.50", "JPY", "This currency has no decimals"],
  ["cashPrice", "130.00", "JPY", "This currency has no decimals"],
  ["cashPrice", "300 or so", "USD", "“or” is not part of a number"],
  ["cashPrice", "$1,400 total", "USD", "“total” is not part of a number"],
  ["cppCents", "0.005", undefined, "That looks like dollars"],
  ["cppCents", "€0.012", undefined, "Type this in US cents"],
  ["cppOverride", "$0.015 per point", undefined, "Type this in cents"],
  ["fxToUsd", "€0.92", undefined, "in US dollars, not in €"],
  ["annualDriftPct", "$5", undefined, "this is a percentage"],
  ["annualDriftPct", "1% a month", undefined, "not part of a number"],
  ["balance", "+750", undefined, "Type the whole amount"],
  ["balance", "45,230 of 60,000", undefined, "more than one number"],
  ["balance", "about 40 thousand", undefined, "in place of “thousand”"],
  ["awardPoints", "60,000 + $5.60", undefined, "“$” marks money"],
])("%s refuses “%s” by its cause", (name, text, code, cause) =>
  expect(readField(name, text, code)).toEqual({
    problem: expect.stringContaining(cause),
  }),
);

test.each([
  ["cashPrice", "£650", "GBP", 650],
  ["cashPrice", "$650", "CAD", 650],
  ["cashPrice", "￥130,000", "JPY", 130000],
  ["cashPrice", "¥1,300.50", "CNY", 1300.5],
  ["cashPrice", "KD 120.500", "KWD", 120.5],
  ["fxToUsd", "$1.27", undefined, 1.27],
  ["inactivityMonths", "24 months", undefined, 24],
  ["inactivityMonths", "1.5 years", undefined, 18],
  ["ratioReceived", "1.333", undefined, 1.333],
  ["ratioSent", "1,000", undefined, 1000],
  ["ratioSent", "2,5", undefined, 2.5],
])("%s reads “%s”", (name, text, code, value) =>
  expect(readField(name, text, code)).toEqual({ value }),
);

test.each([
  ["balance", "+750", 40000, 40750],
  ["balance", "−5,000 miles", 40000, 35000],
  ["balance", "Earned +2k", 40000, 42000],
  ["balance", "+750", 0, 750],
  ["balance", "41,000", 40000, 41000],
  ["balance", "30000+15230", 40000, 45230],
  ["balance", "-40,001", 40000, undefined],
  ["balance", "-500+200", 40000, undefined],
  ["balance", "Miles - 5,000", 40000, undefined],
  ["balance", "+10%", 40000, undefined],
  ["balance", "+", 40000, undefined],
  ["awardPoints", "+10%", 50000, 55000],
  ["awardPoints", "+12,5 %", 60001, 67502],
  ["awardPoints", "-10%", 60001, 54001],
  ["awardPoints", "+5,000", 60000, 65000],
  ["awardPoints", "20%", 60000, undefined],
  ["awardPoints", "-100%", 60000, undefined],
])("%s: “%s” from %d is %s", (name, text, base, value) =>
  expect(readField(name, text, undefined, base).value).toBe(value),
);

test("a change is tidied to the figure that it gives", () =>
  expect(tidyField("balance", "+750", undefined, 40000)).toBe("40,750"));

test("a day reads back as itself, in each way that sites print one", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 20000 }),
      fc.constantFrom("en-US", "en-GB"),
      fc.constantFrom("full", "long", "medium"),
      fc.constantFrom(undefined, "short", "long"),
      (days, locale, dateStyle, timeStyle) => {
        const date = new Date(Date.UTC(2000, 0, 1 + days, days % 24));
        const style = { dateStyle, timeStyle, timeZone: "UTC" };
        expect(readDay(date.toLocaleString(locale, style))).toEqual({
          value: date.toISOString().slice(0, 10),
        });
      },
    ),
  ));
