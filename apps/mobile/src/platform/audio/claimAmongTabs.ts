import type { AudioPorts } from "@pushtalk/client";

/** A phone runs one copy of the app, so the claim is always granted. */
export const claimAmongTabs: AudioPorts["claimAmongTabs"] = (_name, onGranted) => {
  onGranted();
  return () => {};
};
