export type Cancel = () => void;

/** All time comes through here, so tests can move it and a phone can keep it running in the background. */
export interface Clock {
  /** Gives the wall time in ms since 1970. It may be wrong, and it may jump. */
  now(): number;
  /** Gives the ms since some fixed moment. It never goes back. */
  elapsed(): number;
  after(delayMs: number, run: () => void): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  },
};

export interface Alarm {
  /** Replaces whatever was pending. */
  set(delayMs: number, run: () => void): void;
  clear(): void;
  readonly pending: boolean;
}

export function createAlarm(clock: Clock): Alarm {
  let cancel: Cancel | undefined;
  const clear = () => {
    cancel?.();
    cancel = undefined;
  };
  return {
    set(delayMs, run) {
      clear();
      cancel = clock.after(delayMs, () => {
        cancel = undefined;
        run();
      });
    },
    clear,
    get pending() {
      return cancel !== undefined;
    },
  };
}

export const toIsoTime = (timeMs: number) => new Date(timeMs).toISOString();

/** Wraps a clock so that all its pending timers can be cancelled, and nothing runs after its owner closes. */
export function stoppableClock(clock: Clock): Clock & { stop(): void } {
  const pending = new Set<Cancel>();
  let stopped = false;
  return {
    now: () => clock.now(),
    elapsed: () => clock.elapsed(),
    after(delayMs, run) {
      if (stopped) return () => {};
      const cancel = clock.after(delayMs, () => {
        pending.delete(cancel);
        run();
      });
      pending.add(cancel);
      return () => {
        pending.delete(cancel);
        cancel();
      };
    },
    stop() {
      stopped = true;
      for (const cancel of pending) cancel();
    },
  };
}
