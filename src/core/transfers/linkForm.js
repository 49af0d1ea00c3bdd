import * as v from "valibot";
import { doubtFarDate, doubtFeeCents, question } from "../forms/doubts";
import {
  dayText,
  orBlank,
  pickedCurrency,
  typedDay,
  typedNumber,
} from "../forms/typedFields";
import { formatDecimal } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";
import { plainText } from "../numbers/typedText";
import * as field from "../records/fields";
import { ruleAt } from "../records/recordShape";
import { linkRules } from "./schemas";
import { ratioSides } from "./ratio";

const linkTexts = (link) => {
  const sides = ratioSides(link);
  return {
    fromCurrencyId: link.fromCurrencyId ?? "",
    toCurrencyId: link.toCurrencyId ?? "",
    ratioSent: writeNumber(sides.sent, "ratioSide"),
    ratioReceived: writeNumber(sides.received, "ratioSide"),
    bonusPct: writeNumber(link.bonusPct, "decimal"),
    bonusUntil: dayText(link.bonusUntil),
    blockPoints: writeNumber(link.blockPoints, "points"),
    extraPoints: writeNumber(link.extraPoints, "points"),
    extraEvery: writeNumber(link.extraEvery, "points"),
    feeCents: writeNumber(link.feeCents, "decimal"),
    feeCapUsd: writeNumber(link.feeCapUsd, "money"),
  };
};

const ratioOf = (link) => link.ratioReceived / link.ratioSent;

const needs = (name, other, message) =>
  ruleAt(name, (link) => !link[other] || link[name] !== undefined, message);

const typedLink = v.pipe(
  v.object({
    fromCurrencyId: pickedCurrency,
    toCurrencyId: pickedCurrency,
    ratioSent: typedNumber("ratioSent"),
    ratioReceived: typedNumber("ratioReceived"),
    bonusPct: orBlank(typedNumber("bonusPct"), 0),
    bonusUntil: orBlank(typedDay),
    blockPoints: orBlank(typedNumber("blockPoints")),
    extraPoints: orBlank(typedNumber("extraPoints")),
    extraEvery: orBlank(typedNumber("extraEvery")),
    feeCents: orBlank(typedNumber("feeCents")),
    feeCapUsd: orBlank(typedNumber("feeCapUsd")),
  }),
  ...linkRules,
  ruleAt(
    "ratioReceived",
    (link) => v.is(field.ratio, ratioOf(link)),
    "The limit is a ratio of 1,000,000 to 1, either way.",
  ),
  needs("extraEvery", "extraPoints", "Enter how many points earn the extra."),
  needs("extraPoints", "extraEvery", "Enter the extra points."),
  needs("feeCents", "feeCapUsd", "Enter the fee that the cap applies to."),
  v.transform((link) => ({ ...link, ratio: ratioOf(link) })),
);

const doubtSide =
  (verb, otherName) =>
  (side, { name, text, values }) => {
    const [, whole, mark, rest] =
      /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(plainText(text)) ?? [];
    // Nobody means 1 by the "1,000" of "1,000 to 400".
    const isPlain =
      mark === "," && rest.endsWith("0") && values[otherName] >= 100;
    if (!mark || isPlain) return null;
    const [small, large] = [`${whole}.${rest}`, whole + rest].map(Number);
    return question(
      `Do you ${verb} ${small} or ${large} points?`,
      `“${text.trim()}” could mean either.`,
      (side === small ? [small, large] : [large, small]).map((meant) => [
        `${meant} ${meant === 1 ? "point" : "points"}`,
        { [name]: formatDecimal(meant) },
      ]),
    );
  };

const doubtSameLink =
  (others) =>
  (currencyId, { values }) =>
    others.some(
      ({ fromCurrencyId, toCurrencyId }) =>
        fromCurrencyId === values.fromCurrencyId &&
        toCurrencyId === values.toCurrencyId,
    ) &&
    question(
      "Link these two again?",
      "You already have a link from the one to the other. To change its ratio or add a bonus, edit that link instead.",
      [["Save anyway"]],
    );

export const linkForm = ({
  toCurrencyId,
  link = { ratio: 1, toCurrencyId },
  links,
  today,
}) => {
  const doubtPair = doubtSameLink(links.filter(({ id }) => id !== link.id));
  return {
    defaults: linkTexts(link),
    schema: typedLink,
    together: [
      ["fromCurrencyId", "toCurrencyId"],
      ["ratioSent", "ratioReceived", "ratio"],
      ["extraPoints", "extraEvery"],
    ],
    doubts: {
      fromCurrencyId: doubtPair,
      toCurrencyId: doubtPair,
      ratioSent: doubtSide("send", "ratioReceived"),
      ratioReceived: doubtSide("receive", "ratioSent"),
      bonusUntil: doubtFarDate(today, { yearsBack: 0, yearsAhead: 2 }),
      feeCents: doubtFeeCents,
    },
  };
};
