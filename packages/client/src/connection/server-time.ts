import type { Clock } from "@pushtalk/protocol";

/** The server's clock as seen from here: behind by the quickest one-way trip, and blind to the device's own date. */
export function createServerTime(clock: Clock) {
  let offsetMs: number | undefined;
  let measuredAt = -Infinity;
  let roundTripMs = 0;

  return {
    now: () => (offsetMs === undefined ? clock.now() : clock.elapsed() + offsetMs),
    roundTripMs: () => roundTripMs,
    ageMs: () => clock.elapsed() - measuredAt,

    guessRoundTrip: (guessMs: number) => void (roundTripMs = guessMs),

    measure(serverNow: number, askedAt: number) {
      measuredAt = clock.elapsed();
      roundTripMs = measuredAt - askedAt;
      offsetMs = serverNow - measuredAt;
    },

    /** How much longer than the quickest trip an event took to get here. */
    latenessMs(sentAt: number) {
      offsetMs = Math.max(offsetMs ?? -Infinity, sentAt - clock.elapsed());
      return clock.elapsed() + offsetMs - sentAt;
    },
  };
}
