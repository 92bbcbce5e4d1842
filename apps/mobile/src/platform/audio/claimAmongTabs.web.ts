import type { AudioPorts } from "@pushtalk/client";

/** The browser passes a lock to the next tab when its holder closes or crashes. */
export const claimAmongTabs: AudioPorts["claimAmongTabs"] = (name, onGranted) => {
  const claim = new AbortController();
  const released = new Promise((resolve) => claim.signal.addEventListener("abort", resolve));
  // A page on plain HTTP has no locks, and must still play.
  if (!window.isSecureContext) onGranted();
  else
    navigator.locks
      .request(name, { signal: claim.signal }, () => {
        onGranted();
        return released;
      })
      // It rejects when the claim is given up before its turn.
      .catch(() => {});
  return () => claim.abort();
};
