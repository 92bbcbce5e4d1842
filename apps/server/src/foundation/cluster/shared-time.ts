import type { Clock } from "@pushtalk/protocol";
import type { Log } from "../log";
import type { SteadyClock } from "../time/steady-clock";
import { repeat } from "../timers";
import type { LiveStore } from "./live-store";

// A node's steady clock catches up with every value that it reads from Redis. The beat keeps one value always fresh.
const KEY = "beat";
const BEAT_PAUSE_MS = 250;
const BEAT_LIFE_MS = 5_000;
const LISTEN_PAUSE_MS = 5;

/** Takes the steady time from the next beat of a running node. Gives false if there is none. */
export async function joinSharedTime(store: LiveStore) {
  const first = await store.read<number>(KEY);
  if (first === undefined) return false;
  for (let waitedMs = 0; waitedMs < 3 * BEAT_PAUSE_MS; waitedMs += LISTEN_PAUSE_MS) {
    await Bun.sleep(LISTEN_PAUSE_MS);
    if (((await store.read<number>(KEY)) ?? first) !== first) return true;
  }
  return false;
}

export async function keepSharingTime(needs: { clock: Clock; log: Log; steady: SteadyClock; store: LiveStore }) {
  // An outage of Redis is logged once, by its connection.
  const beat = () => needs.store.update(KEY, BEAT_LIFE_MS, () => ({ state: needs.steady.now() })).catch(() => {});
  await beat();
  repeat(needs, "share time", BEAT_PAUSE_MS, beat);
}
