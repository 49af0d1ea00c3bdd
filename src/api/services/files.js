import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from "@dr.pogodin/react-native-fs";
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from "@react-native-documents/picker";
import { Platform } from "react-native";
import Share from "react-native-share";
import { refusal } from "@core";
import { textOrRefusal, tooLarge } from "./fileRefusals";
import { decodeUtf8 } from "./utf8";

// Android shares only from the cache folder.
const EXPORTS = `${CachesDirectoryPath}/exports`;

/** The app that takes a shared file may read it late, so it stays until the next export or an erase. */
export const discardExports = async () => {
  if (await exists(EXPORTS)) await unlink(EXPORTS);
};

const writeExport = async ({ name, text }) => {
  await discardExports();
  await mkdir(EXPORTS);
  const path = `${EXPORTS}/${name}`;
  await writeFile(path, text, "utf8");
  return `file://${encodeURI(path)}`;
};

const nothingIfCancelled = (error) => {
  if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
  return [];
};

/** The share sheet on iOS has "Save to Files". Android's may have no way to keep a file. */
export const hasSeparateSave = Platform.OS === "android";

/** Shares a file, which is `{ name, text, type }`. Resolves to whether it is known to have been taken. */
export const offerFile = async (file) => {
  const { success } = await Share.open({
    url: await writeExport(file),
    type: file.type,
    failOnCancel: false,
  });
  // On Android, `success` is whatever code the receiving app happens to close with.
  return Platform.OS === "ios" && success;
};

/** Writes a file where the user chooses. Resolves to false when they cancel. */
export const saveFile = async (file) => {
  const [saved] = await saveDocuments({
    sourceUris: [await writeExport(file)],
    fileName: file.name,
    mimeType: file.type,
  }).catch(nothingIfCancelled);
  // The library reports a failed write and a failed look at a good file in the same way.
  if (saved?.error)
    throw refusal(
      `It may not have been saved in full (${saved.error}). Try another folder.`,
      "unconfirmed",
    );
  return Boolean(saved);
};

/** Resolves to a file's text, or to null when the user cancels. Refuses one that is too large, or not UTF-8. */
export const chooseFile = async (mostBytes) => {
  // No type filter: providers label files inconsistently, and would grey out real backups.
  const [file] = await pick().catch(nothingIfCancelled);
  if (!file) return null;
  if (file.size > mostBytes) throw tooLarge(mostBytes);

  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: "import" }],
    destination: "cachesDirectory",
  });
  if (copy.status === "error") throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri);
  try {
    // Some providers give no size, so the copy is measured too.
    if ((await stat(path)).size > mostBytes) throw tooLarge(mostBytes);
    // The library's "ascii" gives every byte unchanged, as one character.
    const bytes = await readFile(path, "ascii");
    return textOrRefusal(() => decodeUtf8(bytes));
  } finally {
    await unlink(path);
  }
};
