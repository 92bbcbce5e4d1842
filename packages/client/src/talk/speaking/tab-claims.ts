import type { Cancel, SessionId } from "@pushtalk/protocol";
import type { AccountContext } from "../../context";

export type TabClaims = ReturnType<typeof createTabClaims>;

/**
 * A browser's tabs share the queue, so one tab can meet a talk that another is still speaking. The tab that works on a
 * talk holds its claim, which the browser passes on when that tab closes or reloads.
 */
export function createTabClaims({ ports }: AccountContext) {
  const held = new Set<Cancel>();

  function claim(id: SessionId, onGranted: () => void = () => {}) {
    const release = ports.audio.claimAmongTabs(`sending ${id}`, onGranted);
    held.add(release);
    return () => {
      if (held.delete(release)) release();
    };
  }

  return {
    claim,

    async withClaim(id: SessionId, work: () => Promise<unknown>) {
      let release = () => {};
      await new Promise<void>((granted) => (release = claim(id, granted)));
      await work().finally(release);
    },

    close: () => held.forEach((release) => release()),
  };
}
