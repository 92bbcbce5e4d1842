import type { Clock } from "@pushtalk/protocol";

/** An answer that took longer may have waited in a stalled link, and says little about the time. */
const SLOW_TRIP_MS = 1_000;

/** The server's clock as seen from here: behind by the quickest one-way trip, and blind to the device's own date. */
export function createServerTime(clock: Clock) {
  let offsetMs: number | undefined;
  /** The server's answer, and the device's two clocks when it asked. */
  let anchor: { serverNow: number; elapsed: number; date: number } | undefined;
  let measuredAt = -Infinity;
  let roundTripMs = 0;

  return {
    now: () => (offsetMs === undefined ? clock.now() : clock.elapsed() + offsetMs),
    roundTripMs: () => roundTripMs,
    ageMs: () => clock.elapsed() - measuredAt,

    /**
     * The latest that the server's clock can show now, once it has been measured. Elapsed time may stand still while
     * a phone sleeps, and its date may be set back, so whichever has moved further counts.
     */
    latest: () => anchor && anchor.serverNow + Math.max(clock.elapsed() - anchor.elapsed, clock.now() - anchor.date),

    guessRoundTrip: (guessMs: number) => void (roundTripMs = guessMs),

    async measure(ask: () => Promise<{ serverNow: number }>) {
      const asked = { elapsed: clock.elapsed(), date: clock.now() };
      const { serverNow } = await ask();
      measuredAt = clock.elapsed();
      roundTripMs = measuredAt - asked.elapsed;
      const leastOffsetMs = serverNow - measuredAt;
      const agrees = offsetMs !== undefined && offsetMs >= leastOffsetMs && offsetMs <= leastOffsetMs + roundTripMs;
      if (anchor && agrees && roundTripMs > SLOW_TRIP_MS) return;
      offsetMs = leastOffsetMs;
      anchor = { serverNow, ...asked };
    },

    /** How much longer than the quickest trip an event took to get here. */
    latenessMs(sentAt: number) {
      offsetMs = Math.max(offsetMs ?? -Infinity, sentAt - clock.elapsed());
      return clock.elapsed() + offsetMs - sentAt;
    },
  };
}
