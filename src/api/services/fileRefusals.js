import { refusal } from "@core";

export const tooLarge = (mostBytes) =>
  refusal(`The limit is ${mostBytes / 1e6} MB for a file.`);

/** Runs a strict decoding call, and names the cause when it throws. */
export const textOrRefusal = (decode) => {
  try {
    return decode();
  } catch {
    throw refusal(
      "The file is not UTF-8 text, so its letters would come out wrong. Choose the original file, or save this one again as UTF-8.",
    );
  }
};
