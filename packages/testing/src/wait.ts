import { setTimeout as sleep } from "node:timers/promises";

export { sleep };

/** This is long enough for a busy machine, and only a failing test waits it out. */
const TIMEOUT_MS = 20_000;

/** Polls until `check` gives something truthy, and returns that. */
export async function until<Value>(check: () => Value | Promise<Value>, timeoutMs = TIMEOUT_MS) {
  for (const deadline = performance.now() + timeoutMs; performance.now() < deadline; await sleep(5)) {
    const value = await check();
    if (value) return value;
  }
  throw new Error(`Never came true: ${check.toString()}`);
}
