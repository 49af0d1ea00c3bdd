const group = (digits) => {
  let grouped = "";
  let end = digits.length;
  for (; end > 3; end -= 3)
    grouped = `,${digits.slice(end - 3, end)}${grouped}`;
  return digits.slice(0, end) + grouped;
};

/** `digits` is the unsigned number. What prints as zero never gets a minus. */
const withSignAndGroups = (value, digits, prefix = "") => {
  const point = digits.indexOf(".");
  const grouped =
    point < 0
      ? group(digits)
      : group(digits.slice(0, point)) + digits.slice(point);
  return `${value < 0 && Number(digits) > 0 ? "−" : ""}${prefix}${grouped}`;
};

const trimZeros = (digits) =>
  digits.includes(".") ? digits.replace(/\.?0+$/, "") : digits;

const allDigits = (size) => {
  const [mantissa, exponent] = String(size).split("e-");
  return exponent
    ? `0.${"0".repeat(exponent - 1)}${mantissa.replace(".", "")}`
    : mantissa;
};

export const formatFixed = (value, decimals, prefix) =>
  withSignAndGroups(value, Math.abs(value).toFixed(decimals), prefix);

/** Up to `decimals` places, or every digit when none is given. */
export const formatDecimal = (value, decimals) =>
  withSignAndGroups(
    value,
    decimals === undefined
      ? allDigits(Math.abs(value))
      : trimZeros(Math.abs(value).toFixed(decimals)),
  );

export const formatPoints = (points) =>
  withSignAndGroups(points, String(Math.abs(points)));

export const formatUsd = (dollars, sign = "$") =>
  formatFixed(dollars, 2, sign === "USD" ? "USD\u00a0" : sign);

export const formatCents = (cents, decimals) =>
  `${formatDecimal(cents, decimals)}¢`;

export const formatPercent = (percent) => `${formatDecimal(percent)}%`;

/** Three places, or as many as it takes not to look level with `rival` or on its wrong side. */
export const formatCentsBeside = (cents, rival) => {
  const side = Math.sign(cents - rival);
  let decimals = 3;
  while (
    decimals < 14 &&
    Math.sign(Number(cents.toFixed(decimals)) - rival) !== side
  ) {
    decimals += 1;
  }
  return formatCents(cents, decimals);
};

/** Axis labels: 500, 40k, 62.5k, 1.25M. Nothing is rounded away. */
export const formatCompact = (points) => {
  if (points >= 1e9) return `${formatDecimal(points / 1e9, 9)}B`;
  if (points >= 1e6) return `${formatDecimal(points / 1e6, 6)}M`;
  if (points >= 1e4) return `${formatDecimal(points / 1e3, 3)}k`;
  return formatPoints(points);
};

export const countOf = (count, one, many = `${one}s`) =>
  `${formatPoints(count)} ${count === 1 ? one : many}`;

/** " + 5%" or " − 5%", so that a printed sum never reads "+ −5%". */
export const signedTerm = (value, format) =>
  ` ${value < 0 ? "−" : "+"} ${format(Math.abs(value))}`;
