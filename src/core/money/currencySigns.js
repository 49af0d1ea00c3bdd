import { plainText } from "../numbers/typedText";
import { isCashCurrency } from "./cashCurrencies";

// What each sign is taken for. After a bar come currencies that also write it, but are not guessed.
const SIGNS = {
  $: `USD CAD AUD NZD SGD MXN | ARS BBD BMD BND BRL BSD BZD CLP COP CUP CVE DOP
    FJD GYD HKD JMD KYD LRD MOP NAD NIO SBD SRD TOP TTD TWD UYU WST XCD`,
  US$: "USD",
  A$: "AUD",
  AU$: "AUD",
  C$: "CAD | NIO",
  CA$: "CAD",
  CAN$: "CAD",
  HK$: "HKD",
  MX$: "MXN",
  MEX$: "MXN",
  NT$: "TWD",
  NZ$: "NZD",
  R$: "BRL",
  RD$: "DOP",
  S$: "SGD",
  SG$: "SGD",
  "£": "GBP | EGP FKP GIP LBP SHP SSP SYP",
  "E£": "EGP",
  "€": "EUR",
  "¥": "JPY CNY",
  "JP¥": "JPY",
  "CN¥": "CNY",
  円: "JPY",
  元: "CNY TWD | HKD",
  RMB: "CNY",
  "₩": "KRW | KPW",
  원: "KRW",
  "₹": "INR",
  RS: "INR PKR LKR NPR | MUR SCR",
  "₨": "INR PKR LKR NPR | MUR SCR",
  KR: "SEK NOK DKK ISK",
  FR: "CHF XPF XOF XAF | BIF CDF DJF GNF KMF RWF",
  "฿": "THB",
  "₫": "VND",
  "₱": "PHP",
  "₪": "ILS",
  "₺": "TRY",
  "₽": "RUB",
  "₴": "UAH",
  "₦": "NGN",
  "₡": "CRC",
  "₲": "PYG",
  "₵": "GHS",
  "₸": "KZT",
  "₭": "LAK",
  "₮": "MNT",
  "₼": "AZN",
  "₾": "GEL",
  ZŁ: "PLN",
  KČ: "CZK",
  FT: "HUF",
  RP: "IDR",
  RM: "MYR",
  KD: "KWD",
  R: "ZAR",
  EURO: "EUR",
  EUROS: "EUR",
  POUNDS: "GBP | EGP",
  YEN: "JPY",
  DOLLARS: "USD CAD AUD NZD SGD HKD",
};

const codesIn = (text) => text.match(/[A-Z]{3}/g);

const meaningOf = (sign) => {
  const key = sign.toUpperCase().replace(/\.$/, "");
  if (isCashCurrency(key)) return { likely: [key], possible: [key] };
  if (SIGNS[key]) {
    return {
      likely: codesIn(SIGNS[key].split("|")[0]),
      possible: codesIn(SIGNS[key]),
    };
  }
  // A code beside a sign, as in "CAD$", says which one it is.
  const code = /^[A-Z]{3}(?=[^A-Z]$)/.exec(key)?.[0];
  return code ? meaningOf(code) : null;
};

const AROUND_DIGITS =
  /^([+-]?)([^\d]*?)([+-]? ?[.,]?\d.*?)(?: ?([^\d.,]+\.?))?$/;

/**
 * Takes the currency's sign or code off a typed `amount`. `sign` is as typed, `likely` has the
 * codes that it suggests, and `possible` all that write it. With no sign, only `amount` is set.
 */
export const splitCurrency = (text) => {
  const typed = plainText(text);
  // "Rs. 500", "US $500" and the French "500 $ US" each have one sign.
  const joined = typed
    .replace(/^([a-z]{1,3})\.(?= ?\d)/i, "$1")
    .replace(/^([a-z]{2}) \$/i, "$1$$")
    .replace(/\$ ?([a-z]{2})$/i, "$1$$");
  const [, plus, before, digits, after = ""] = AROUND_DIGITS.exec(joined) ?? [];
  if (!digits) return { amount: typed };
  const signs = `${before} ${after}`.split(" ").filter(Boolean);
  const meanings = signs.map((sign) => ({ sign, ...meaningOf(sign) }));
  if (!signs.length || meanings.some(({ likely }) => !likely))
    return { amount: typed };

  // In "$650 CAD" the narrower of the two counts, as long as they agree.
  const [meaning, ...others] = meanings.sort(
    (a, b) => a.possible.length - b.possible.length,
  );
  return others.every(({ possible }) => possible.includes(meaning.likely[0]))
    ? { amount: plus + digits, ...meaning }
    : { amount: typed };
};

/** The sign on a typed price, when it is not that of the currency with this `code`. */
export const foreignSign = (text, code) => {
  const price = splitCurrency(text);
  return price.sign && !price.possible.includes(code) ? price : null;
};
