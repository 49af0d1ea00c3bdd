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
    .replace(/\s+/g, " ")
    .trim();
