// Each collection is stored under its own name. These are the other keys.
export const DATABASE_NAME = "travel-points-tracker";
export const REVISION_KEY = "revision";
export const RECOVERY_PREFIX = "recovery.";
export const NOTE_PREFIX = "note.";
export const SANDBOX_BILLING_KEY = "sandboxBilling";
