import { scaleLinear } from "d3-scale";
import { formatCompact } from "@core";

const LARGEST_TEXT_SCALE = 1.5;
// Roboto's digits are 0.56 em wide and most letters less. Its wide M counts twice.
const CHARACTER_WIDTH = 0.58;
const GAP = 9;
const LEAST_SHARE_FILLED = 0.35;

/** SVG text ignores the system's text size, so charts apply it themselves. */
export const chartType = (fontScale) => {
  const size = Math.round(12 * Math.min(fontScale, LARGEST_TEXT_SCALE));
  return {
    size,
    height: size + 4,
    // The lowest point label hangs half its height under the plot.
    underPlot: size / 2 + 3,
    widthOf: (text) =>
      Math.ceil(text.replace(/M/g, "MM").length * size * CHARACTER_WIDTH),
  };
};

export const clamp = (value, least, most) =>
  Math.max(least, Math.min(most, value));

export const overlaps = (a, b, gap = 0) =>
  a.x < b.x + b.width + gap &&
  b.x < a.x + a.width + gap &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** A box for `text`, centred on `x` as far as the bounds allow. */
export const labelBox = (text, { x, y, type, least = 0, most }) => {
  const width = type.widthOf(text);
  return {
    text,
    width,
    height: type.height,
    y,
    x: clamp(x - width / 2, least, most - width),
  };
};

/**
 * A scale that `values` fill, with round whole-point ticks. It starts at zero unless
 * that would squeeze the lines together, and then `isCut`.
 */
export const pointsAxis = (values, type) => {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  const spread = most - least;
  const isCut = spread > 0 && spread < most * LEAST_SHARE_FILLED && least > 20;
  const bottom = isCut ? least - Math.max(4, spread * 0.25) : 0;
  const scale = scaleLinear().domain([
    bottom,
    most + Math.max(2, (most - bottom) * 0.04),
  ]);
  const ticks = scale.ticks(4).filter(Number.isInteger);
  const left =
    Math.max(...ticks.map((tick) => type.widthOf(formatCompact(tick)))) + GAP;
  return { scale, ticks, left, isCut };
};

export const pointLabels = ({ scale, ticks, left }, type) =>
  ticks.map((tick) => {
    const text = formatCompact(tick);
    const width = type.widthOf(text);
    return {
      text,
      width,
      height: type.height,
      x: left - GAP - width,
      y: scale(tick) - type.height / 2,
      at: scale(tick),
    };
  });

/** The first of `choices`, each a list of `{ text, at }`, whose labels all have room. */
export const timeLabels = (choices, { y, type, width }) => {
  const boxed = choices.map((ticks) =>
    ticks.map(({ text, at }) => ({
      ...labelBox(text, { x: at, y, type, most: width }),
      at,
    })),
  );
  const hasRoom = (labels) =>
    labels.every(
      (label, at) => at === 0 || !overlaps(labels[at - 1], label, GAP),
    );
  return boxed.find(hasRoom) ?? boxed[boxed.length - 1].slice(0, 1);
};
