import { readDay } from "../dates/readDate";
import { readHeader } from "./headings";

const isDate = (cell) => readDay(cell).value !== undefined;

const longHeader = (cells) => [
  ...cells.filter((cell) => !isDate(cell)),
  "Balance",
  "Date",
];

/** Whether a row heads a sheet that has a row for each programme and a column for each month. */
export const headsMonthColumns = (cells) =>
  cells.filter(isDate).length > 1 && Boolean(readHeader(longHeader(cells)));

/** Such a sheet's `{ line, cells }` rows, with a row for each balance. `headerLine` is the line of its headings. */
export const withRowForEachBalance = (rows, headerLine) => {
  const headings = rows.find(({ line }) => line === headerLine).cells;
  const areDates = headings.map(isDate);
  return rows.flatMap(({ line, cells }) => {
    if (line <= headerLine)
      return { line, cells: line < headerLine ? cells : longHeader(cells) };
    const others = headings.flatMap((_, at) =>
      areDates[at] ? [] : (cells[at] ?? ""),
    );
    return headings.flatMap((date, at) =>
      areDates[at] && cells[at]
        ? { line, cells: [...others, cells[at], date] }
        : [],
    );
  });
};
