export {};

declare const self: ServiceWorkerGlobalScope;
/** Defined by the build. The index page names the hashed assets, so its hash identifies a version. */
declare const BUILD_MANIFEST: { indexIntegrity: string; assetPaths: string[] };

const CACHE_PREFIX = 'app-code/';
const CACHE_NAME = `${CACHE_PREFIX}${BUILD_MANIFEST.indexIntegrity}`;
const INDEX_PATH = '/index.html';
const SERVER_PATH = /^\/(api|dev|pages)(\/|$)/;
/** On a link that neither answers nor fails, the cached version starts after this long. */
const INDEX_TIMEOUT_MS = 1000;

/** All or nothing: after a failure the previous version stays, and the next visit tries again. */
async function installVersion(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  // During a deployment, a server may answer with the index page of another version.
  const indexRequest = new Request(INDEX_PATH, { integrity: BUILD_MANIFEST.indexIntegrity });
  await cache.addAll([indexRequest, ...BUILD_MANIFEST.assetPaths]);
  await self.skipWaiting();
}

/** Keeps the last complete version too, from which a page that is still open may load a chunk. */
async function deleteOldVersions(): Promise<void> {
  const oldNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  let hasKeptVersion = false;
  for (const cacheName of oldNames.reverse()) {
    if (!hasKeptVersion && (await caches.match(INDEX_PATH, { cacheName }))) hasKeptVersion = true;
    else await caches.delete(cacheName);
  }
}

/** Network first, so that one reload is enough to get a new version. */
async function loadIndexPage(request: Request): Promise<Response> {
  const networkResponse = fetch(request);
  const timelyResponse = await Promise.race([
    networkResponse.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, INDEX_TIMEOUT_MS)),
  ]);
  if (timelyResponse && timelyResponse.status < 500) return timelyResponse;
  return (await caches.match(INDEX_PATH, { cacheName: CACHE_NAME })) ?? networkResponse;
}

async function loadAsset(request: Request): Promise<Response> {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(installVersion()));

self.addEventListener('activate', (event) => {
  event.waitUntil(Promise.all([deleteOldVersions(), self.clients.claim()]));
});

// Nothing is cached here, so no response with patient data can ever reach the cache.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || SERVER_PATH.test(pathname)) return;
  if (request.mode === 'navigate') event.respondWith(loadIndexPage(request));
  else if (pathname.startsWith('/assets/')) event.respondWith(loadAsset(request));
});
