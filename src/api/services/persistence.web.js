// Otherwise a browser that is short of space may clear the only copy.
export const askToKeepStorage = async () => navigator.storage.persist();
