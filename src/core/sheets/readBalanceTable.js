import { formatDay } from "../dates/format";
import { formatPoints } from "../numbers/format";
import { splitTable } from "./csv";
import { readDateColumn } from "./dateColumn";
import { readEntries } from "./entries";
import { withRowForEachBalance } from "./monthColumns";
import { tidyName } from "../records/fields";
import { MOST_ROWS, SHEET_BYTES, tooMany } from "./sheetLimits";

export const WHAT_TO_SAVE =
  "From Excel, Numbers or Google Sheets, save it as CSV (UTF-8), or copy the cells and paste them here.";

const NO_HEADER =
  "No headings were found. Put a row above the balances that names the columns, such as Programme and Balance. A column for each month, such as Oct 2026, works in place of Balance.";

const NOT_A_TABLE = [
  [/^\s*$/, "There is nothing in it."],
  [
    /^(?:PK[^ -~\s]|\s*<[?!a-z])/i,
    `This is a workbook or a page. ${WHAT_TO_SAVE}`,
  ],
  [/^\s*\{/, "This looks like a backup. Use Import backup, in Settings."],
  [/[\0\ufffd]/, `This is not plain UTF-8 text. ${WHAT_TO_SAVE}`],
];

const NEVER =
  /^(?:never|none|no|(?:no|never|does ?n.?t|do ?n.?t) expir\w+)\.?$/i;
const NOT_GIVEN = /^(?:[-–—?]*|n\/?a|#n\/a|null|unknown|tbd)$/i;

const DATE_COLUMNS = ["date", "expiryDate"];
const LONGEST_QUOTE = 60;
const BETWEEN = " · ";

const quote = (cells) => {
  const text = tidyName(cells.filter(Boolean).join(BETWEEN).slice(0, 200));
  const letters = Array.from(text);
  return letters.length > LONGEST_QUOTE
    ? `${letters.slice(0, LONGEST_QUOTE).join("")}…`
    : text;
};

// The reader's advice is about typing, so only its cause is kept.
const causeOf = (problem) => problem.replace(/ ?Type the .*/, "");

const askOrder = (column, { text, readings }) => ({
  problem: `“${text}” could be ${readings.map(({ day }) => formatDay(day)).join(" or ")}, and no other date in its column shows which.`,
  question: { column, readings },
});

const withDates = ({ entries, skipped }, orders) => {
  const days = {};
  for (const column of DATE_COLUMNS) {
    const texts = entries
      .map((entry) => entry[column])
      .filter((text) => !NOT_GIVEN.test(text) && !NEVER.test(text));
    const unused = skipped.map((row) => row[column]).filter(Boolean);
    const read = readDateColumn({ texts, unused, order: orders[column] });
    if (read.doubt) return askOrder(column, read.doubt);
    days[column] = read.days;
  }

  const rows = [];
  const neverExpiring = new Set();
  const leftOut = [...skipped];
  for (const entry of entries) {
    const { name, balance } = entry;
    const [date, expiry] = DATE_COLUMNS.map(
      (column) => days[column].get(entry[column]) ?? {},
    );
    const problem = date.problem ?? expiry.problem;
    if (problem) {
      const part = date.problem ? "Its date" : "Only its expiry is left out";
      leftOut.push({ ...entry, reason: `${part}: ${causeOf(problem)}` });
    }
    if (date.problem) continue;
    if (NEVER.test(entry.expiryDate)) neverExpiring.add(name);
    rows.push({
      name,
      balance,
      ...(date.value && { date: date.value }),
      ...(expiry.value && { expiryDate: expiry.value }),
    });
  }
  return {
    rows,
    skipped: leftOut
      .sort((a, b) => a.line - b.line)
      .map(({ line, cells, reason }) => ({ line, text: quote(cells), reason })),
    neverExpiring: [...neverExpiring],
  };
};

const refuseWhole = (text) => {
  if (text.length > SHEET_BYTES)
    return `The limit is ${SHEET_BYTES / 1e6} MB for a sheet.`;
  return NOT_A_TABLE.find(([sign]) => sign.test(text))?.[1];
};

const refuseEmpty = (skipped, { headerAt }) => {
  const below = skipped.filter(({ line }) => line > headerAt);
  // A row of one cell is likely a heading, and says less about what went wrong.
  const first = below.find(({ text }) => text.includes(BETWEEN)) ?? below[0];
  return {
    problem: first
      ? `No balance could be read. Row ${formatPoints(first.line)} is “${first.text}”. ${first.reason}`
      : "There are no balances under the headings.",
  };
};

/**
 * Reads CSV or pasted cells as `{ rows, skipped, neverExpiring }`. A row has `name` and `balance`,
 * and `date` and `expiryDate` where given. One that is skipped is `{ line, text, reason }`, and
 * `neverExpiring` lists the names whose expiry says so.
 *
 * Or gives a `{ problem }`. When that is a date which could be read two ways, it has a `question`
 * of `{ column, readings }`: call again with the chosen reading's order in `orders[column]`.
 */
export const readBalanceTable = (text, orders = {}) => {
  const problem = refuseWhole(text);
  if (problem) return { problem };
  const split = splitTable(text);
  if (!split) return { problem: NO_HEADER };
  if (split.brokenAt !== undefined) {
    return {
      problem: `Row ${formatPoints(split.brokenAt + 1)} has a quotation mark that is not closed at the end of its cell. Take it out.`,
    };
  }

  const typed = split.table.flatMap((cells, at) =>
    cells.some(Boolean) ? [{ line: at + 1, cells }] : [],
  );
  const filled = split.hasMonthColumns
    ? withRowForEachBalance(typed, split.headerAt + 1)
    : typed;
  if (filled.length > MOST_ROWS) {
    return { problem: `The limit is ${formatPoints(MOST_ROWS)} rows.` };
  }
  const read = readEntries(filled, split);
  if (read.problem) return read;
  const table =
    tooMany("balanceUpdates", read.entries.length) ?? withDates(read, orders);
  return table.rows?.length === 0 ? refuseEmpty(table.skipped, split) : table;
};
