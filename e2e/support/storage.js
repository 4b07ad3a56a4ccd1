const readStorage = async () => {
  const settled = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const stored = { ...localStorage, ...sessionStorage };
  for (const { name } of await indexedDB.databases()) {
    const database = await settled(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(settled));
      keys.forEach((key, index) => (stored[key] = values[index]));
    }
    database.close();
  }
  return stored;
};

/** Every value that the phone keeps, by its key. */
export const storedOn = phone => phone.page.evaluate(readStorage);

/** Those of the `markers` that appear anywhere in the phone's storage. */
export const tracesOn = async (phone, markers) => {
  const everything = JSON.stringify(await storedOn(phone)).toLowerCase();
  return markers.filter(marker => everything.includes(marker.toLowerCase()));
};
