export {
  countOf,
  formatCents,
  formatCompact,
  formatPoints,
  formatUsd,
} from "./format";
export { pressKey } from "./readChange";
export { readNumber, writeNumber } from "./readNumber";
