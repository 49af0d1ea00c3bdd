const ROOT_SIZE = 16;

export const WIDEST_COLUMN = 480;

// In rem, so that the browser's text size acts as the phone's does.
export const textSize = (size) => `${size / ROOT_SIZE}rem`;

let fontScale;

export const readFontScale = () => {
  fontScale ??=
    parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_SIZE;
  return fontScale;
};

export const fontFamily = (name) => `${name}, sans-serif`;

// A flex column measures all of its children again whenever one changes; a block does not.
export const longColumn = { display: "block" };

// A change inside such a box does not lay out the boxes around it again.
export const sealed = {
  position: "absolute",
  inset: 0,
  contain: "size layout",
};
