// Reaches the IndexedDB database that AsyncStorage keeps for the app.

const transact = (page, { key, entries = {} }) =>
  page.evaluate(
    ([wanted, written]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open("travel-points-tracker", 1);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore("entries");
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(
            "entries",
            "readwrite",
          );
          const store = transaction.objectStore("entries");
          for (const [name, text] of Object.entries(written))
            store.put(text, name);
          const reading = store.get(wanted ?? "");
          transaction.oncomplete = () => {
            opening.result.close();
            resolve(reading.result);
          };
        };
      }),
    [key, entries],
  );

export const readStored = (page, key) => transact(page, { key });

/** Writes from an empty page of the same origin, before the app has started. */
export const writeStored = async (page, entries) => {
  await page.route(
    "**/blank",
    (route) =>
      route.fulfill({
        contentType: "text/html",
        body: '<link rel="icon" href="data:,">',
      }),
    { times: 1 },
  );
  await page.goto("/blank");
  await transact(page, { entries });
};
