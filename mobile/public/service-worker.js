/* global self, caches */
// Keeps the app's own files, so that it starts with no connection. It never sees or stores an answer of the API.
// The web build fills in BUILD.
const BUILD = { version: '', files: [] };

const CACHE_PREFIX = 'app-';
const cacheName = CACHE_PREFIX + BUILD.version;
const { scope } = self.registration;

self.addEventListener('install', (event) => {
  event.waitUntil(storeFiles());
});

// A new version takes over only when the old one's tabs have closed, since they still need its files.
self.addEventListener('activate', (event) => {
  event.waitUntil(dropOtherVersions().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(scope)) return;
  event.respondWith(request.mode === 'navigate' ? newestPage(request) : storedFile(request));
});

async function storeFiles() {
  const cache = await caches.open(cacheName);
  await cache.addAll([scope, ...BUILD.files]);
}

async function dropOtherVersions() {
  const names = await caches.keys();
  const stale = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== cacheName);
  await Promise.all(stale.map((name) => caches.delete(name)));
}

async function newestPage(request) {
  const response = await fetch(request).catch(() => Response.error());
  if (response.type !== 'error' && response.status < 500) return response;
  return (await caches.match(scope, { cacheName, ignoreVary: true })) ?? response;
}

// File names carry a hash of their content, so a stored one is never out of date.
async function storedFile(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}
