const POWERS_OF_TEN = Array.from({ length: 23 }, (_, n) => Number(`1e${n}`));

/**
 * Cuts binary noise, so that 50,000 × 1.1 is 55,000 and not a hair above it.
 * Keeps 12 significant digits, or 15 where 12 would cost cents or whole points.
 */
export const cutNoise = (value) => {
  if (Number.isInteger(value)) return value;
  const magnitude = Math.floor(Math.log10(Math.abs(value)));
  const scale = POWERS_OF_TEN[(magnitude < 10 ? 11 : 14) - magnitude];
  return scale ? Math.round(value * scale) / scale : value;
};

// Adding zero turns −0 into 0.
export const roundNearest = (value) =>
  Math.sign(value) * Math.round(cutNoise(Math.abs(value))) + 0;

export const roundUp = (value) => Math.ceil(cutNoise(value)) + 0;

export const roundDown = (value) => Math.floor(cutNoise(value));

export const roundToCents = (dollars) => roundNearest(dollars * 100) / 100;

/** Adds or subtracts amounts that are already in cents, without picking up noise. */
export const addDollars = (a, b) =>
  (Math.round(a * 100) + Math.round(b * 100)) / 100 + 0;

export const worthInDollars = (points, centsPerPoint) =>
  roundToCents((points * centsPerPoint) / 100);
