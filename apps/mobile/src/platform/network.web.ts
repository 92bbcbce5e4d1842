/** In Chromium, NetInfo listens to `navigator.connection` alone; these two events work in every browser. */
export function watchNetwork(onChange: () => void) {
  const watching = new AbortController();
  window.addEventListener("online", onChange, { signal: watching.signal });
  window.addEventListener("offline", onChange, { signal: watching.signal });
  return () => watching.abort();
}
