export { readBackup, writeBackup } from "./backup";
export { suggestBackup, tellLastBackup } from "./backupAge";
export {
  COLLECTION_NAMES,
  COLLECTIONS,
  emptyCollections,
  USER_COLLECTIONS,
} from "./collections";
export { readDocument, writeDocument } from "./documents";
export { findById } from "./lookup";
export { DOLLAR_SIGNS } from "./settingsSchema";
export {
  tellContents,
  tellExportGaps,
  tellImport,
  tellLosses,
  tellMissing,
  tellTroubles,
  titlesOf,
} from "./storageWords";
