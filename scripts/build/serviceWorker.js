/* global BUILD */
// Keeps the app and its base chart usable when the launcher is not running. The web build puts
// BUILD in front of this: its id, and its files, of which `hashed` never change under one name.

const PREFIX = "fairlead-app-";
const CACHE = PREFIX + BUILD.id;
const SHELL = "/index.html";
const PATIENCE_MS = 3000;

self.addEventListener("install", (event) => {
  const stored = caches
    .open(CACHE)
    .then((cache) => cache.addAll([...BUILD.hashed, ...BUILD.named]));
  event.waitUntil(stored.then(() => self.skipWaiting()));
});

self.addEventListener("activate", (event) => event.waitUntil(takeOver()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (/^\/api(\/|$)/.test(pathname)) return;
  if (BUILD.hashed.includes(pathname)) event.respondWith(storedFirst(request, pathname));
  else if (BUILD.named.includes(pathname)) event.respondWith(freshFirst(request, pathname));
  else if (request.mode === "navigate") event.respondWith(freshFirst(request, SHELL));
});

async function takeOver() {
  const old = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function stored(name) {
  return caches.match(name, { cacheName: CACHE, ignoreVary: true });
}

async function storedFirst(request, name) {
  return (await stored(name)) ?? fetch(request);
}

/** Asks the server first, so that a new build shows on the very next load. */
async function freshFirst(request, name) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  return response && response.status < 500 ? response : ((await stored(name)) ?? fresh);
}
