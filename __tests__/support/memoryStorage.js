/**
 * AsyncStorage in memory. `calls` lists each operation, and `failWhen(call)` makes one
 * reject without effect, as a rolled-back transaction does.
 */
export const memoryStorage = (initial = {}) => {
  const storage = { entries: { ...initial }, calls: [], failWhen: () => false };
  const operation =
    (kind, keysOf, run) =>
    async (...args) => {
      const call = { kind, keys: keysOf(...args), index: storage.calls.length };
      storage.calls.push(call);
      await Promise.resolve();
      if (storage.failWhen(call))
        throw new Error(
          kind === "write" ? "database or disk is full" : "disk I/O error",
        );
      return run(...args);
    };
  const read = (key) => storage.entries[key] ?? null;
  const write = (entries) => {
    if (Object.values(entries).some((value) => typeof value !== "string"))
      throw new TypeError("Only text can be stored");
    Object.assign(storage.entries, entries);
  };
  return Object.assign(storage, {
    getItem: operation("read", (key) => [key], read),
    getMany: operation(
      "read",
      (keys) => keys,
      (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
    ),
    getAllKeys: operation(
      "read",
      () => [],
      () => Object.keys(storage.entries),
    ),
    setItem: operation(
      "write",
      (key) => [key],
      (key, value) => write({ [key]: value }),
    ),
    setMany: operation("write", Object.keys, write),
  });
};
