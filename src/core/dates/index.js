export { dayOf, localTimeOn, shiftMonths } from "./calendar";
export { formatDay, formatMonth } from "./format";
export { readDay, readMonth, tidyDay, tidyMonth } from "./readDate";
