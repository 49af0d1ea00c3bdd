import { useWindowDimensions } from "react-native";
import { readFontScale, WIDEST_COLUMN } from "./display";

const BASE = { width: 375, height: 812 };
const NARROWEST_PAIR = 270;

/** The column that the app fills, and sizes scaled to it from a 375 × 812 phone. */
export const useColumn = () => {
  const window = useWindowDimensions();
  const width = Math.min(window.width, WIDEST_COLUMN);
  const fontScale = readFontScale(window);
  const ratio = Math.min(width / BASE.width, window.height / BASE.height);
  return {
    width,
    height: window.height,
    fontScale,
    // Halfway to full proportion, so that small phones stay legible.
    scale: (size) => Math.round((size * (1 + ratio)) / 2),
    fitsPairs: width / fontScale >= NARROWEST_PAIR,
  };
};
