// Hands a click on a notification to the app, and opens the app if it has been closed.
async function handOver({ action, notification }) {
  notification.close();
  const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const open = pages.find(({ url }) => new URL(url).pathname === "/");
  const page = open ?? (await self.clients.openWindow("/"));
  page?.postMessage({ action, target: notification.data });
  // A browser may refuse, and the app has had the click all the same.
  await open?.focus().catch(() => {});
}

self.addEventListener("notificationclick", (event) => event.waitUntil(handOver(event)));
