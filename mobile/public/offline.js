// Keeps the app's own files, so that it opens without a connection. It never sees API data.
// The build puts `self.appFiles` above; their names hold hashes, so a new build is a new worker.
const CACHE = 'app-files';
const urls = self.appFiles.map((path) => new URL(path, self.registration.scope).href);
const page = new URL('index.html', self.registration.scope).href;

async function keepFiles() {
  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map((request) => request.url);
  await cache.addAll(urls.filter((url) => url === page || !kept.includes(url)));
}

async function dropOldFiles() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) {
    if (!urls.includes(request.url)) await cache.delete(request);
  }
  await self.clients.claim();
}

/** A proxy answers 502 while the server behind it restarts. */
async function openPage(request) {
  const answer = await fetch(request).catch(() => Response.error());
  const isUp = answer.type !== 'error' && answer.status < 500;
  return isUp ? answer : ((await caches.match(page)) ?? answer);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldFiles()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') {
    event.respondWith(openPage(request));
  } else if (request.url.startsWith(self.registration.scope)) {
    // Not only this build's files: a worker that waits its turn has stored its page and its files.
    event.respondWith(caches.match(request.url).then((kept) => kept ?? fetch(request)));
  }
});
