import { DOUBLE_TAP, squareAround } from "./doubleTap";

/** Shields the point of a press, above every dialog. A key's or a screen reader's press has no point. */
export const admitPress = ({ detail, clientX, clientY }) => {
  if (!detail) return true;
  const shield = document.createElement("div");
  shield.style.cssText = "position: fixed; z-index: 2147483647";
  for (const [side, size] of Object.entries(squareAround(clientX, clientY)))
    shield.style[side] = `${size}px`;
  // Or the second tap would move the focus and select text.
  shield.onmousedown = (event) => event.preventDefault();
  document.body.append(shield);
  // Timed from the next frame, so that drawing a slow screen does not use the time up.
  requestAnimationFrame(() => setTimeout(() => shield.remove(), DOUBLE_TAP.ms));
  return true;
};

// The browser's shield stands outside React, where dialogs cannot cover it.
const TapShield = () => null;

export default TapShield;
