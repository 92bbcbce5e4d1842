import { PACKET_MS } from "@pushtalk/protocol";

const WINDOW_PACKETS = 50;
const REMEMBERED_PACKETS = 100;
/** A longer hold-up is an outage to catch up from, not jitter to allow for. */
const STALL_MS = 400;
const LARGEST_GUESS_MS = 150;
/** Waiting out the very slowest packets would delay every word, to save a rare concealed frame. */
const COVERED_SHARE = 0.95;
/** A talk's first packets wait while both devices draw their screens, which says nothing of the link. */
const SETTLING_PACKETS = 4;
/** The round trip gives a guess at the jitter. A few packets can show that it is too high, and many replace it. */
const PACKETS_TO_LOWER_GUESS = 3;
const PACKETS_TO_REPLACE_GUESS = 30;

const quantileOf = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.round(share * (values.length - 1))] ?? 0;

export type JitterMeter = ReturnType<typeof createJitterMeter>;

/**
 * Learns how unevenly packets come. A packet's delay is its arrival time less its place in the talk:
 * only the differences between delays mean anything.
 */
export function createJitterMeter(roundTripMs: () => number) {
  let delays: number[] = [];
  let settlingCount = SETTLING_PACKETS;
  let inBacklog = true;
  let earlierLags: number[] = [];

  /** Gives how far each recent packet trailed the usual one of its talk, earlier talks included. */
  function recentLags() {
    const usualMs = quantileOf(delays, 0.5);
    const lags = delays.slice(settlingCount).map((delayMs) => delayMs - usualMs);
    return [...earlierLags, ...lags].slice(-REMEMBERED_PACKETS);
  }

  function guessMsFor(lags: number[]) {
    if (lags.length >= PACKETS_TO_REPLACE_GUESS) return 0;
    const shownMs = lags.length < PACKETS_TO_LOWER_GUESS ? Infinity : Math.max(...lags) - Math.min(...lags);
    return Math.min(0.4 * roundTripMs(), shownMs, LARGEST_GUESS_MS);
  }

  return {
    beginTalk() {
      earlierLags = recentLags().map((lagMs) => Math.min(lagMs, LARGEST_GUESS_MS));
      delays = [];
      settlingCount = SETTLING_PACKETS;
      inBacklog = true;
    },

    note(delayMs: number) {
      const riseMs = delayMs - (delays.at(-1) ?? delayMs);
      // Of packets that come in one rush after an outage, only the last says how the link is now.
      if (inBacklog && riseMs < -0.8 * PACKET_MS) delays.pop();
      else inBacklog = delays.length === 0 || riseMs > STALL_MS;
      delays.push(delayMs);
      if (delays.length <= WINDOW_PACKETS) return;
      delays.shift();
      // A long talk gradually replaces what earlier ones taught.
      earlierLags.shift();
      settlingCount = 0;
    },

    quickestMs: () => Math.min(...delays),

    /** Gives the delay that nearly all packets stay within. */
    slowestMs() {
      const lags = recentLags();
      return quantileOf(delays, 0.5) + Math.max(quantileOf(lags, COVERED_SHARE), guessMsFor(lags));
    },
  };
}
