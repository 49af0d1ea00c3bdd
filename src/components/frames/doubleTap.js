/** A second tap this soon, within a square this wide around the first, is a slip of the finger. */
export const DOUBLE_TAP = { ms: 400, width: 56 };

/** The square to cover after a tap at this point of the window. */
export const squareAround = (x, y) => ({
  left: x - DOUBLE_TAP.width / 2,
  top: y - DOUBLE_TAP.width / 2,
  width: DOUBLE_TAP.width,
  height: DOUBLE_TAP.width,
});
