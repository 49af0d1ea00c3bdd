import fc from "fast-check";
import * as v from "valibot";
import {
  currencyForm,
  readDay,
  readField,
  readMonth,
  readNumber,
  tidyField,
  writeNumber,
} from "@core";
import typed from "../fixtures/typed.json";
import { TODAY } from "../support/records";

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
    typed: ["1.5c", "1.5 cents", "+1,5", "1.5 %", "１．５"],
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
    "bonusPoints",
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
  expect(readNumber(text, kind)).toEqual(outcome(value));
});

test("every number field reads the shared cases alike, and only drift and inflation go negative", () => {
  for (const { kind, typed: texts, value } of typed) {
    for (const name of FIELDS[kind]) {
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
      fc.constantFrom(...SPELLINGS),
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
        if (/^[ -~]*$/.test(mutated))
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
  ...["", "1/3/27", "Mar 2027", "soon", "1 Ma 2027", "1 2 3 2027"].map(
    (text) => [text, { problem: "Type the date as 1 Mar 2027 or 2027-03-01." }],
  ),
])("the date “%s”", (text, expected) =>
  expect(readDay(text)).toEqual(expected),
);

test.each([
  ["2027-09", "2027-09"],
  ["9/2027", "2027-09"],
  ["Sept 2027", "2027-09"],
  ["13/2027", null],
  ["9/27", null],
  ["1 Sep 2027", null],
])("the month “%s”", (text, value) =>
  expect(readMonth(text)).toEqual(outcome(value)),
);

test.each([
  ["  Ho\u0302tel   Étoile ", "Hôtel Étoile"],
  ["الخطوط السعودية", "الخطوط السعودية"],
  ["<script>alert(1)</script>", "<script>alert(1)</script>"],
  ["🛫".repeat(40), "🛫".repeat(40)],
  ["x".repeat(41), "The limit is 40 characters."],
  [" \u200b\u00a0", "Enter a name."],
])("the name “%s”", (name, expected) => {
  const { defaults, schema } = currencyForm({ today: TODAY });
  const { issues, output } = v.safeParse(schema, {
    ...defaults,
    name,
    balance: "1",
    cppCents: "1",
  });
  expect(issues ? issues[0].message : output.name).toBe(expected);
});
