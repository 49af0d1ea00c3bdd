import { textOrRefusal, tooLarge } from "./fileRefusals";

const DOWNLOAD_GRACE_MS = 60000;

// A download leaves no copy with the app.
export const discardExports = async () => {};

export const hasSeparateSave = false;

export const offerFile = async ({ name, text, type }) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  return true;
};

export const chooseFile = async (mostBytes) => {
  const file = await new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
    });
    input.addEventListener("change", () => resolve(input.files[0]));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
  if (!file) return null;
  if (file.size > mostBytes) throw tooLarge(mostBytes);
  const bytes = await file.arrayBuffer();
  return textOrRefusal(() =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes),
  );
};
