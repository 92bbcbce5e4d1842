import { PACKET_MS, type SessionId, type Talk, TALK_LIMITS } from "@pushtalk/protocol";
import { createJitterMeter } from "./jitter";
import { LEAD_MS, type Output } from "../sound/output";

/** This is added to the delay of the slowest packet that is expected. */
const MARGIN_MS = LEAD_MS + 6;
/** The output's clock stands still while it rests, which can make a packet seem due much later than it is. */
const LONGEST_WAIT_MS = 500;

export type LiveTiming = ReturnType<typeof createLiveTiming>;

/** Says when each packet of the live talk should play, from how evenly they have arrived. */
export function createLiveTiming(output: Output, roundTripMs: () => number) {
  const jitter = createJitterMeter(roundTripMs);
  let measuredId: SessionId | undefined;

  return {
    noteArrival(talk: Talk, seq: number) {
      if (talk.id !== measuredId) jitter.beginTalk();
      measuredId = talk.id;
      jitter.note(output.positionMs() - seq * PACKET_MS);
    },

    /** It is undefined for a talk that has not been arriving live. */
    dueMsOf(talk: Talk, seq: number) {
      if (talk.id !== measuredId) return undefined;
      const delayMs =
        talk.mode === "broadcast"
          ? jitter.quickestMs() + TALK_LIMITS.broadcastBufferMs
          : jitter.slowestMs() + MARGIN_MS;
      return Math.min(seq * PACKET_MS + delayMs, output.positionMs() + LONGEST_WAIT_MS);
    },
  };
}
