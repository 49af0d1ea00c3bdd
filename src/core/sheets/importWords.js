import { splitByClock } from "../currency/balances";
import { expiryDateOf } from "../currency/expiry";
import { findOddChanges } from "../currency/oddChanges";
import { formatDay, formatMonth } from "../dates/format";
import {
  countOf,
  formatCents,
  formatPercent,
  formatPoints,
} from "../numbers/format";
import { ofCurrency } from "../records/lookup";
import { foldName } from "./names";
import { changesAnything, planImport } from "./planImport";

const ORDER_WORDS = {
  dayFirst: "Day first",
  monthFirst: "Month first",
  yearFirst: "Year first",
};

/** The reader's question about a date, with `choices` of `{ label, orders }`. */
export const tellDateQuestion = ({ problem, question }) => ({
  title: `Which way round are the ${question.column === "date" ? "dates" : "expiry dates"}?`,
  text: problem,
  choices: question.readings.map(({ order, day }) => ({
    label: `${ORDER_WORDS[order]}: ${formatDay(day)}`,
    orders: { [question.column]: order },
  })),
});

const tellDates = (drafts) => {
  const [first, last] = [drafts[0], drafts[drafts.length - 1]];
  return drafts.length === 1
    ? `Balance on ${formatDay(last.date)}`
    : `${countOf(drafts.length, "balance")}, ${formatDay(first.date)} to ${formatDay(last.date)}`;
};

const tellExpiry = (currency) => {
  const date = expiryDateOf(currency);
  const idle = `after ${countOf(currency.inactivityMonths, "month")} without activity`;
  return {
    none: "No expiry",
    unknown: "Expiry: not sure",
    fixed: date && `Expires ${formatDay(date)}`,
    inactivity: `Expires ${date ? `${formatDay(date)}, ` : ""}${idle}`,
  }[currency.expiryType];
};

const tellEstimates = ({ programme, fields }) => {
  const source = programme
    ? `Starting estimates${programme.name === fields.name ? "" : ` for ${programme.name}`} (${formatMonth(fields.estimatesMonth)})`
    : "Not a listed programme. Starting estimates";
  const rule = fields.estimated.includes("expiryType")
    ? ", and the expiry rule"
    : "";
  return `${source}: ${fields.kind} points, ${formatCents(fields.cppCents)} each, losing ${formatPercent(fields.annualDriftPct)} a year${rule}.`;
};

const tellPart = (part, records, today) => {
  const { name, currency, fields, drafts } = part;
  const stored = ofCurrency(records.balanceUpdates, currency?.id);
  const { counted, setAside } = splitByClock([...stored, ...drafts], today);
  const ahead = setAside.filter(({ id }) => !id).length;
  const isRenamed = currency && foldName(currency.name) !== foldName(name);
  const latest = counted[counted.length - 1];
  return {
    name: currency?.name ?? name,
    balance: drafts.length
      ? formatPoints(drafts[drafts.length - 1].balance)
      : "",
    lines: [
      drafts.length && tellDates(drafts),
      fields && tellExpiry({ ...currency, ...fields }),
    ].filter(Boolean),
    notes: [
      isRenamed && `“${name}” in the sheet.`,
      !currency && tellEstimates(part),
      drafts.length &&
        latest?.id &&
        `Your balance stays ${formatPoints(latest.balance)}.`,
      ahead &&
        `${countOf(ahead, "balance is", "balances are")} dated in the future, and will not count until then.`,
    ].filter(Boolean),
  };
};

const leftOutOf = ({ name, sorted, unusedExpiry }) => [
  ...sorted
    .filter(({ reason }) => reason)
    .map(({ row: { balance, date }, reason }) => ({
      text: `${name}: ${formatPoints(balance)}${date ? ` on ${formatDay(date)}` : ""}`,
      reason,
    })),
  ...(unusedExpiry
    ? [
        {
          text: `${name}: expiry on ${formatDay(unusedExpiry.expiryDate)}`,
          reason: unusedExpiry.inBatches
            ? "Its points expire in batches, and the sheet does not say how many go then. Add the batch on the currency's page."
            : "It keeps the expiry that it has. To change that, edit the currency.",
        },
      ]
    : []),
];

/**
 * What importing a read table would do, in words, or the `{ problem }` that forbids it. `added` and
 * `matched` hold `{ name, balance, lines, notes }`, and `leftOut` holds `{ text, reason }`. There is
 * no `action` when nothing is new.
 */
export const previewImport = (records, table, today) => {
  const { parts, problem } = planImport(records, table, today);
  if (problem) return { problem };
  const changing = parts.filter(changesAnything);
  const tell = (some) => some.map((part) => tellPart(part, records, today));
  const sorted = parts.flatMap((part) => part.sorted);
  const count = sorted.filter(({ draft }) => draft).length;
  const known = sorted.filter(({ isKnown }) => isKnown).length;
  const what = count ? countOf(count, "balance") : "expiry dates";
  const added = tell(changing.filter(({ currency }) => !currency));
  const leftOut = [
    ...parts.flatMap(leftOutOf),
    ...table.skipped.map(({ line, text, reason }) => ({
      text: `Row ${formatPoints(line)}: ${text}`,
      reason,
    })),
  ];
  return {
    summary: [
      changing.length &&
        records.currencies.length &&
        "Nothing that you have is replaced.",
      known &&
        `${countOf(known, "balance is", "balances are")} already in the app.`,
      leftOut.length &&
        `${countOf(leftOut.length, "item is", "items are")} left out, as listed below.`,
      added.length &&
        "You can edit the starting estimates afterwards. Confirm each expiry rule with its programme.",
    ]
      .filter(Boolean)
      .join(" "),
    added,
    matched: tell(changing.filter(({ currency }) => currency)),
    leftOut,
    action: changing.length > 0 && `Import ${what}`,
    done: `Imported ${what}`,
  };
};

/** The currencies that have gained balances since `before` and have odd changes, as `{ id, name, detail }`. */
export const oddAfterImport = (before, after, today) =>
  after.currencies.flatMap(({ id, name }) => {
    const [had, has] = [before, after].map(({ balanceUpdates }) =>
      ofCurrency(balanceUpdates, id),
    );
    if (had.length === has.length) return [];
    const { length } = findOddChanges(splitByClock(has, today).counted);
    return length
      ? [{ id, name, detail: `${countOf(length, "change")} to explain` }]
      : [];
  });
