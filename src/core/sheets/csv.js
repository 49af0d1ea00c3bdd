import Papa from "papaparse";
import { readHeader } from "./headings";
import { headsMonthColumns } from "./monthColumns";

const SEPARATORS = [",", "\t", ";", "|"];
const ROWS_TO_SEARCH = 100;

// A spreadsheet would run such a cell. One that already has apostrophes gets another, so that it reads back.
const LIKE_FORMULA = /^'*[=+\-@]/;

const unescapeCell = (cell) => {
  const text = cell.trim();
  return text.startsWith("'") && LIKE_FORMULA.test(text) ? text.slice(1) : text;
};

const parse = (text, delimiter, preview) =>
  Papa.parse(text, { delimiter, preview, newline: "\n" });

/**
 * The `table` of cells, its `separator`, and the place of its header as `headerAt`, or the place
 * of a row with a quotation mark left open as `brokenAt`. Undefined when there is no header.
 */
export const splitTable = (text) => {
  const lines = text.replace(/\r+\n?/g, (ends) =>
    ends.endsWith("\n") ? "\n" : "\n".repeat(ends.length),
  );
  // The header tells the separator. Counting cells is misled by title rows and by "31,000".
  for (const isHeader of [readHeader, headsMonthColumns]) {
    for (const separator of SEPARATORS) {
      const start = parse(lines, separator, ROWS_TO_SEARCH);
      const headerAt = start.data.findIndex(isHeader);
      if (headerAt < 0) continue;
      const { data, errors } = parse(lines, separator);
      return {
        table: data.map((cells) => cells.map(unescapeCell)),
        separator,
        headerAt,
        hasMonthColumns: isHeader === headsMonthColumns,
        brokenAt: errors[0]?.row,
      };
    }
  }
  return undefined;
};

/** With a byte-order mark, without which Excel garbles accents. */
export const joinTable = (table) =>
  `\ufeff${Papa.unparse(table, { escapeFormulae: LIKE_FORMULA })}\r\n`;
