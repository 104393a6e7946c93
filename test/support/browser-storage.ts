import type { Page } from '@playwright/test';

/** Every text and binary value that the page's origin has stored, by any storage API. */
export async function dumpBrowserStorage(page: Page) {
  const values = await page.evaluate(async () => {
    const blobs: Blob[] = [];
    function collect(value: unknown) {
      const isBinary =
        value instanceof Blob || value instanceof ArrayBuffer || ArrayBuffer.isView(value);
      if (isBinary || typeof value === 'string') blobs.push(new Blob([value as BlobPart]));
      else if (value && typeof value === 'object') Object.entries(value).flat().forEach(collect);
    }
    function awaitRequest<Result>(request: IDBRequest<Result>) {
      return new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    }

    collect([{ ...localStorage }, { ...sessionStorage }, document.cookie, history.state]);
    for (const { name = '' } of await indexedDB.databases()) {
      const db = await awaitRequest(indexedDB.open(name));
      for (const storeName of db.objectStoreNames) {
        const store = db.transaction(storeName).objectStore(storeName);
        collect(await Promise.all([store.getAll(), store.getAllKeys()].map(awaitRequest)));
      }
      db.close();
    }
    const fileNames = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
    const cachedUrls: string[] = [];
    for (const cacheName of await caches.keys()) {
      const requests = await (await caches.open(cacheName)).keys();
      cachedUrls.push(...requests.map(({ url }) => url));
    }
    const buffers = await Promise.all(blobs.map((blob) => blob.arrayBuffer()));
    return { arrays: buffers.map((buffer) => new Uint8Array(buffer)), fileNames, cachedUrls };
  });
  return {
    values: values.arrays.map((array) => Buffer.from(array)),
    fileNames: values.fileNames,
    cachedApiUrls: values.cachedUrls.filter((url) => url.includes('/api/')),
  };
}

/** Writes to IndexedDB until the origin's quota refuses. */
export function fillBrowserStorage(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const opening = indexedDB.open('filler');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('blocks', { autoIncrement: true });
        opening.onsuccess = function addBlock() {
          const transaction = opening.result.transaction('blocks', 'readwrite');
          transaction.objectStore('blocks').add(crypto.getRandomValues(new Uint8Array(10_000)));
          transaction.oncomplete = addBlock;
          transaction.onabort = () => resolve();
        };
      }),
  );
}
