import { LIMITS } from "../limits";
import { FORMAT_VERSION, USER_COLLECTIONS } from "./collections";
import { isOverBytes, parseJson, writeDocument } from "./documents";
import { isKnownFormat, migrate } from "./migrate";

const APP_NAME = "travel-points-tracker";

export const BACKUP_TOO_LARGE = `The limit is ${LIMITS.backupBytes / 1e6} MB for a backup file.`;

// A record a line: easy to read, and small enough that a full app still fits the import limit.
const lineByLine = (value) =>
  Array.isArray(value) && value.length
    ? `[\n${value.map((record) => `    ${JSON.stringify(record)}`).join(",\n")}\n  ]`
    : JSON.stringify(value);

export const writeBackup = (data, exportedAt) => {
  const entries = [
    ["app", APP_NAME],
    ["version", FORMAT_VERSION],
    ["exportedAt", exportedAt],
    ...USER_COLLECTIONS.map((name) => [name, data[name]]),
  ];
  const lines = entries.map(
    ([key, value]) => `  "${key}": ${lineByLine(value)}`,
  );
  return `{\n${lines.join(",\n")}\n}\n`;
};

const headerProblem = (backup) => {
  if (backup?.app !== APP_NAME)
    return "app: This is not a Travel Points Tracker backup.";
  if (isKnownFormat(backup.version)) return null;
  return Number.isInteger(backup.version) && backup.version > FORMAT_VERSION
    ? `version: A newer version of the app made this backup (format ${backup.version}). Update the app to import it.`
    : `version: Must be a number from 1 to ${FORMAT_VERSION}.`;
};

/** A backup file's text as `{ data }`, the collections by name, or its first `{ problem }`. */
export const readBackup = (text) => {
  if (isOverBytes(text, LIMITS.backupBytes))
    return { problem: BACKUP_TOO_LARGE };
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === "") return { problem: "The file is empty." };
  const parsed = parseJson(json);
  if (parsed.problem) {
    return {
      problem: `The file is not complete JSON in UTF-8. It may be cut short, or another kind of file. (${parsed.problem})`,
    };
  }
  const problem = headerProblem(parsed.value);
  if (problem) return { problem };

  const data = {};
  for (const name of USER_COLLECTIONS) {
    const document = writeDocument(
      name,
      migrate(name, parsed.value[name], parsed.value.version),
    );
    if (document.problem) return { problem: document.problem };
    data[name] = document.value;
  }
  return { data };
};
