import fc from "fast-check";
import {
  dropTrip,
  countLinks,
  orderTrips,
  pointsToTransfer,
  putTrip,
  sharedPoints,
  suggestLinks,
  tellLink,
  tellPaths,
  tellTransfers,
} from "@core";
import { rowsThatMiss } from "../support/calculator";
import { planOf } from "../support/plans";
import {
  aCurrency,
  aLink,
  aTrip,
  example,
  NOW,
  TODAY,
} from "../support/records";

const household = ({
  own = 40000,
  bank = 150000,
  link,
  trips = [aTrip()],
  ...collections
} = {}) =>
  example({
    currencies: [
      aCurrency({ balance: own, rateEstimate: 0 }),
      aCurrency({ id: "c2", name: "Hotel", balance: bank, cppCents: 0.6 }),
    ],
    balanceUpdates: [],
    transferLinks: [aLink(link)],
    trips,
    ...collections,
  });

const inputOf = (records) => ({
  records,
  tripId: "t1",
  today: TODAY,
  dollarSign: "$",
});
const pathsOf = (records) => tellPaths(inputOf(records), planOf(records));

test.each([
  [20000, { ratio: 1 / 3 }, 60000, "3 to 1"],
  [1150, { ratio: 1, bonusPct: 15 }, 1000, "1 to 1 · 15% bonus"],
  [1000, { ratio: 1.5 }, 667, "2 to 3"],
  [1600, { ratio: 1.6, ratioSent: 1, ratioReceived: 1.6 }, 1000, "1 to 1.6"],
  [1001, { ratio: 1, blockPoints: 1000 }, 2000, "1 to 1 · blocks of 1,000"],
  [
    25000,
    { ratio: 1 / 3, extraPoints: 5000, extraEvery: 60000 },
    60000,
    "3 to 1 · 5,000 extra for each 60,000",
  ],
])("%d points through %j need %d", (points, terms, needed, words) => {
  expect(pointsToTransfer(points, aLink(terms))).toBe(needed);
  expect(tellLink(aLink(terms), TODAY)).toBe(words);
});

test("a transfer needs the fewest points that cover the price, and its arithmetic holds", () => {
  const side = fc.integer({ min: 1, max: 1000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2e6 }),
      side,
      side,
      fc.nat(200),
      (awardPoints, sent, received, bonusPct) => {
        const link = { ratio: received / sent, bonusPct };
        const [over, under] = [
          BigInt(awardPoints * sent * 100),
          BigInt(received * (100 + bonusPct)),
        ];
        expect(pointsToTransfer(awardPoints, link)).toBe(
          Number((over + under - 1n) / under),
        );
        const [{ topUp, whole }] = pathsOf(
          household({ link, trips: [aTrip({ awardPoints })] }),
        ).paths;
        expect(rowsThatMiss([...whole.rows, ...(topUp?.rows ?? [])])).toEqual(
          [],
        );
      },
    ),
  );
});

test("a path leads with the top-up, and keeps the whole price", () => {
  const { held, paths } = pathsOf(household());
  expect([held, paths[0].topUp.text, paths[0].whole.text]).toEqual([
    "You hold 40,000 of 60,000 in Sky Miles Club, so the top-up is 20,000.",
    "Send 60,000 points, worth $360.00. Your 150,000 cover it.",
    "The whole price this way is 180,000 points, worth $1,080.00, against $900.00 in Sky Miles Club.",
  ]);
});

test("the cheapest path is first, an ended bonus does not count, and 1 to 1 prints no sum", () => {
  const transferLinks = [
    aLink({ bonusPct: 200, bonusUntil: "2027-01-05" }),
    aLink({ id: "l2", ratio: 1 }),
  ];
  const { paths } = pathsOf(household({ transferLinks }));
  expect(
    paths.map(({ link, topUp }) => [
      link.id,
      topUp.rows[0].arithmetic,
      topUp.rows[0].result,
    ]),
  ).toEqual([
    ["l2", undefined, "20,000"],
    ["l1", "20,000 × 3", "60,000"],
  ]);
});

test("a link is suggested only while it would bring the month forward", () => {
  const suggestion = (records) =>
    suggestLinks(inputOf(records), planOf(records));
  expect(suggestion(household())).toEqual({
    linkIds: ["l1"],
    text: "With a transfer from Hotel, you could book today.",
  });
  expect(suggestion(household({ bank: 300 }))).toBeNull();
  expect(suggestion(household({ own: 60000 }))).toBeNull();
  expect(
    suggestion(household({ trips: [aTrip({ linkIds: ["l1"] })] })),
  ).toBeNull();
});

test("the result says what to send, what is left, and the month without it", () => {
  const link = { feeCents: 0.06, feeCapUsd: 29 };
  const { sends, remarks } = tellTransfers(
    planOf(household({ link, trips: [aTrip({ linkIds: ["l1"] })] })),
  );
  expect([sends[0].label, sends[0].detail, ...remarks]).toEqual([
    "60,000 from Hotel",
    "Brings 20,000, for a fee of $29.00. Leaves 90,000 there.",
    "With your own 40,000, that books it and leaves 0 in Sky Miles Club.",
    "On your own points alone, it is not reachable within 60 months.",
  ]);
});

test("a source counts through one link at a time", () => {
  const data = household({
    transferLinks: [aLink(), aLink({ id: "l2" })],
    trips: [aTrip({ linkIds: ["l1"] })],
  });
  const countedAfter = (linkIds, isCounted) =>
    countLinks(data, { tripId: "t1", linkIds, isCounted }).trips[0].linkIds;
  expect(countedAfter(["l2"], true)).toEqual(["l2"]);
  expect(countedAfter(["l1"], false)).toBeUndefined();
});

describe("trips that share points", () => {
  const trips = [
    aTrip({ awardPoints: 240000, linkIds: ["l1"] }),
    aTrip({ id: "t2", name: "Lisbon", awardPoints: 125000, linkIds: ["l1"] }),
  ];
  const data = household({
    own: 18000,
    bank: 225000,
    link: { ratio: 1 },
    trips,
  });
  const ordered = { ...data, ...orderTrips(data, { tripIds: ["t2", "t1"] }) };
  const textsOf = (records) =>
    sharedPoints(inputOf(records)).map(({ text }) => text);

  test("give their combined need and shortfall once, until they are ordered", () => {
    expect(textsOf(data)).toEqual([
      "Tokyo and Lisbon count the same Sky Miles Club points. Together they need 365,000 today, and you have 243,000 with transfers, so you are 122,000 short.",
    ]);
    expect(textsOf(ordered)).toEqual([]);
    expect(planOf(ordered).answer.reach).toBe("unreachable");
  });

  test("are found when they share only a source", () => {
    const hotelStay = aTrip({
      id: "t2",
      name: "Resort",
      currencyId: "c2",
      awardPoints: 100000,
    });
    expect(
      textsOf(household({ trips: [aTrip({ linkIds: ["l1"] }), hotelStay] })),
    ).toEqual([
      "Tokyo and Resort count the same Hotel points. Together they need 160,000 today, and you have 150,000, so you are 10,000 short.",
    ]);
  });

  test("cannot form a circle, and a deleted trip leaves the order", () => {
    expect(() =>
      putTrip(
        ordered,
        { id: "t2", afterTripId: "t1" },
        { now: NOW, today: TODAY },
      ),
    ).toThrow("Tokyo is already booked after Lisbon");
    expect(dropTrip(ordered, { id: "t2" }).trips).toEqual([trips[0]]);
  });

  test("an imported circle still gives an answer", () => {
    const circle = [
      aTrip({ afterTripId: "t2" }),
      aTrip({ id: "t2", awardPoints: 1000, afterTripId: "t1" }),
    ];
    expect(
      planOf(household({ own: 61000, trips: circle })).answer.monthsToWait,
    ).toBe(0);
  });
});
