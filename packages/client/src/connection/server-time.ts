import type { Clock } from "@pushtalk/protocol";

/** An answer that took longer than this may have waited in a stalled network, so it says little about the time. */
const SLOW_TRIP_MS = 1_000;
const REMEMBERED_TRIPS = 3;

/**
 * Estimates the server's clock without trusting the device's date. The estimate is behind by the quickest one-way trip.
 */
export function createServerTime(clock: Clock) {
  let offsetMs: number | undefined;
  /** Holds the server's last answer, and the device's two clocks at the moment that it asked. */
  let anchor: { serverNow: number; elapsed: number; date: number } | undefined;
  let measuredAt = -Infinity;
  let roundTripMs = 0;
  let recentTripsMs: number[] = [];

  return {
    now: () => (offsetMs === undefined ? clock.now() : clock.elapsed() + offsetMs),
    roundTripMs: () => roundTripMs,
    /** Gives the round trip without the stalls that single measurements may have met. */
    usualRoundTripMs: () => Math.min(roundTripMs, SLOW_TRIP_MS, ...recentTripsMs),
    ageMs: () => clock.elapsed() - measuredAt,

    /**
     * Gives the latest time that the server's clock can show now, once it has been measured. Elapsed time may stand
     * still while a phone sleeps, and its date may be set back, so whichever has moved further counts.
     */
    latest: () => anchor && anchor.serverNow + Math.max(clock.elapsed() - anchor.elapsed, clock.now() - anchor.date),

    guessRoundTrip: (guessMs: number) => void (roundTripMs = guessMs),

    async measure(ask: () => Promise<{ serverNow: number }>) {
      const asked = { elapsed: clock.elapsed(), date: clock.now() };
      const { serverNow } = await ask();
      measuredAt = clock.elapsed();
      roundTripMs = measuredAt - asked.elapsed;
      recentTripsMs = [roundTripMs, ...recentTripsMs].slice(0, REMEMBERED_TRIPS);
      const leastOffsetMs = serverNow - measuredAt;
      const agrees = offsetMs !== undefined && offsetMs >= leastOffsetMs && offsetMs <= leastOffsetMs + roundTripMs;
      if (anchor && agrees && roundTripMs > SLOW_TRIP_MS) return;
      offsetMs = leastOffsetMs;
      anchor = { serverNow, ...asked };
    },

    /** Gives how much longer than the quickest trip an event took to get here. */
    latenessMs(sentAt: number) {
      offsetMs = Math.max(offsetMs ?? -Infinity, sentAt - clock.elapsed());
      return clock.elapsed() + offsetMs - sentAt;
    },
  };
}
