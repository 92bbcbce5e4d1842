import { PACKET_MS } from "@pushtalk/protocol";

const WINDOW_PACKETS = 50;
/** A longer hold-up is an outage to catch up from, not jitter to allow for. */
const STALL_MS = 400;
const LARGEST_GUESS_MS = 150;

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

    /** The delay that the next packet is unlikely to pass. Early in a talk, earlier talks fill in for what is unseen. */
    slowestMs() {
      const spreadMs = learntSpreadMs ?? Math.min(0.6 * roundTripMs(), LARGEST_GUESS_MS);
      const doubt = 1 + 0.6 / delays.length - (0.5 * delays.length) / WINDOW_PACKETS;
      return Math.max(...delays, meanOf(delays) + spreadMs * doubt);
    },
  };
}
