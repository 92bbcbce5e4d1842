/** Has the service worker keep the app's files. It also shows notifications. */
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
