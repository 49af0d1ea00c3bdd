import fc from "fast-check";
import {
  addTable,
  COLLECTION_NAMES,
  describeCurrency,
  previewImport,
  readBalanceTable,
  writeBalanceTable,
  writeDocument,
} from "../../src/core/index";
import {
  aChange,
  aCurrency,
  anUpdate,
  example,
  NOTHING,
  NOW,
  TODAY,
} from "../support/records";

const HEADER = "Programme,Balance,Date,Expiry";
const tableOf = (lines) => readBalanceTable([HEADER, ...lines].join("\n"));

let ids = 0;
const afterTable = (data, table, today = TODAY) => {
  const newId = () => `n${(ids += 1)}`;
  const changes = addTable(data, table, { today, now: NOW, newId });
  for (const name of COLLECTION_NAMES.filter((each) => changes[each]))
    expect(writeDocument(name, changes[name]).problem).toBeUndefined();
  return { ...data, ...changes };
};
const after = (data, ...lines) => afterTable(data, tableOf(lines));
const preview = (data, ...lines) => previewImport(data, tableOf(lines), TODAY);
const series = ({ balanceUpdates }) =>
  balanceUpdates.map(({ date, balance }) => [date, balance]);
const described = (records) =>
  describeCurrency({
    records,
    currencyId: records.currencies[0].id,
    today: TODAY,
  });

describe("a new currency", () => {
  test("takes its history, newest first or not, and has a rate at once", () => {
    const data = after(
      NOTHING,
      "Own Air,5000,2027-01-06",
      "own  air,4900,2027-01-06",
      "Own Air,1000,2026-11-06",
    );
    expect(series(data)).toEqual([
      ["2026-11-06", 1000],
      [TODAY, 4900],
      [TODAY, 5000],
    ]);
    expect(data.currencies).toMatchObject([
      { name: "Own Air", balance: 5000, cppCents: 1, expiryType: "unknown" },
    ]);
    expect(described(data).answer.earningRate).toBe(2000);
  });

  test("in a listed programme starts from its estimates, and says so", () => {
    expect(after(NOTHING, "Hilton Honors,9000").currencies).toMatchObject([
      {
        kind: "hotel",
        cppCents: 0.45,
        expiryType: "inactivity",
        inactivityMonths: 24,
        estimated: expect.arrayContaining(["cppCents", "expiryType"]),
      },
    ]);
    expect(preview(NOTHING, "Hilton Honors,9000").added).toEqual([
      {
        name: "Hilton Honors",
        balance: "9,000",
        lines: [
          "Balance on 6 Jan 2027",
          "Expires after 24 months without activity",
        ],
        notes: [
          expect.stringMatching(
            /^Starting estimates.*hotel.*0\.45¢.*2% a year/,
          ),
        ],
      },
    ]);
  });

  test.each([
    [
      "Marriott Bonvoy,5,,2027-09-20",
      { expiryType: "inactivity", lastActivityDate: "2025-09-20" },
    ],
    [
      "Marriott Bonvoy,5,,2030-09-20",
      { expiryType: "fixed", expiryDate: "2030-09-20" },
    ],
    [
      "Own Air,5,,2027-09-20",
      { expiryType: "fixed", expiryDate: "2027-09-20" },
    ],
    ["Own Air,5,,Never", { expiryType: "none" }],
    [
      "Own Air,5,2026-01-01,2026-06-01\nOwn Air,9,2026-12-01",
      { expiryType: "unknown" },
    ],
  ])("takes its expiry from %s", (line, rule) => {
    expect(after(NOTHING, line).currencies[0]).toMatchObject(rule);
  });

  test("that expires in batches does not lose everything on the sheet's date", () => {
    const line = "Emirates Skywards,5000,,2027-09-20";
    const once = after(NOTHING, line);
    for (const { currencies } of [once, after(once, line)])
      expect(currencies).toMatchObject([{ expiryType: "unknown" }]);
    expect(preview(NOTHING, line).leftOut).toEqual([
      {
        text: "Emirates Skywards: expiry on 20 Sep 2027",
        reason: expect.stringContaining("in batches"),
      },
    ]);
  });

  test("keeps a balance dated ahead, without counting it", () => {
    const lines = ["Own Air,5,2027-01-01", "Own Air,9,2027-06-01"];
    expect(after(NOTHING, ...lines).currencies[0].balance).toBe(5);
    expect(preview(NOTHING, ...lines).added[0].notes[1]).toMatch(
      "1 balance is dated in the future",
    );
  });
});

describe("a stored currency", () => {
  test("gains older history and keeps its balance", () => {
    const line = "SKY MILES CLUB,34000,2026-10-06";
    const data = after(example(), line);
    expect(data.currencies).toEqual([aCurrency()]);
    expect(series(data)).toEqual([...series(example()), ["2026-10-06", 34000]]);
    expect(preview(example(), line).matched[0].notes).toEqual([
      "Your balance stays 40,000.",
    ]);
  });

  test("takes an undated balance as today's", () => {
    const data = after(example(), "Sky Miles Club,41000");
    expect(data.currencies[0].balance).toBe(41000);
    expect(series(data).slice(2)).toEqual([
      [TODAY, 40000],
      [TODAY, 41000],
    ]);
  });

  test.each([
    [
      ["Sky Miles Club,39000,2026-12-06"],
      "You already have 38,000 for that day.",
    ],
    [["Sky Miles Club,38000"], "That is your balance of 6 Dec 2026."],
    [["Sky Miles Club,40000", "Sky Miles Club,7"], "Listed again."],
    [["Sky Miles Club,38000,2026-12-06", "Sky Miles Club,7"], "No date"],
    [["Sky Miles Club,40000,,2027-05-01"], "It keeps the expiry that it has."],
  ])("is left alone by %s", (lines, reason) => {
    expect(after(example(), ...lines)).toEqual(example());
    expect(preview(example(), ...lines)).toMatchObject({
      action: false,
      leftOut: [{ reason: expect.stringContaining(reason) }],
    });
  });

  test("takes an expiry only where it has none", () => {
    const line = "Sky Miles Club,40000,,2027-05-01";
    const ruleAfter = (currency, more) =>
      after(example({ currency, ...more }), line).currencies[0];
    const unknown = { expiryType: "unknown" };
    const idle = { expiryType: "inactivity", inactivityMonths: 12 };
    expect(ruleAfter(unknown).expiryDate).toBe("2027-05-01");
    expect(ruleAfter(idle).lastActivityDate).toBe("2026-05-01");
    expect(
      ruleAfter({ ...idle, lastActivityDate: TODAY }).lastActivityDate,
    ).toBe(TODAY);
    const expectedChanges = [aChange("expire", 500, "2027-05-01")];
    expect(ruleAfter(unknown, { expectedChanges }).expiryType).toBe("unknown");
  });

  test.each([
    ["Chase UR", "Chase (Ultimate Rewards)", 1],
    ["United MileagePlus (Sam)", "United (sam)", 1],
    ["United (Alex)", "United (Sam)", 0],
    ["United", "United (Sam)", 0],
  ])("called %s is matched by %s: %i", (name, inSheet, count) => {
    const own = example({ currency: { name } });
    expect(preview(own, `${inSheet},41000`).matched).toHaveLength(count);
  });

  test("is found by its programme's other names, unless there are two", () => {
    const own = example({ currency: { name: "Flying Blue" } });
    expect(preview(own, "KLM,41000")).toMatchObject({
      added: [],
      matched: [{ name: "Flying Blue", notes: ["“KLM” in the sheet."] }],
    });
    expect(preview(own, "KLM,41000", "Air France,5").matched).toEqual([]);
    expect(preview(own, "KLM,5", "Flying Blue,41000").added).toMatchObject([
      { name: "KLM" },
    ]);
  });
});

test("the record limits count what is already stored", () => {
  const names = Array.from({ length: 200 }, (_, at) => `P${at},5`);
  expect(preview(NOTHING, ...names).added).toHaveLength(200);
  expect(preview(example(), ...names)).toEqual({
    problem: "The limit is 200 currencies, and this would make 201.",
  });
  const full = Array.from({ length: 9998 }, (_, at) => `P,${at},${TODAY}`);
  expect(() => after(example(), ...full)).toThrow(
    "The limit is 10,000 balance updates, and this would make 10,001.",
  );
});

const aName = fc.constantFrom(
  "KLM",
  "Flying Blue",
  "flying blue",
  "Flying Blue (2)",
  "=1+1",
  "Hilton Honors",
  "Total",
  "É".repeat(40),
);
const aDay = fc.constantFrom(
  "2026-03-01",
  "2026-12-06",
  TODAY,
  "2027-01-07",
  "2028-01-01",
);
const aBalance = fc.integer({ min: 0, max: 3 });
const someRecords = fc
  .array(
    fc.tuple(
      aName,
      fc.constantFrom("none", "unknown", "inactivity", "fixed"),
      fc.array(fc.tuple(aDay, aBalance), { minLength: 1, maxLength: 4 }),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((holdings) => ({
    ...NOTHING,
    currencies: holdings.map(([name, expiryType], at) =>
      aCurrency({
        id: `c${at}`,
        name,
        expiryType,
        expiryDate: "2027-02-01",
        inactivityMonths: 12,
      }),
    ),
    balanceUpdates: holdings.flatMap(([, , updates], at) =>
      updates.map((update, n) =>
        anUpdate(...update, { id: `u${at}-${n}`, currencyId: `c${at}` }),
      ),
    ),
  }));

test("an import replaces nothing, and a second one adds nothing", () => {
  const orBlank = fc.option(aDay, { nil: "", freq: 2 });
  const aLine = fc
    .tuple(aName, aBalance, orBlank, orBlank)
    .map((cells) => cells.join());
  fc.assert(
    fc.property(someRecords, fc.array(aLine), (data, lines) => {
      const table = tableOf(["Own Air,1", ...lines]);
      const once = afterTable(data, table);
      expect(once.balanceUpdates.slice(0, data.balanceUpdates.length)).toEqual(
        data.balanceUpdates,
      );
      for (const today of [TODAY, "2027-02-20"])
        expect(afterTable(once, table, today)).toEqual(once);
    }),
    { seed: 13, numRuns: 300 },
  );
});

test("the export adds nothing to its own app, and every currency to an empty one", () => {
  fc.assert(
    fc.property(someRecords, (data) => {
      const table = readBalanceTable(writeBalanceTable(data, TODAY));
      expect(table.skipped).toEqual([]);
      expect(previewImport(data, table, TODAY)).toMatchObject({
        action: false,
        leftOut: [],
      });
      expect(afterTable(NOTHING, table).currencies).toHaveLength(
        data.currencies.length,
      );
    }),
    { seed: 13, numRuns: 300 },
  );
});

test("a sheet with a column for each month is read as history", () => {
  const { rows, skipped } = readBalanceTable(
    [
      "My points",
      "Program,Member #,Nov 2026,Dec 2026,Jan 2027,Notes",
      'Delta,123,"36,000",38000,,gold',
      "Hyatt,456,n/a,900,950,",
    ].join("\n"),
  );
  expect(rows.map(({ name, date, balance }) => [name, date, balance])).toEqual([
    ["Delta", "2026-11-01", 36000],
    ["Delta", "2026-12-01", 38000],
    ["Hyatt", "2026-12-01", 900],
    ["Hyatt", "2027-01-01", 950],
  ]);
  expect(skipped).toContainEqual(
    expect.objectContaining({
      line: 4,
      reason: "Its balance is not a number.",
    }),
  );
});

test("an imported statement that fills the gap before a one-off takes its mark", () => {
  const balanceUpdates = [
    anUpdate("2026-10-06", 34000),
    anUpdate("2026-12-06", 13000, { isRedemption: true, oneOffPoints: -25000 }),
    anUpdate(TODAY, 15000),
  ];
  const data = after(
    example({ balanceUpdates }),
    "Sky Miles Club,11000,2026-11-06,",
  );
  expect(
    data.balanceUpdates
      .filter((update) => update.isRedemption)
      .map(({ date }) => date),
  ).toEqual(["2026-11-06"]);
  expect(described(data).answer.earningRate).toBe(2000);
});
