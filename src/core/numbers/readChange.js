import { formatPercent, formatPoints, signedTerm } from "./format";
import { readNumber } from "./readNumber";
import { roundUp } from "./rounding";
import { plainText } from "./typedText";

// After a label the sign must touch its number: the dash of "Miles - 5,000" is no minus.
const SIGN_FIRST = /^(|[^\d+-]*[ :](?=[+-]\d))([+-])(.*)$/;

export const isChange = (text) => SIGN_FIRST.test(plainText(text));

/**
 * Points typed in full, or as a change from `base`: `+750`, `-5,000` and, if `byPercent`, `+20%`.
 * A change comes with its `sum` in words.
 */
export const readChange = (text, base, byPercent) => {
  const typed = plainText(text);
  const [, label, sign, rest] = SIGN_FIRST.exec(typed) ?? [];
  const isPercent = byPercent && typed.endsWith("%");
  if (!sign) {
    return isPercent
      ? { problem: "Put + before a rise or − before a cut, as in +20%." }
      : readNumber(typed, "points");
  }
  // Whether a leading minus covers the rest of a sum is anyone's guess.
  if (/[+-]/.test(sign === "-" ? rest : rest.trim().charAt(0))) {
    return { problem: "Type one change, such as +750 or −5,000." };
  }
  const size = readNumber(label + rest, isPercent ? "decimal" : "points");
  if (size.problem) return size;

  const change = sign === "-" ? -size.value : size.value;
  const value = isPercent
    ? roundUp((base * (100 + change)) / 100)
    : base + change;
  if (value < 0) {
    return { problem: `That takes off more than all ${formatPoints(base)}.` };
  }
  const term = signedTerm(change, isPercent ? formatPercent : formatPoints);
  return {
    value,
    sum: `${formatPoints(base)}${term} = ${formatPoints(value)}`,
  };
};

/** Presses a key that a number pad lacks: "+", "−" or "%". A second press takes it off. */
export const pressKey = (text, key) => {
  const typed = plainText(text);
  if (key === "%")
    return typed.endsWith("%") ? typed.slice(0, -1) : `${typed}%`;
  const unsigned = typed.replace(/^[+-]/, "");
  return typed.startsWith(plainText(key)) ? unsigned : key + unsigned;
};
