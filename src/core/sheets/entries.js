import * as v from "valibot";
import { readNumber } from "../numbers/readNumber";
import * as field from "../records/fields";
import { groupBy } from "../records/lookup";
import { readHeader } from "./headings";
import { foldName, isTotal, LONGEST_NAME, withLabel } from "./names";

const NAME = field.nameUpTo(LONGEST_NAME);

const CLASH_NOUNS = {
  name: "programme",
  balance: "balance",
  date: "date",
  expiryDate: "expiry date",
};

const clashIn = (cells, columns) => {
  const column = Object.keys(CLASH_NOUNS).find(
    (each) => columns[each].length > 1,
  );
  if (!column) return undefined;
  const [one, other] = columns[column].map((at) => cells[at]);
  return `Two columns could be the ${CLASH_NOUNS[column]}: “${one}” and “${other}”. Rename or remove one of them.`;
};

const issueWith = (schema, value) =>
  v.safeParse(schema, value).issues?.[0].message;

const cellOf = (cells, { columns }, column) => cells[columns[column][0]] ?? "";

/** An unquoted 31,000 falls into two cells, and would be read as 31. */
const isSplitNumber = (cells, { headings, columns }) => {
  const [at] = columns.balance;
  const rest = cells[at + 1];
  if (!/^"?\d{1,3}$/.test(cells[at]) || !/^\d{3}"?$/.test(rest)) return false;
  const holdsNoNumbers = /^$|date|expir|note|comment/i.test(headings[at + 1]);
  return (
    cells.length !== headings.length || rest.startsWith("0") || holdsNoNumbers
  );
};

const readEntry = (cells, header, separator) => {
  const cell = (column) => cellOf(cells, header, column);
  const name = field.tidyName(cell("name"));
  if (isTotal(name)) return { reason: "A total." };
  if (cell("account").startsWith("/"))
    return { reason: "A sub-account, such as a free night." };
  if (!cell("balance")) return { reason: "No balance." };
  if (!name) return { reason: "No programme." };
  if (separator === "," && isSplitNumber(cells, header))
    return { reason: "A comma splits its balance in two. Take the comma out." };
  if (cells.slice(header.headings.length).some(Boolean))
    return { reason: "It has more cells than there are headings." };
  if (/\de[+-]?\d+$/i.test(cell("balance")))
    return {
      reason: "Its balance is in scientific notation. Write it in full.",
    };

  if (/^[a-z/?#. -]+$/i.test(cell("balance")))
    return { reason: "Its balance is not a number." };

  // Typed, "900.00" may lack a digit. In a sheet it is the column's format.
  const whole = cell("balance").replace(/^(\d{1,3})[.,]00?$/, "$1");
  const { value, problem } = readNumber(whole, "points");
  const balanceIssue = problem ?? issueWith(field.points, value);
  if (balanceIssue) return { reason: `Its balance: ${balanceIssue}` };
  const nameIssue = issueWith(NAME, name);
  if (nameIssue) return { reason: `Its name: ${nameIssue}` };
  return {
    name,
    balance: value,
    owner: field.tidyName(cell("owner")),
    account: cell("account"),
  };
};

/** Two people's accounts in one programme are two currencies, not one history. */
const nameAccountsApart = (entries) => {
  const labelBy = (column, keyOf, labelOf) => {
    for (const group of groupBy(entries, ({ name }) => name).values()) {
      const filled = group.filter((entry) => entry[column]);
      const accounts = [...groupBy(filled, keyOf).values()];
      if (accounts.length < 2) continue;
      accounts.forEach((own, at) => {
        const name = withLabel(own[0].name, labelOf(own[0], at));
        for (const entry of own) entry.name = name;
      });
    }
  };
  labelBy(
    "owner",
    ({ owner }) => foldName(owner),
    ({ owner }) => owner,
  );
  labelBy(
    "account",
    ({ account }) => account,
    ({ account }) => `…${account.slice(-4)}`,
  );
};

/**
 * Sorts a split table's filled `rows` into `entries` and those `skipped`. Both keep their `line`
 * and `cells`, and their dates are still text. Or gives the `problem` with a header.
 */
export const readEntries = (rows, { headerAt, separator }) => {
  const entries = [];
  const skipped = [];
  let header;
  for (const row of rows) {
    const { line, cells } = row;
    if (line <= headerAt) {
      skipped.push({ ...row, reason: "Above the headings." });
      continue;
    }
    const entry = header && {
      date: cellOf(cells, header, "date"),
      expiryDate: cellOf(cells, header, "expiryDate"),
      ...readEntry(cells, header, separator),
    };
    if (entry?.name) {
      entries.push({ ...row, ...entry });
      continue;
    }
    // A second table, lower down, may have its columns in another order.
    const columns = readHeader(cells);
    if (columns) {
      const problem = clashIn(cells, columns);
      if (problem) return { problem };
      header = { headings: cells, columns };
    } else skipped.push({ ...row, ...entry });
  }
  nameAccountsApart(entries);
  return { entries, skipped };
};
