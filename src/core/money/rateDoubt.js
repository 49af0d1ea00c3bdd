import { question } from "../forms/doubts";
import { formatDecimal } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";
import { cutNoise } from "../numbers/rounding";
import { describeExchange } from "./exchange";

// Dollars per unit, as `[least, most, codes]`: wide enough to stay true for years. These are not
// rates. They only decide whether to ask, and are never shown or used in a figure.
const BANDS = [
  [1.5, 6, "BHD KWD OMR"],
  [1, 2.5, "GBP JOD"],
  [0.7, 2, "CHF EUR"],
  [0.35, 1.1, "AUD CAD NZD SGD"],
  [0.1, 0.6, "AED ILS MYR PEN PLN QAR SAR"],
  [0.05, 0.4, "BRL CNY DKK HKD MAD NOK SEK"],
  [0.015, 0.12, "CZK MXN THB TWD ZAR"],
  [0.004, 0.035, "INR PHP"],
  [0.0025, 0.018, "ISK JPY"],
  [0.0008, 0.006, "CRC HUF"],
  [0.0003, 0.0025, "CLP KRW"],
  [0.00008, 0.0007, "COP"],
  [0.000015, 0.00013, "IDR VND"],
];

const MOST_MOVE = 1.5;
const SHIFTS = [-4, -3, -2, -1, 1, 2, 3, 4];

const bandOf = (code) => BANDS.find(([, , codes]) => codes.includes(code));

const isWithin = ([least, most], rate) => rate >= least && rate <= most;

const apart = (a, b) => Math.max(a / b, b / a);

/** Near 1, both ways round are believable, and only the earlier rate can tell them apart. */
const mirrors = (rate, earlier) =>
  apart(rate, earlier) > 1.1 && apart(1 / rate, earlier) < 1.03;

const findSlip = (rate, code, remembered) => {
  const band = bandOf(code);
  const fitsBand = (each) => !band || isWithin(band, each);
  // A slip that was once saved must not call the right rate into doubt.
  const earlier = remembered && fitsBand(remembered) ? remembered : undefined;
  const fits = (each) =>
    fitsBand(each) &&
    (!earlier ||
      (apart(each, earlier) <= MOST_MOVE && !mirrors(each, earlier)));
  if (fits(rate)) return null;
  const inverse = Number((1 / rate).toPrecision(4));
  const shifted = SHIFTS.map((by) => cutNoise(rate * 10 ** by));
  return { earlier, inverse, meant: [inverse, ...shifted].filter(fits) };
};

/** Doubts dollars per unit of `cashCurrency` that are far from its band, or from the `remembered` rate. */
export const doubtRate =
  ({ cashCurrency, cashPrice, remembered, dollarSign }) =>
  (rate, { name }) => {
    const slip = findSlip(rate, cashCurrency, remembered);
    if (!slip) return null;
    const { earlier, inverse, meant } = slip;
    const priceAt = (fxToUsd) =>
      describeExchange(cashPrice, { cashCurrency, fxToUsd }, dollarSign);
    return question(
      meant[0] === inverse
        ? "Is this rate the wrong way round?"
        : "Is this rate right?",
      [
        `At ${formatDecimal(rate)} US dollars per 1 ${cashCurrency}, ${priceAt(rate)}.`,
        earlier && `Your last rate was ${formatDecimal(earlier)}.`,
        ...meant.map((each) => `At ${formatDecimal(each)}, ${priceAt(each)}.`),
      ]
        .filter(Boolean)
        .join("\n"),
      [
        ...meant.map((each) => [
          `Use ${formatDecimal(each)}`,
          { [name]: writeNumber(each, "decimal") },
        ]),
        [`Keep ${formatDecimal(rate)}`],
      ],
    );
  };
