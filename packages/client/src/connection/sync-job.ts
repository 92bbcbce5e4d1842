import { createAlarm, Refusal } from "@pushtalk/protocol";
import type { Core } from "../core";
import { isWorthRetrying } from "./api";
import { backoffMs } from "./backoff";

const LONGEST_PAUSE_MS = 15_000;

/** A refusal is the server's answer. Anything else is a fault of ours. */
export function reportUnexpected({ ports }: Pick<Core, "ports">, error: unknown) {
  if (!(error instanceof Refusal) || error.code === "internal") ports.reportFailure("sync", error);
}

/** Catches a failed send from a queue. It throws on what is worth retrying, and gives up on the rest, which would block it. */
export function dropIfFinal(error: unknown) {
  if (isWorthRetrying(error)) throw error;
}

/**
 * Makes a fetch safe to ask for at any time. Runs never overlap, and asking during one brings one more.
 * A failed run is tried again while the socket is up; otherwise the next connect asks anyway.
 * The promise says whether a run that began after the call succeeded.
 */
export function syncJob(core: Core, work: () => Promise<void>): () => Promise<boolean> {
  const retry = createAlarm(core.clock);
  let last = Promise.resolve(true);
  let waiting: Promise<boolean> | undefined;
  let failures = 0;

  async function runOnce() {
    waiting = undefined;
    retry.clear();
    try {
      await work();
      failures = 0;
      return true;
    } catch (error) {
      reportUnexpected(core, error);
      if (isWorthRetrying(error) && core.connection.isOnline()) {
        retry.set(backoffMs(++failures, LONGEST_PAUSE_MS), () => void run());
      }
      return false;
    }
  }

  const run = () => (waiting ??= last = last.then(runOnce));
  return run;
}
