import type { Clock } from "@pushtalk/protocol";
import type { Log } from "../log";
import type { SteadyClock } from "../time/steady-clock";
import { repeat } from "../timers";
import type { LiveStore } from "./live-store";

// A node's steady clock catches up with every value that it reads from Redis. The heartbeat keeps one value fresh.
const KEY = "beat";
const HEARTBEAT_PAUSE_MS = 250;
const HEARTBEAT_LIFE_MS = 5_000;
const LISTEN_PAUSE_MS = 5;

/** Takes the steady time from the next heartbeat of a running node. Returns false if no node is running. */
export async function joinSharedTime(store: LiveStore) {
  const first = await store.read<number>(KEY);
  if (first === undefined) return false;
  for (let waitedMs = 0; waitedMs < 3 * HEARTBEAT_PAUSE_MS; waitedMs += LISTEN_PAUSE_MS) {
    await Bun.sleep(LISTEN_PAUSE_MS);
    if (((await store.read<number>(KEY)) ?? first) !== first) return true;
  }
  return false;
}

export async function startSharingTime(deps: { clock: Clock; log: Log; steady: SteadyClock; store: LiveStore }) {
  // An outage of Redis is logged once, by its connection.
  const heartbeat = () =>
    deps.store.update(KEY, HEARTBEAT_LIFE_MS, () => ({ state: deps.steady.now() })).catch(() => {});
  await heartbeat();
  repeat(deps, "share time", HEARTBEAT_PAUSE_MS, heartbeat);
}
