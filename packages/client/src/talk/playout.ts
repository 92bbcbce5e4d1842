import {
  type Clock,
  createAlarm,
  FRAME_MS,
  FRAMES_PER_PACKET,
  PACKET_MS,
  TALK_LIMITS,
  type TalkMode,
} from "@pushtalk/protocol";
import type { Decoder } from "../ports";
import type { JitterMeter } from "./jitter";
import { LEAD_MS, type Output } from "./output";
import { retime } from "./retime";

/** Beyond the slowest packet expected. */
const MARGIN_MS = LEAD_MS + 6;
/** Longer guesses sound worse than silence. */
const MOST_CONCEALED_FRAMES = 4;
/** A broadcast this far behind skips to live. */
const BROADCAST_LAG_MS = TALK_LIMITS.broadcastBufferMs + 500;

interface PlayoutCounts {
  decodedFrames: number;
  concealedFrames: number;
}

export function decodeOrConceal(decoder: Decoder, frame: Uint8Array) {
  try {
    return decoder.decode(frame);
  } catch {
    return decoder.conceal();
  }
}

interface PlayoutParts {
  clock: Clock;
  output: Output;
  decoder: Decoder;
  jitter: JitterMeter;
  counts: PlayoutCounts;
}

export type Playout = ReturnType<typeof startPlayout>;

/**
 * Plays one live talk as its packets come. Each is decoded and queued on arrival, so playing needs no timer.
 * A late packet is waited for, never dropped, and the delay that this adds is worked off in the packets after it.
 */
export function startPlayout({ clock, output, decoder, jitter, counts }: PlayoutParts, mode: TalkMode) {
  const starving = createAlarm(clock);
  let nextSeq: number | undefined;
  decoder.reset();
  jitter.beginTalk();

  function conceal() {
    counts.concealedFrames++;
    return decoder.conceal();
  }

  function guardAgainstRunningDry(framesLeft: number) {
    starving.set(output.queuedMs() - LEAD_MS, () => {
      if (output.queuedMs() > LEAD_MS + 1) return guardAgainstRunningDry(framesLeft);
      output.add(conceal());
      if (framesLeft > 1) guardAgainstRunningDry(framesLeft - 1);
    });
  }

  return {
    play(seq: number, frames: readonly Uint8Array[]) {
      const placeMs = seq * PACKET_MS;
      jitter.note(output.positionMs() - placeMs);
      if (mode === "broadcast" && nextSeq !== undefined && output.queuedMs() > BROADCAST_LAG_MS) output.flush();

      const delayMs =
        mode === "broadcast" ? jitter.quickestMs() + TALK_LIMITS.broadcastBufferMs : jitter.slowestMs() + MARGIN_MS;
      const dueMs = placeMs + delayMs;
      const lostOne = nextSeq === seq - 1 && output.queuedMs() > 0;
      const filler = lostOne ? Array.from({ length: FRAMES_PER_PACKET }, conceal) : [];
      const decoded = frames.map((frame) => decodeOrConceal(decoder, frame));
      counts.decodedFrames += frames.length;

      const startMs = dueMs - filler.length * FRAME_MS;
      const flowing = nextSeq !== undefined && output.queuedMs() > 0;
      const beginsAtMs = flowing ? output.nextStartMs() : Math.max(output.nextStartMs(), startMs);
      output.add(retime([...filler, ...decoded], beginsAtMs - startMs), beginsAtMs);
      nextSeq = seq + 1;
      if (frames.length === FRAMES_PER_PACKET) guardAgainstRunningDry(MOST_CONCEALED_FRAMES);
      else starving.clear();
    },

    /** No more is expected. What is queued still plays. */
    stop: starving.clear,
  };
}
