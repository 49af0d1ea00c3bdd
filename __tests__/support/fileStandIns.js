/* eslint-env jest, node */
import { dirname } from "node:path/posix";
import { device, isAndroid } from "./device";

// The file system, share and the picker, with the refusals in their sources.

const withoutScheme = (path) => path.replace("file://", "");
const pathOfUri = (uri) => decodeURI(withoutScheme(uri));
const isUnder = (folder) => (path) => `${path}/`.startsWith(`${folder}/`);

const failure = (code, message) =>
  Object.assign(new Error(`${code}: ${message}`), { code });

const contentsOf = (path) => {
  if (!(path in device.files)) throw failure("ENOENT", `no such file, ${path}`);
  return device.files[path];
};

const exists = (path) => path in device.files || device.folders.has(path);

// The library drops a "file://" from a path, but does not decode it.
const onPath = (call) =>
  jest.fn(async (path, ...rest) => call(withoutScheme(path), ...rest));

export const fileSystem = {
  CachesDirectoryPath: "/cache",
  exists: onPath(exists),
  mkdir: onPath((path) => {
    device.folders.add(path);
  }),
  writeFile: onPath((path, text) => {
    if (!device.folders.has(dirname(path)))
      throw failure("ENOENT", `no such folder for ${path}`);
    if (typeof text !== "string") throw new TypeError("Contents must be text");
    device.files[path] = text;
  }),
  readFile: onPath((path, encoding) =>
    Buffer.from(contentsOf(path)).toString(
      encoding === "ascii" ? "latin1" : encoding,
    ),
  ),
  stat: onPath((path) => ({ size: Buffer.byteLength(contentsOf(path)) })),
  unlink: onPath((path) => {
    if (!exists(path)) throw failure("ENOENT", `no such file, ${path}`);
    for (const file of Object.keys(device.files).filter(isUnder(path)))
      delete device.files[file];
    device.folders.delete(path);
  }),
};

export const share = {
  open: jest.fn(async ({ url, failOnCancel = true }) => {
    if (isAndroid && !url.startsWith("file:///cache/"))
      throw new Error(`Failed to find configured root that contains ${url}`);
    const text = contentsOf(pathOfUri(url));
    if (device.cancelsExport) {
      if (failOnCancel) throw new Error("User did not share");
      return { success: false, dismissedAction: true };
    }
    device.exported.push(text);
    return { success: true, message: "" };
  }),
};

const PICKED_URI = "content://documents/7";
const cancelled = () => failure("OPERATION_CANCELED", "user canceled");

export const picker = {
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  pick: jest.fn(async () => {
    if (device.pickable === null) throw cancelled();
    const size = Buffer.byteLength(device.pickable);
    return [{ uri: PICKED_URI, name: "backup.json", size }];
  }),
  keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
    if (uri !== PICKED_URI)
      return [{ status: "error", sourceUri: uri, copyError: "Unknown URI" }];
    const path = `/cache/a copy/${fileName}`;
    device.files[path] = device.pickable;
    const localUri = `file://${encodeURI(path)}`;
    return [{ status: "success", sourceUri: uri, localUri }];
  }),
  saveDocuments: jest.fn(async ({ sourceUris: [uri], fileName, mimeType }) => {
    if (isAndroid && !mimeType)
      throw new Error("MIME type could not be determined from the URI");
    if (!uri.startsWith("file://"))
      throw failure("ENOENT", "No content provider");
    if (device.cancelsExport) throw cancelled();
    device.exported.push(contentsOf(pathOfUri(uri)));
    return [{ uri: "content://documents/8", name: fileName, error: null }];
  }),
};
