import { PACKET_MS } from "@pushtalk/protocol";

const WINDOW_PACKETS = 50;
/** A longer hold-up is an outage to catch up from, not jitter to allow for. */
const STALL_MS = 400;
const LARGEST_GUESS_MS = 150;
/** Waiting out the very slowest packets would delay every word, to save a rare concealed frame. */
const COVERED_SPREAD = 0.75;

const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

export type JitterMeter = ReturnType<typeof createJitterMeter>;

/**
 * Learns how unevenly packets come. A packet's delay is its arrival time less its place in the talk:
 * only the differences between delays mean anything.
 */
export function createJitterMeter(roundTripMs: () => number) {
  let delays: number[] = [];
  let inBacklog = true;
  /** How far the slowest packets trailed the usual one in earlier talks. */
  let learntSpreadMs: number | undefined;

  return {
    beginTalk() {
      if (delays.length >= 10) {
        const spreadMs = Math.min(Math.max(...delays) - meanOf(delays), LARGEST_GUESS_MS);
        learntSpreadMs = Math.max(spreadMs, (spreadMs + (learntSpreadMs ?? 0)) / 2);
      }
      delays = [];
      inBacklog = true;
    },

    note(delayMs: number) {
      const riseMs = delayMs - (delays.at(-1) ?? delayMs);
      // Of packets that come in one rush after an outage, only the last says how the link is now.
      if (inBacklog && riseMs < -0.8 * PACKET_MS) delays.pop();
      else inBacklog = delays.length === 0 || riseMs > STALL_MS;
      delays.push(delayMs);
      if (delays.length > WINDOW_PACKETS) delays.shift();
    },

    quickestMs: () => Math.min(...delays),

    /** The delay that nine packets in ten stay within. Earlier talks fill in for what this one has not shown yet. */
    slowestMs() {
      const spreadMs = learntSpreadMs ?? Math.min(0.55 * roundTripMs(), LARGEST_GUESS_MS);
      const slowMs = [...delays].sort((a, b) => b - a)[Math.floor(delays.length / 10)] ?? -Infinity;
      return Math.max(slowMs, meanOf(delays) + COVERED_SPREAD * spreadMs);
    },
  };
}
