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
} from "@react-native-documents/picker";
import Share from "react-native-share";
import { textOrRefusal, tooLarge } from "./fileRefusals";
import { decodeUtf8 } from "./utf8";

// Android shares only from the cache folder.
const EXPORTS = `${CachesDirectoryPath}/exports`;

/** The app that takes a shared file may read it late, so it stays until the next export or an erase. */
export const discardExports = async () => {
  if (await exists(EXPORTS)) await unlink(EXPORTS);
};

/** Hands a JSON file to the user. Resolves to false when they cancel. */
export const offerFile = async (name, text) => {
  await discardExports();
  await mkdir(EXPORTS);
  const path = `${EXPORTS}/${name}`;
  await writeFile(path, text, "utf8");
  const { success } = await Share.open({
    url: `file://${path}`,
    type: "application/json",
    failOnCancel: false,
  });
  return success;
};

const pickOne = async () => {
  try {
    // No type filter: providers label JSON inconsistently, and would grey out real backups.
    const [file] = await pick();
    return file;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
};

/** Resolves to a file's text, or to null when the user cancels. Refuses one that is too large, or not UTF-8. */
export const chooseFile = async (mostBytes) => {
  const file = await pickOne();
  if (!file) return null;
  if (file.size > mostBytes) throw tooLarge(mostBytes);

  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: "import.json" }],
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
