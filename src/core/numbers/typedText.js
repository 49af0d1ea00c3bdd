// The zero of each digit set that phone keypads produce: Arabic, Persian, Devanagari, Bengali, full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

const latinDigit = (character) => {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero ? String(code - zero) : character;
};

/** Brings the marks of other keypads, and of text pasted from web pages, to plain ASCII. */
export const plainText = (text) =>
  String(text ?? "")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\u061c\ufeff]/g, "")
    .replace(/[\u0660-\uff19]/g, latinDigit)
    .replace(/[−–—‐‑－]/g, "-")
    .replace(/[’‘ʼ`´\u066c]/g, "'")
    .replace(/[，\u060c]/g, ",")
    .replace(/[．\u066b]/g, ".")
    .replace(/[＄＋％：]/g, (mark) => mark.normalize("NFKC"))
    .replace(/￥/g, "¥")
    .replace(/￦/g, "₩")
    .replace(/\s+/g, " ")
    .trim();

// Letters of any script, by range, since Hermes has no Unicode property classes.
export const WORD =
  /[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/gi;

export const NEGATIVE = { problem: "This cannot be negative." };
export const NO_DIGITS = { problem: "The number has no digits yet." };

/** Refuses the word or the character that `text` starts with. */
export const refuseStray = (text) => {
  const [word] = text.match(WORD) ?? [];
  const stray = word && text.startsWith(word) ? word : Array.from(text)[0];
  return { problem: `“${stray}” is not part of a number.` };
};
