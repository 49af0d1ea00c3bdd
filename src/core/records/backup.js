import * as v from "valibot";
import { FORMAT_VERSION, USER_COLLECTIONS } from "./collections";
import { parseJson, writeDocument } from "./documents";
import { moment } from "./fields";
import { isKnownFormat, migrate } from "./migrate";

const APP_NAME = "travel-points-tracker";

const NOT_A_BACKUP = "This is not a Travel Points Tracker backup.";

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
  if (backup?.app !== APP_NAME) return NOT_A_BACKUP;
  if (isKnownFormat(backup.version)) return null;
  return Number.isInteger(backup.version) && backup.version > FORMAT_VERSION
    ? `version: A newer version of the app made this backup (format ${backup.version}). Update the app to import it.`
    : `version: Must be a number from 1 to ${FORMAT_VERSION}.`;
};

const whyNotJson = (text) => {
  // UTF-16 without a byte-order mark passes as UTF-8, with a zero beside each letter.
  if (text.slice(0, 2).includes("\0"))
    return "The file is not UTF-8 text. Choose the original file, or save this one again as UTF-8.";
  return text.includes(APP_NAME)
    ? "The backup has been cut short or changed, and cannot be read. Choose the original file, or export it again."
    : NOT_A_BACKUP;
};

/** A backup file's text as `{ data, exportedAt? }`, where `data` is the collections by name, or its first `{ problem }`. */
export const readBackup = (text) => {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (json === "") return { problem: "The file is empty." };
  const backup = parseJson(json);
  if (backup === undefined) return { problem: whyNotJson(json) };
  const problem = headerProblem(backup);
  if (problem) return { problem };

  const data = {};
  for (const name of USER_COLLECTIONS) {
    const document = writeDocument(
      name,
      migrate(name, backup[name], backup.version),
    );
    if (document.problem) return { problem: document.problem };
    data[name] = document.value;
  }
  const { exportedAt } = backup;
  return v.is(moment, exportedAt) ? { data, exportedAt } : { data };
};
