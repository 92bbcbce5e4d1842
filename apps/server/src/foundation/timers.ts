import type { Clock } from "@pushtalk/protocol";
import { unavailable } from "./errors";
import type { Log } from "./log";

/** For work that nobody waits for: a failure is logged instead of thrown. */
export function inBackground({ log }: { log: Log }, job: string, work: Promise<unknown>) {
  return work.then(
    () => {},
    (error: unknown) => log.error({ error, job }, "background job failed"),
  );
}

/** Runs the job again and again, with a pause before each run. */
export function repeat(needs: { clock: Clock; log: Log }, job: string, pauseMs: number, work: () => Promise<unknown>) {
  needs.clock.after(pauseMs, () => {
    void inBackground(needs, job, work()).then(() => repeat(needs, job, pauseMs, work));
  });
}

/** For a service that may hang without closing its connection. */
export function withTimeout<Result>(patienceMs: number, work: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable()), patienceMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
