import list from "./programmes.json";

// A programme is `{ name, alsoKnownAs, kind, cppCents, publishedRange, expiry,
// inactivityMonths?, note? }`. `expiry` is "none", "inactivity", "batches" or "unknown".

const MOST_SUGGESTIONS = 4;

const wordsOf = (name) =>
  name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, "")
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);

const keyOf = (name) => wordsOf(name).join("");

const namesOf = ({ name, alsoKnownAs }) => [name, ...alsoKnownAs];

let programmesByKey;

const withExactName = (name) => {
  programmesByKey ??= new Map(
    list.programmes.flatMap((programme) =>
      namesOf(programme).map((each) => [keyOf(each), programme]),
    ),
  );
  return programmesByKey.get(keyOf(name));
};

/**
 * The listed programme with this name or other name, whatever its case, accents and
 * punctuation. Brackets may hold a label, as in "United (Sam)", but not another programme.
 */
export const findProgramme = (name) => {
  const [, outside, inside] = /^([^()]*)\(([^()]*)\)\s*$/.exec(name) ?? [];
  const whole = withExactName(name);
  if (whole || !outside) return whole;
  const programme = withExactName(outside);
  return (withExactName(inside) ?? programme) === programme
    ? programme
    : undefined;
};

/** Programmes in which each typed word starts a word of a name, in the order of the alphabet. */
export const suggestProgrammes = (text) => {
  const typed = wordsOf(text);
  const key = typed.join("");
  if (key.length < 2) return [];
  const startsAName = (programme) =>
    namesOf(programme).some((name) => keyOf(name).startsWith(key));
  const hasTheWords = (programme) => {
    const words = namesOf(programme).flatMap(wordsOf);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  };
  const listed = [...list.programmes].sort((a, b) =>
    keyOf(a.name) < keyOf(b.name) ? -1 : 1,
  );
  return [
    ...new Set([...listed.filter(startsAName), ...listed.filter(hasTheWords)]),
  ].slice(0, MOST_SUGGESTIONS);
};
