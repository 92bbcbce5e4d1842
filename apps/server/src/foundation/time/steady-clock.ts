import type { Clock } from "@pushtalk/protocol";

export type SteadyClock = ReturnType<typeof createSteadyClock>;

/**
 * The time by which spans are measured and events are put in order. It begins at the wall time, in ms since 1970, and
 * then ignores every step of the wall clock. All nodes share it, and it goes on across restarts.
 */
export function createSteadyClock(clock: Clock) {
  let offsetMs = -clock.elapsed();
  const now = () => Math.floor(clock.elapsed() + offsetMs);

  return {
    now,
    /** Added to a steady time, it gives what this node's wall clock would call that moment. */
    wallOffsetMs: () => clock.now() - now(),

    /** Takes a time that is known to have been reached. It never moves the clock back. */
    catchUp(reachedMs: number) {
      if (reachedMs > now()) offsetMs = reachedMs - clock.elapsed();
    },
  };
}
