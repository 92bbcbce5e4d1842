// Hands a click on a notification to the app, and opens the app if it has been closed.
async function handOver({ action, notification }) {
  notification.close();
  const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const open = pages.find(({ url }) => new URL(url).pathname === "/");
  const page = open ?? (await self.clients.openWindow("/"));
  page?.postMessage({ action, target: notification.data });
  // A browser may refuse this. That is harmless, because the app has already been told of the click.
  await open?.focus().catch(() => {});
}

self.addEventListener("notificationclick", (event) => event.waitUntil(handOver(event)));

// The app's own files are kept, so that it opens without a network. Nothing of the API passes through here.
const CACHE = "app";
const SLOW_NETWORK_MS = 1_500;

const isOwn = (url) => url.origin === self.location.origin;
/** These files have a hash of their content in their name, so a cached copy is never out of date. */
const neverChanges = (url) => isOwn(url) && /^\/(_expo\/static|assets)\//.test(url.pathname);
const mayChange = (url) =>
  isOwn(url) && ["/", "/page.css", "/capture-worklet.js", "/favicon.ico"].includes(url.pathname);

async function download(path) {
  const response = await fetch(path);
  if (!response.ok) throw new Error(`${path}: ${response.status}`);
  const cache = await caches.open(CACHE);
  const kept = path === "/" && (await cache.match(path));
  // A new page means a new release, and the old one's files can go.
  if (kept && (await kept.text()) !== (await response.clone().text())) {
    for (const old of await cache.keys()) if (neverChanges(new URL(old.url))) await cache.delete(old);
  }
  // A full disk must not keep the app from loading.
  await cache.put(path, response.clone()).catch(() => {});
  return response;
}

async function answer(url) {
  const kept = await caches.match(url.pathname);
  if (kept && neverChanges(url)) return kept;
  const fresh = download(url.pathname);
  if (!kept) return fresh;
  return Promise.race([fresh.catch(() => kept), new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS, kept))]);
}

self.addEventListener("fetch", (event) => {
  const url = new URL(event.request.url);
  if (event.request.method === "GET" && (neverChanges(url) || mayChange(url))) event.respondWith(answer(url));
});

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

// The page lists the files that it loaded before this worker took control, so that they are cached too.
self.addEventListener("message", (event) => {
  const urls = event.data.map((address) => new URL(address)).filter((url) => neverChanges(url) || mayChange(url));
  event.waitUntil(Promise.allSettled(urls.map(answer)));
});
