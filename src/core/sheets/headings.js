import { foldName } from "./names";

const POINTS = "(?:points?|pts|miles?|avios|punkte|meilen|puntos|millas)";
const UNITS = `${POINTS}(?: (?:or |and )?${POINTS})?`;
const PROGRAMME = "(?:program(?:me|m|a|ma)?|scheme)s?";
const BRAND = "(?:airline|hotel|bank|card|credit card)s?";
const UPDATED = "(?:update|updated|checked|change|changed|modified)";
const EXPIRY = "(?:expiry|expirations?|expires?|expiring|exp)";

const anyOf = (...ranks) => ranks.map((rank) => new RegExp(`^(?:${rank})$`));

// The usual headings of each column, surest first: beside "Programme", "Name" is the person.
const HEADINGS = {
  name: anyOf(
    `(?:(?:awards?|loyalty|rewards?|frequent flyer|${UNITS}|${BRAND}) )*${PROGRAMME}(?: name)?`,
    `(?:${POINTS} )?currency(?: name)?`,
    `${BRAND}(?: (?:or )?${BRAND})*(?: name)?|provider|company|brand|issuer`,
    "account(?: name)?",
    "name",
  ),
  balance: anyOf(
    `(?:(?:current|account|total|new|latest|rewards?|${UNITS}) )*(?:balances?|bal)(?: (?:in )?${UNITS})?|saldo|solde|kontostand|punktestand`,
    `(?:(?:current|total|available|rewards?|(?:number |no )?of) )?${UNITS}(?: (?:total|held|available))?`,
    "amount|total|quantity|qty",
  ),
  date: anyOf(
    `(?:updated|(?:date last|date|last) ${UPDATED})(?: (?:on|at|date))?|update date|(?:balance )?as (?:of|at)(?: date)?|(?:balance|statement) date`,
    "date|day|datum|fecha|timestamp",
    "month",
  ),
  expiryDate: anyOf(
    `(?:next )?${EXPIRY} (?:date|on)`,
    `(?:(?:next|date of|${UNITS}) )?${EXPIRY}(?: (?:date|on|at))?|(?:valid|good) (?:until|till|through|thru|to)|use by|ablauf(?:datum)?|verfall(?:sdatum)?|gultig bis|caducidad`,
  ),
  owner: anyOf(
    "owner|(?:account |card ?)?holder|member(?: name)?|person|player|travell?er|who|whose",
    "name",
  ),
  account: anyOf(
    "account id sub id|(?:account|member|membership) (?:id|number|no)",
  ),
};

const REQUIRED = ["name", "balance"];
const LONGEST_HEADING = 60;
const MOST_COLUMNS = 500;

// Such a column holds money or thousands, and must not be read as points.
const OTHER_UNIT = /[$€£¥]|\b(?:usd|eur|gbp|k|000s?|thousands?|millions?)\b/i;

const plainHeading = (cell) =>
  cell.length > LONGEST_HEADING || OTHER_UNIT.test(cell)
    ? ""
    : foldName(cell.replace(/([a-z])([A-Z])/g, "$1 $2"))
        .replace(/\([^)]*\)|\[[^\]]*\]|[^a-z\d]/g, " ")
        .replace(/ +/g, " ")
        .trim();

/**
 * Reads a row as headings: for each of `name`, `balance`, `date`, `expiryDate`, `owner` and
 * `account`, the places of the cells that name it best. More than one is a tie. Undefined
 * unless there is a name and a balance.
 */
export const readHeader = (cells) => {
  const headings = cells.slice(0, MOST_COLUMNS).map(plainHeading);
  const columns = {};
  for (const [column, ranks] of Object.entries(HEADINGS)) {
    const rank = ranks.find((each) => headings.some((text) => each.test(text)));
    columns[column] = headings.flatMap((text, at) =>
      rank?.test(text) ? [at] : [],
    );
    if (!rank && REQUIRED.includes(column)) return undefined;
    for (const at of columns[column]) headings[at] = "";
  }
  return columns;
};
