import type { Core } from "./context";
import { unavailable } from "./errors";

/** For work that nobody waits for: a failure is logged instead of thrown. */
export function inBackground({ log }: Pick<Core, "log">, job: string, work: Promise<unknown>) {
  return work.then(
    () => {},
    (error: unknown) => log.error({ error, job }, "background job failed"),
  );
}

/** Runs the job again and again, with a pause before each run. */
export function repeat(core: Pick<Core, "clock" | "log">, job: string, pauseMs: number, work: () => Promise<unknown>) {
  core.clock.after(pauseMs, () => {
    void inBackground(core, job, work()).then(() => repeat(core, job, pauseMs, work));
  });
}

/** For a service that may hang without closing its connection. */
export function answeredWithin<Result>(patienceMs: number, work: Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable()), patienceMs);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
