import { readDay } from "../dates/readDate";
import { plainText } from "../numbers/typedText";

const IN_FIGURES =
  /^\D*(\d\d?) ?([/.\- ]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)(?:$|[ ,T].*|\.$)/;

const LONGEST_DATE = 100;
const ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

const dayOn = (year, month, day) =>
  readDay(`${year.length === 2 ? `20${year}` : year}-${month}-${day}`).value;

/** The days that a cell may mean, by order, when it is all in figures. Otherwise what `readDay` makes of it. */
const readCell = (text) => {
  if (text.length > LONGEST_DATE)
    return { problem: "That is too long to be a date." };
  if (/^\d{5}(?:\.\d+)?$/.test(text))
    return { problem: `“${text}” is a number. Format its column as dates.` };
  const [, first, mark, second, last] = IN_FIGURES.exec(plainText(text)) ?? [];
  const mayStartWithYear =
    mark === "-" && first.length === 2 && last.length === 2;
  const days = first && {
    dayFirst: dayOn(last, second, first),
    monthFirst: dayOn(last, first, second),
    yearFirst: mayStartWithYear && dayOn(first, second, last),
  };
  return days && ORDERS.some((order) => days[order]) ? { days } : readDay(text);
};

const readCells = (texts) =>
  [...new Set(texts)].map((text) => [text, readCell(text)]);

/**
 * Reads a column's dates together, since 3/20/27 shows how to read 8/10/28, even when it is among
 * the `unused`. Gives `days`, a Map from each text to `{ value }` or `{ problem }`. When the column
 * leaves a date open and no `order` is given, gives the `doubt`: its `text`, and its `readings` as
 * `{ order, day }`.
 */
export const readDateColumn = ({ texts, unused, order }) => {
  const cells = readCells(texts);
  const evidence = [...cells, ...readCells(unused)];
  const fitting = ORDERS.filter((each) =>
    evidence.every(([, { days }]) => !days || days[each]),
  );
  const orders = fitting.length ? fitting : ORDERS;

  const read = new Map();
  for (const [text, cell] of cells) {
    const readings = orders
      .map((each) => ({ order: each, day: cell.days?.[each] }))
      .filter(({ day }) => day);
    const chosen = readings.find((reading) => reading.order === order);
    const [first] = readings;
    if (!chosen && readings.some(({ day }) => day !== first.day))
      return { doubt: { text, readings } };
    read.set(text, first ? { value: (chosen ?? first).day } : cell);
  }
  return { days: read };
};
