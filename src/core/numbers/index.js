export {
  countOf,
  formatCents,
  formatCompact,
  formatPoints,
  formatUsd,
} from "./format";
export { flipSign, readNumber, writeNumber } from "./readNumber";
