// Keeps the app's own files, so that the preview reloads offline as an installed app would.
// The build puts ASSETS and CACHE above this line. API replies never pass through here.

self.addEventListener('install', event => {
  self.skipWaiting();
  event.waitUntil(
    caches.open(CACHE).then(cache => cache.addAll(['/', ...ASSETS])),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(dropOtherBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', event => {
  const {origin, pathname} = new URL(event.request.url);
  if (origin !== self.location.origin) return;
  const kept = () =>
    caches.match(pathname, {cacheName: CACHE, ignoreVary: true});

  if (pathname === '/') {
    // The page names the build, so the server's copy always comes first.
    event.respondWith(fetch(event.request).catch(kept));
  } else if (ASSETS.includes(pathname)) {
    event.respondWith(kept().then(reply => reply ?? fetch(event.request)));
  }
});

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter(name => name !== CACHE);
  await Promise.all(others.map(name => caches.delete(name)));
}
