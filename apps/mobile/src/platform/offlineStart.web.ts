/** Registers the service worker, which caches the app's files and also shows notifications. */
export function prepareOfflineStart() {
  if (!("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  serviceWorker.addEventListener("controllerchange", () => {
    const loaded = new PerformanceObserver((list) =>
      serviceWorker.controller?.postMessage(list.getEntries().map(({ name }) => name)),
    );
    loaded.observe({ type: "resource", buffered: true });
    serviceWorker.controller?.postMessage([`${location.origin}/`]);
  });
  serviceWorker.register("/service-worker.js").catch((error: unknown) => console.warn("No offline start", error));
}
