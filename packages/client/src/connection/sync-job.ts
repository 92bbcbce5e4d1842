import { createAlarm, Refusal } from "@pushtalk/protocol";
import type { AccountContext } from "../context";
import { isWorthRetrying } from "./api";
import { backoffMs } from "./backoff";

const LONGEST_PAUSE_MS = 15_000;

/** Reports faults only. A refusal is an ordinary answer from the server, unless it says that the server failed. */
export function reportUnexpected({ ports }: Pick<AccountContext, "ports">, error: unknown) {
  if (!(error instanceof Refusal) || error.code === "internal") ports.reportFailure("sync", error);
}

/**
 * Makes a fetch or an upload safe to ask for at any time. Runs never overlap, and a call during a run queues one more.
 * A failed run is retried while the socket is up, and otherwise waits for the next connection. The promise says whether
 * a run that began after the call succeeded.
 */
export function syncJob(
  context: Pick<AccountContext, "ports" | "clock" | "connection">,
  work: () => Promise<unknown>,
): () => Promise<boolean> {
  const retry = createAlarm(context.clock);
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
      // A server that keeps failing is reported once, not at each retry.
      if (failures++ === 0 || !(error instanceof Refusal)) reportUnexpected(context, error);
      if (isWorthRetrying(error) && context.connection.isOnline()) {
        const askedMs = (error.detail.retryAfterSec ?? 0) * 1000;
        retry.set(askedMs || backoffMs(failures, LONGEST_PAUSE_MS), () => void run());
      }
      return false;
    }
  }

  const run = () => (waiting ??= last = last.then(runOnce));
  return run;
}
