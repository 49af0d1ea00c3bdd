export const WIDEST_COLUMN = 720;

// Phones apply the user's text size themselves.
export const textSize = (size) => size;

export const readFontScale = (window) => window.fontScale;

export const fontFamily = (name) => name;

// Yoga lays out only what changed.
export const longColumn = {};
export const sealed = { flex: 1 };
