import { type Clock, systemClock } from "@pushtalk/protocol";

interface Timer {
  dueAt: number;
  run(): void;
  cancel(): void;
}

export type TestClock = ReturnType<typeof createTestClock>;

/** Runs at real speed, or not at all if `frozen`, and can be pushed ahead. */
export function createTestClock({ frozen = false, dateErrorMs = 0 } = {}) {
  let startedAt = Date.now() + dateErrorMs;
  const origin = performance.now();
  const timers = new Set<Timer>();
  let aheadMs = 0;

  const elapsed = () => aheadMs + (frozen ? 0 : performance.now() - origin);

  function fire(timer: Timer) {
    timer.cancel();
    if (timers.delete(timer)) timer.run();
  }

  function arm(timer: Timer) {
    timer.cancel();
    if (!frozen) timer.cancel = systemClock.after(Math.ceil(timer.dueAt - elapsed()), () => fire(timer));
  }

  const clock: Clock = {
    now: () => Math.floor(startedAt + elapsed()),
    elapsed,
    after(delayMs, run) {
      const timer = { dueAt: elapsed() + Math.max(0, delayMs), run, cancel() {} };
      timers.add(timer);
      arm(timer);
      return () => {
        timer.cancel();
        timers.delete(timer);
      };
    },
  };

  return {
    ...clock,
    pendingTimers: () => timers.size,
    /** Sets the date forward or back. Elapsed time and timers go on as they were. */
    stepDate: (stepMs: number) => void (startedAt += stepMs),

    /** Moves time ahead, and fires the timers that fall due on the way, in order. */
    advance(spanMs: number) {
      for (let leftMs = spanMs; ;) {
        const [next] = [...timers].sort((a, b) => a.dueAt - b.dueAt);
        const stepMs = Math.max(0, (next?.dueAt ?? Infinity) - elapsed());
        aheadMs += Math.min(stepMs, leftMs);
        if (!next || stepMs > leftMs) break;
        leftMs -= stepMs;
        fire(next);
      }
      timers.forEach(arm);
    },
  };
}
