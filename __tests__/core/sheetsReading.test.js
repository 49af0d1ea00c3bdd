import fs from "node:fs";
import fc from "fast-check";
import { readBalanceTable, writeBalanceTable } from "../../src/core/index";
import {
  aCurrency,
  anUpdate,
  example,
  NOTHING,
  TODAY,
} from "../support/records";

const sample = (name) =>
  readBalanceTable(
    fs.readFileSync(`__tests__/fixtures/sheets/${name}`, "utf8"),
  );
const read = (...lines) => readBalanceTable(lines.join("\n"));
const reasons = ({ skipped }) =>
  skipped.map(({ line, reason }) => [line, reason]);

describe("the sample sheets", () => {
  test("one kept by hand loses its title, headings and total", () => {
    const table = sample("by-hand.csv");
    expect(table.rows).toStrictEqual([
      { name: "United MileagePlus", balance: 31000 },
      { name: "Flying Blue", balance: 18250, expiryDate: "2027-03-20" },
      { name: "World of Hyatt", balance: 22000, expiryDate: "2028-08-10" },
    ]);
    expect(reasons(table)).toEqual([
      [1, "Above the headings."],
      [4, "No balance."],
      [8, "No balance."],
      [10, "A total."],
    ]);
    expect(table.neverExpiring).toEqual(["United MileagePlus"]);
  });

  test("a history with semicolons is read day first", () => {
    expect(sample("history-semicolons.csv")).toMatchObject({
      rows: [
        { name: "Hôtel Étoile", balance: 116000, date: "2026-11-30" },
        { name: "Hôtel Étoile", balance: 118500, date: "2027-01-06" },
        { name: "Miles & More", balance: 9410, date: "2027-01-06" },
      ],
      skipped: [],
    });
  });

  test("a tracker's Name is the person, and its sub-account is left out", () => {
    const table = sample("pasted-tracker.tsv");
    expect(table.rows).toStrictEqual([
      {
        name: "Marriott Bonvoy",
        balance: 110400,
        date: "2027-01-04",
        expiryDate: "2027-09-20",
      },
      { name: "Chase (Ultimate Rewards)", balance: 85000, date: "2027-01-05" },
    ]);
    expect(reasons(table)).toEqual([
      [3, "A sub-account, such as a free night."],
    ]);
  });
});

test("a table gives the same rows however it is saved", () => {
  const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
  const spellDate = fc.constantFrom(
    (y, m, d) => `${y}-${m}-${d}`,
    (y, m, d) => `${y}/${m}/${d} 00:00:00`,
    (y, m, d) => `${+m}/${+d}/${y}`,
    (y, m, d) => `${+m}/${+d}/${y.slice(2)} 9:05 AM`,
    (y, m, d) => `${d}/${m}/${y}`,
    (y, m, d) => `${d}.${m}.${y.slice(2)}`,
    (y, m, d) => `${d}-${MONTHS[m - 1]}-${y}`,
    (y, m, d) => `${MONTHS[m - 1]} ${+d}, ${y}`,
  );
  const aRow = fc.record({
    name: fc.constantFrom(
      "Miles & More",
      'A "B", C; D',
      "全日空",
      "Total Rewards",
    ),
    balance: fc.integer({ min: 0, max: 1e9 }),
    date: fc
      .integer({ min: 0, max: 1400 })
      .map((days) =>
        new Date(Date.UTC(2023, 0, 1 + days)).toISOString().slice(0, 10),
      ),
  });
  const saving = fc.record({
    separator: fc.constantFrom(",", ";", "\t", "|"),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r", "\r\r\n"),
    start: fc.constantFrom([], ["My points, 2027; all", ""], ["sep=;"]),
    mark: fc.constantFrom("", "\ufeff"),
    group: fc.constantFrom("", ",", ".", " ", "\u202f", "'"),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    headings: fc.constantFrom(
      ["Programme", "Balance", "Date"],
      ["LOYALTY PROGRAM", " Points/Miles ", "As of"],
      ["program_name", "currentBalance", "Last updated"],
      ["Name", "Balance (points)", "Updated"],
    ),
    spellDate,
  });
  fc.assert(
    fc.property(fc.array(aRow, { maxLength: 6 }), saving, (some, how) => {
      // The 25th shows which way round the column is.
      const rows = [...some, { name: "Delta", balance: 1, date: "2026-12-25" }];
      const line = (cells) =>
        how.order
          .map((at) => cells[at])
          .map((cell) =>
            cell.includes(how.separator) || cell.includes('"')
              ? `"${cell.replace(/"/g, '""')}"`
              : cell,
          )
          .join(how.separator);
      const body = rows.map(({ name, balance, date }) =>
        line([
          name,
          balance.toLocaleString("en-US").replace(/,/g, how.group),
          how.spellDate(...date.split("-")),
        ]),
      );
      const text = [...how.start, line(how.headings), ...body].join(
        how.lineEnd,
      );
      expect(readBalanceTable(how.mark + text).rows).toEqual(rows);
    }),
    { seed: 13, numRuns: 300 },
  );
});

describe("dates", () => {
  const OPEN = "Programme,Balance,Date\nA,1,3/4/2026\nB,2,5/5/2026";

  test("one that its column leaves open is asked about", () => {
    expect(readBalanceTable(OPEN)).toEqual({
      problem:
        "“3/4/2026” could be 3 Apr 2026 or 4 Mar 2026, and no other date in its column shows which.",
      question: {
        column: "date",
        readings: [
          { order: "dayFirst", day: "2026-04-03" },
          { order: "monthFirst", day: "2026-03-04" },
        ],
      },
    });
    const { rows } = readBalanceTable(OPEN, { date: "monthFirst" });
    expect(rows.map(({ date }) => date)).toEqual(["2026-03-04", "2026-05-05"]);
  });

  test("a row that is left out still shows the order", () => {
    expect(read(OPEN, "C,,30/4/2026").rows[0].date).toBe("2026-04-03");
  });

  test("a column written both ways shows nothing", () => {
    const mixed = `${OPEN}\nC,3,30/4/2026\nD,4,4/29/2026`;
    expect(readBalanceTable(mixed).question.column).toBe("date");
    const { rows } = readBalanceTable(mixed, { date: "dayFirst" });
    expect(rows.map(({ date }) => date.slice(5))).toEqual([
      "04-03",
      "05-05",
      "04-30",
      "04-29",
    ]);
  });

  test("a short year between dashes may come first", () => {
    expect(read("Programme,Balance,Date", "A,1,26-12-25").problem).toMatch(
      "26 Dec 2025 or 25 Dec 2026",
    );
  });

  test("a bad date loses its row, and a bad expiry only itself", () => {
    const table = read(
      "Programme,Balance,Date,Expires",
      "A,1,2026-02-30,",
      "B,2,,soon",
      "C,3,,n/a",
    );
    expect(table.rows).toEqual([
      { name: "B", balance: 2 },
      { name: "C", balance: 3 },
    ]);
    expect(reasons(table)).toEqual([
      [2, "Its date: The calendar has no such date."],
      [3, "Only its expiry is left out: There is no date here."],
    ]);
  });
});

test.each([
  ["A,31,000", "A comma splits its balance"],
  ["A,31,500", "A comma splits its balance"],
  ["A,1,250,000,", "A comma splits its balance"],
  ['A, "31,500"', "A comma splits its balance"],
  ["A,5,x,y", "more cells than there are headings"],
  ["A,$828,", "marks money"],
  ["A,-5,", "cannot be negative"],
  ["A,9.41,", "whole numbers"],
  ["A,1.16E+05,", "scientific notation"],
  ["A,#REF!,", "no digits"],
  ["A,1000000001,", "from 0 to 1,000,000,000"],
  [",5,", "No programme"],
  [`${"A".repeat(41)},5,`, "40 characters"],
  ["Airline subtotal,5,", "A total"],
])("the row %s is left out: %s", (line, reason) => {
  const table = read("Programme,Balance,Notes", "Z,7,", line);
  expect(table.rows).toEqual([{ name: "Z", balance: 7 }]);
  expect(reasons(table)).toEqual([[3, expect.stringContaining(reason)]]);
});

test("other columns are not mistaken for ours", () => {
  expect(
    read(
      "Programme,Balance ($),Points,Value,Change,Checked",
      "A,12,500,250,+40,yes",
    ).rows,
  ).toEqual([{ name: "A", balance: 500 }]);
});

test("a column shown with decimals is still whole points", () => {
  const { rows } = read("Name;Points", "A;900.0", "B;0,00", "C;31.000,00");
  expect(rows.map(({ balance }) => balance)).toEqual([900, 0, 31000]);
});

test("the expiry date is told from the points that expire", () => {
  expect(
    read("Name,Points,Points expiring,Expiry date", "A,9,5,2027-03-01").rows,
  ).toEqual([{ name: "A", balance: 9, expiryDate: "2027-03-01" }]);
});

test("a second table may have its columns in another order", () => {
  expect(read("Airline,Miles", "A,5", "", "Points,Hotel", "6,B").rows).toEqual([
    { name: "A", balance: 5 },
    { name: "B", balance: 6 },
  ]);
});

test("two accounts in one programme are not one history", () => {
  const { rows } = read(
    "Program,Name,Account number,Balance",
    "Delta,Sam,1,10",
    "Delta,Alex,2,20",
    "Chase,Sam,990001,30",
    "Chase,Sam,990002,40",
    "Hyatt,Sam,5,50",
  );
  expect(rows.map(({ name }) => name)).toEqual([
    "Delta (Sam)",
    "Delta (Alex)",
    "Chase (…0001)",
    "Chase (…0002)",
    "Hyatt",
  ]);
});

test.each([
  ["nothing", " \n", "There is nothing in it."],
  ["no header", "Delta\t5", "No headings were found"],
  ["thousands", "Programme,Balance (k)\nA,5", "No headings were found"],
  ["only a header", "Programme,Balance", "no balances under the headings"],
  [
    "only money",
    "Programme,Balance\nBanks\nA,$5",
    "Row 3 is “A · $5”. Its balance: “$” marks money",
  ],
  [
    "dates as numbers",
    "Name,Points,Date\nA,1,46332",
    "Format its column as dates",
  ],
  ["two balances", "Programme,Points,Miles\nA,1,2", "“Points” and “Miles”"],
  [
    "an open quote",
    'Programme,Balance\n"A,1\nB,2',
    "Row 2 has a quotation mark",
  ],
  ["a workbook", "PK\u0003\u0004\u0014", "save it as CSV (UTF-8)"],
  ["a workbook in XML", '<?xml version="1.0"?>', "save it as CSV (UTF-8)"],
  ["UTF-16", "P\u0000r\u0000", "not plain UTF-8"],
  ["a backup", '{"version":2}', "Use Import backup"],
  ["over 2 MB", "x".repeat(2000001), "The limit is 2 MB"],
  [
    "too many balances",
    `Name,Points${"\nA,1".repeat(10001)}`,
    "The limit is 10,000 balance updates",
  ],
  [
    "too many rows",
    `Name,Points${"\nA".repeat(20000)}`,
    "The limit is 20,000 rows",
  ],
])("a sheet with %s names the cause", (name, text, cause) => {
  expect(readBalanceTable(text)).toEqual({
    problem: expect.stringContaining(cause),
  });
});

describe("the export", () => {
  test("has every update, and the expiry on the last", () => {
    const records = example({
      currency: {
        expiryType: "inactivity",
        inactivityMonths: 18,
        lastActivityDate: "2026-10-01",
      },
    });
    expect(writeBalanceTable(records, TODAY).split("\r\n")).toEqual([
      "\ufeffProgramme,Date,Balance,Expiry date",
      "Sky Miles Club,2026-11-06,36000,",
      "Sky Miles Club,2026-12-06,38000,",
      "Sky Miles Club,2027-01-06,40000,2028-04-01",
      "",
    ]);
  });

  test.each([
    ["=SUM(A1)", `"'=SUM(A1)"`],
    ["+Plus", `"'+Plus"`],
    ["-5", `"'-5"`],
    [" @home", `"'@home"`],
    ["'=quoted", `"''=quoted"`],
    ["'Tis", "'Tis"],
    ['A, "B"', '"A, ""B"""'],
  ])("keeps the name %s as text, and reads it back", (name, cell) => {
    const text = writeBalanceTable(
      {
        ...NOTHING,
        currencies: [aCurrency({ name })],
        balanceUpdates: [anUpdate(TODAY, 5)],
      },
      TODAY,
    );
    expect(text.split("\r\n")[1]).toBe(`${cell},2027-01-06,5,Never`);
    expect(readBalanceTable(text).rows).toEqual([
      { name: name.trim(), balance: 5, date: TODAY },
    ]);
  });
});
