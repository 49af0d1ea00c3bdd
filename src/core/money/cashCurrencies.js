import { formatFixed } from "../numbers/format";

// ISO 4217 codes by their number of decimals. A retired code stays, since stored trips may use it.
const CODES_BY_DECIMALS = {
  0: `BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`,
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB
    BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUC CUP CVE CZK DKK
    DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL
    HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD
    LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
    NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR
    SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY
    TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: `BHD IQD JOD KWD LYD OMR TND`,
};

const DECIMALS = new Map(
  Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(decimals)]),
  ),
);

const SIGNS = { EUR: "€", GBP: "£", INR: "₹", JPY: "¥", KRW: "₩" };

export const isCashCurrency = (code) => DECIMALS.has(code);

export const decimalsOf = (code) => DECIMALS.get(code);

// A price of three decimals would read as thousands under the rules for money.
const KIND_BY_DECIMALS = { 0: "wholeMoney", 3: "decimal" };

export const priceKind = (code) =>
  KIND_BY_DECIMALS[decimalsOf(code)] ?? "money";

export const formatForeign = (amount, code) => {
  // A fraction that was typed is never hidden, even in yen.
  const decimals = decimalsOf(code) || (Number.isInteger(amount) ? 0 : 2);
  return formatFixed(amount, decimals, SIGNS[code] ?? `${code}\u00a0`);
};
