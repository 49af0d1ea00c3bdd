import { isDay, monthsApart } from "../dates/calendar";
import { formatDay, formatMonth } from "../dates/format";
import { formatCents } from "../numbers/format";
import { writeNumber } from "../numbers/readNumber";
import { cutNoise } from "../numbers/rounding";

// A doubt takes a valid value and `{ name, text, values }`, and returns a question or nothing.
// A question is `{ title, message, choices, dismiss }`, as the app's dialog takes it. Each
// choice's value holds the texts to put in the form, by field name: none keeps what was typed.

/** Each choice is `[label, texts]`, the likeliest first. */
export const question = (title, message, choices) => ({
  title,
  message,
  choices: choices.map(([label, texts = {}], index) => ({
    label,
    value: texts,
    look: index ? "quiet" : "primary",
  })),
  dismiss: "Go back",
});

const centsBelow =
  (least) =>
  (cents, { name }) => {
    if (!(cents > 0 && cents < least)) return null;
    const meant = cutNoise(cents * 100);
    return question(
      `Did you mean ${formatCents(meant)}?`,
      `This is in cents, and ${formatCents(cents)} a point is very little. $${writeNumber(cents, "decimal")} is ${formatCents(meant)}.`,
      [
        [
          `Use ${formatCents(meant)}`,
          { [name]: writeNumber(meant, "decimal") },
        ],
        [`Keep ${formatCents(cents)}`],
      ],
    );
  };

export const doubtCents = centsBelow(0.1);
export const doubtFeeCents = centsBelow(0.01);

/** Doubts a day or a month that is more than so many years from today. */
export const doubtFarDate =
  (today, { yearsBack = 5, yearsAhead = 10 } = {}) =>
  (date, { name }) => {
    const isNear = (other) => {
      const years = monthsApart(today, other) / 12;
      return years >= -yearsBack && years <= yearsAhead;
    };
    if (isNear(date)) return null;
    const format = isDay(date) ? formatDay : formatMonth;
    const months = monthsApart(today, date);
    const years = Math.floor(Math.abs(months) / 12);
    const side = months < 0 ? "ago" : "from now";
    // The commonest slip is in the decade: 2006 for 2026.
    const meant = today.slice(0, 3) + date.slice(3);
    const canOffer = isNear(meant) && isDay(date) === isDay(meant);
    return question(
      `Is ${date.slice(0, 4)} the right year?`,
      `${format(date)} is ${years > 1 ? `${years} years ${side}` : `in the ${months < 0 ? "past" : "future"}`}.`,
      [
        ...(canOffer
          ? [[`Use ${format(meant)}`, { [name]: format(meant) }]]
          : []),
        [`Keep ${format(date)}`],
      ],
    );
  };

/** Doubts a name that one of `others` has. `noun` is what they are: "currency". */
export const doubtSameName = (others, noun) => (name) => {
  const twin = others.find(
    (other) => other.name.toLowerCase() === name.toLowerCase(),
  );
  return twin
    ? question(
        `Use the name ${twin.name} twice?`,
        `You already have a ${noun} of that name, and the two will be hard to tell apart.`,
        [["Save anyway"]],
      )
    : null;
};
