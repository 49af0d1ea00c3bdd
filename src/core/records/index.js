export { BACKUP_TOO_LARGE, readBackup, writeBackup } from "./backup";
export {
  COLLECTION_NAMES,
  COLLECTIONS,
  emptyCollections,
  USER_COLLECTIONS,
} from "./collections";
export { readDocument, writeDocument } from "./documents";
export { findById, groupByCurrency, ofCurrency } from "./lookup";
export { DOLLAR_SIGNS } from "./settingsSchema";
export { tellContents, tellTroubles } from "./storageWords";
