import { formatMonth } from "../dates/format";
import { countOf, formatCents } from "../numbers/format";
import list from "./programmes.json";

export const CONFIRM_THE_RULE = "Rules change, so confirm it in your account.";

export const PROGRAMME_CREDITS = [
  `Values: ${list.values}`,
  `Expiry rules: ${list.expiryRules}`,
  "The list ranks and recommends nothing, and no programme has checked it.",
];

const RULES = {
  none: () => "The points do not expire.",
  unknown: () => "The expiry rule is not known.",
  batches: () => "The points expire in batches.",
  inactivity: (months) =>
    `The points expire after ${countOf(months, "month")} without activity.`,
};

/** What the list says of a programme: its `month`, `value`, published `range` and `rule`. */
export const tellProgramme = (programme) => {
  const { cppCents, publishedRange, expiry, inactivityMonths, note } =
    programme;
  const [low, high] = publishedRange.map((cents) => formatCents(cents));
  return {
    month: formatMonth(list.asOf),
    value: `A point is worth about ${formatCents(cppCents)}.`,
    range:
      low === high
        ? `Published values agree on ${low}.`
        : `Published values run from ${low} to ${high}.`,
    rule: [RULES[expiry](inactivityMonths), note].filter(Boolean).join(" "),
  };
};
