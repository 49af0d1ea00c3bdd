import * as v from "valibot";
import {
  changedTripFields,
  changedValues,
  doubtField,
  dropLink,
  linkForm,
  newTripFields,
  openDoubts,
  putLink,
  readBackup,
  tripForm,
} from "@core";
import {
  aLink,
  asBackup,
  aTrip,
  example,
  fullExample,
  TODAY,
} from "../support/records";

const editTrip = (trip, records = example({ trip })) =>
  tripForm({ trip: aTrip(trip), records, today: TODAY });

const editLink = (link, links = []) =>
  linkForm({ link: aLink(link), links, today: TODAY });

/** Types `texts` over a form's own, and gives what saving it would ask and store. */
const fillIn = (form, texts) => {
  const typed = { ...form.defaults, ...texts };
  const { issues, output: values } = v.safeParse(form.schema, typed);
  if (issues) return { problem: issues[0].message };
  return {
    values,
    changes: changedValues(form, typed, values),
    asked: openDoubts(form, typed, values).map((each) => each.question.title),
  };
};

const labelsOf = (question) => question.choices.map(({ label }) => label);

test("a form saves what was changed or cleared, and no untouched blank", () => {
  expect(fillIn(editTrip(), { name: "Kyoto" }).changes).toStrictEqual({
    name: "Kyoto",
  });
  expect(
    fillIn(editTrip({ targetMonth: "2028-01" }), { targetMonth: "" }).changes,
  ).toStrictEqual({ targetMonth: undefined });
  expect(fillIn(editLink(), { ratioSent: "4" }).changes).toStrictEqual({
    ratioSent: 4,
    ratioReceived: 1,
    ratio: 0.25,
  });
});

test("a price is saved with its currency when another window changed that", () => {
  const { values, changes } = fillIn(editTrip(), { cashPrice: "900" });
  expect(changedTripFields(values, changes, aTrip())).toStrictEqual({
    cashPrice: 900,
  });
  expect(
    changedTripFields(values, changes, aTrip({ cashCurrency: "JPY" })),
  ).toStrictEqual({
    cashPrice: 900,
    taxesCash: 50,
    cashCurrency: "USD",
    fxToUsd: undefined,
  });
});

test("a new link can start with the currency that it leads to", () =>
  expect(
    linkForm({ toCurrencyId: "c1", links: [], today: TODAY }).defaults,
  ).toMatchObject({ fromCurrencyId: "", toCurrencyId: "c1" }));

test("the trip form starts from an announced price once its day has passed", () => {
  const priceChanges = [{ date: "2027-01-01", awardPoints: 72000 }];
  expect(editTrip({ priceChanges }).defaults.awardPoints).toBe("72,000");
});

test("a trip stops counting a link that is deleted, or leads elsewhere", () => {
  const data = fullExample({ trips: [aTrip({ linkIds: ["l1"] })] });
  const edit = (fields) => putLink(data, { id: "l1", ...fields }, {}).trips;
  expect(dropLink(data, { id: "l1" }).trips[0].linkIds).toBeUndefined();
  expect(
    edit({ fromCurrencyId: "c1", toCurrencyId: "c2" })[0].linkIds,
  ).toBeUndefined();
  expect(edit({ bonusPct: 25 })).toBeUndefined();
});

test("inflation that was typed is no estimate", () => {
  const { values, changes } = fillIn(editTrip(), { awardInflationPct: "7" });
  expect(newTripFields(values, changes).estimated).toBeUndefined();
});

test("cents per point that look like dollars are questioned", () => {
  expect(doubtField("cppOverride", 0.015).choices).toMatchObject([
    { label: "Use 1.5¢", value: { cppOverride: "1.5" } },
    { label: "Keep 0.015¢", value: {} },
  ]);
  expect(doubtField("cppCents", 0.3)).toBeNull();
  expect(doubtField("feeCents", 0.06)).toBeNull();
  expect(doubtField("balance", 0)).toBeNull();
});

test("only a value that was changed is questioned", () => {
  const form = editTrip({ targetMonth: "2006-03" });
  expect(fillIn(form, { name: "Kyoto" }).asked).toEqual([]);
  expect(fillIn(form, { targetMonth: "Mar 2028" }).asked).toEqual([]);
  expect(fillIn(form, { targetMonth: "Mar 2072" }).asked).toEqual([
    "Is 2072 the right year?",
  ]);
});

test("a name or a link that is there already is questioned", () => {
  const trips = [aTrip(), aTrip({ id: "t2", name: "Lisbon" })];
  const form = editTrip({}, example({ trips }));
  expect(fillIn(form, { name: "lisbon " }).asked).toEqual([
    "Use the name Lisbon twice?",
  ]);
  expect(fillIn(form, { name: "tokyo" }).asked).toEqual([]);
  expect(
    fillIn(editLink({ id: "l2", toCurrencyId: "c3" }, [aLink()]), {
      toCurrencyId: "c1",
    }).asked,
  ).toEqual(["Link these two again?"]);
});

test.each([
  ["1", "1,333", ["Do you receive 1.333 or 1333 points?"]],
  ["1.000", "400", ["Do you send 1 or 1000 points?"]],
  ["1,000", "400", []],
  ["2.5", "0.333", []],
])("a ratio of %s to %s", (ratioSent, ratioReceived, asked) =>
  expect(fillIn(editLink(), { ratioSent, ratioReceived }).asked).toEqual(asked),
);

describe("the trip form sorts out a price", () => {
  const sortOut = (texts, records) => {
    const form = editTrip({}, records);
    return form.sortOut({ ...form.defaults, ...texts });
  };

  test.each([
    ["90 EUR", "EUR", "90"],
    ["eur90,50", "EUR", "90.50"],
    ["A$1,200", "AUD", "1,200"],
    ["130,000円", "JPY", "130,000"],
    ["KWD 120.500", "KWD", "120.5"],
  ])("%s switches to %s", (typed, cashCurrency, cashPrice) =>
    expect(sortOut({ cashPrice: typed }).texts).toMatchObject({
      cashCurrency,
      cashPrice,
    }),
  );

  test("with the rate last saved for its currency", () => {
    const settings = { fxCache: [{ base: "GBP", rate: 1.27, date: TODAY }] };
    expect(
      sortOut({ cashPrice: "£650" }, example({ settings })).texts.fxToUsd,
    ).toBe("1.27");
  });

  test("and asks when a sign is shared, or only the taxes are foreign", () => {
    expect(labelsOf(sortOut({ cashPrice: "¥130,000" }).question)).toEqual([
      "JPY",
      "CNY",
    ]);
    expect(labelsOf(sortOut({ taxesCash: "£50" }).question)).toEqual([
      "Both are in GBP",
    ]);
    expect(sortOut({ cashPrice: "$1,400" })).toBeUndefined();
  });

  test.each([
    ["60,000 miles + $5.60", "$5.60"],
    ["60k Avios & £300 in taxes and fees", "£300"],
    ["60,000 Miles & More miles + 90 EUR", "90 EUR"],
    ["60,000 pts plus 50 taxes", "50"],
    ["60,000 + 5.60", "5.60"],
    ["60,000 miles $5.60", "$5.60"],
  ])("%s holds its taxes", (awardPoints, taxesCash) =>
    expect(sortOut({ awardPoints }).texts).toEqual({
      awardPoints: "60,000",
      taxesCash,
    }),
  );

  test("but leaves a sum of points alone", () =>
    expect(sortOut({ awardPoints: "30,000 + 15,230" })).toBeUndefined());
});

const FAMILY = "👨\u200d👩\u200d👧";
const PERSIAN = "می\u200cروم";

test.each([
  ["  Ho\u0302tel   Étoile ", "Hôtel Étoile"],
  ["الخطوط السعودية", "الخطوط السعودية"],
  ["<script>alert(1)</script>", "<script>alert(1)</script>"],
  ["To\u202ekyo\u0007\n\u20662028", "Tokyo 2028"],
  [FAMILY, FAMILY],
  [PERSIAN, PERSIAN],
  ["🛫".repeat(60), "🛫".repeat(60)],
  ["x".repeat(61), "The limit is 60 characters."],
  [" \u200b\u00a0\u202e", "Enter a name."],
])("the typed name %j", (name, expected) => {
  const { problem, values } = fillIn(editTrip(), { name });
  expect(problem ?? values.name).toBe(expected);
});

test.each([
  ["Tokyo\u202e", "Tokyo"],
  ["\u202e\u0001", "Unnamed"],
  [FAMILY, FAMILY],
])("the imported name %j", (name, expected) =>
  expect(
    readBackup(asBackup(example({ trip: { name } }))).data.trips[0].name,
  ).toBe(expected),
);
