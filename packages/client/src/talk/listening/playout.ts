import { type Clock, createAlarm, FRAMES_PER_PACKET, TALK_LIMITS } from "@pushtalk/protocol";
import type { Decoder } from "../../ports";
import type { Leveller } from "../sound/loudness";
import { LEAD_MS, type Output } from "../sound/output";
import { createPauseTrimmer } from "../sound/pauses";
import { retime } from "../sound/retime";
import { joinSamples, splitIntoFrames } from "../sound/samples";
import { createSpeedUp } from "../sound/speed-up";

/** Longer guesses sound worse than silence. */
const MOST_CONCEALED_FRAMES = 4;

export interface PlayoutParts {
  clock: Clock;
  output: Output;
  decoder: Decoder;
  level: Leveller;
  counts: { decodedFrames: number; concealedFrames: number };
}

export type Pace =
  /** It should begin at this time on the output's clock. A small error is worked off without changing the speed. */
  { type: "live"; dueMs: number } | { type: "catching_up" } | { type: "steady"; speed: number };

function decodeOrConceal(decoder: Decoder, frame: Uint8Array) {
  try {
    return decoder.decode(frame);
  } catch {
    return decoder.conceal();
  }
}

export type Playout = ReturnType<typeof startPlayout>;

/** Turns one talk's packets into sound. `lead` is the packet before the first, which the decoder needs to start cleanly. */
export function startPlayout(
  { clock, output, decoder, level, counts }: PlayoutParts,
  lead: readonly Uint8Array[] = [],
) {
  const starving = createAlarm(clock);
  const speedUp = createSpeedUp();
  const trimPauses = createPauseTrimmer();
  let isFirst = true;
  decoder.reset();
  for (const frame of lead) decodeOrConceal(decoder, frame);

  function guardAgainstRunningDry(framesLeft: number) {
    starving.set(output.queuedMs() - LEAD_MS, () => {
      if (output.queuedMs() > LEAD_MS + 1) return guardAgainstRunningDry(framesLeft);
      counts.concealedFrames++;
      output.add(level(decoder.conceal()));
      if (framesLeft > 1) guardAgainstRunningDry(framesLeft - 1);
    });
  }

  function addLive(decoded: readonly Float32Array[], dueMs: number) {
    const isFlowing = !isFirst && output.queuedMs() > 0;
    const beginsAtMs = isFlowing ? output.nextStartMs() : Math.max(output.nextStartMs(), dueMs);
    // Levelling comes first, or a quiet speaker's consonants would be trimmed as pauses.
    const levelled = splitIntoFrames(level(joinSamples(decoded)));
    output.add(retime(levelled, beginsAtMs - dueMs), beginsAtMs);
  }

  function addAtSpeed(decoded: readonly Float32Array[], speed: number) {
    const samples = level(speedUp(joinSamples(decoded), speed));
    // The next packets are decoded in the same moment, so the first gets a head start.
    if (samples.length > 0) output.add(samples, output.queuedMs() > 0 ? 0 : output.positionMs() + 3 * LEAD_MS);
  }

  return {
    play(frames: readonly Uint8Array[], pace: Pace) {
      const decoded = frames.map((frame) => decodeOrConceal(decoder, frame));
      const kept = trimPauses(decoded, pace.type === "catching_up");
      counts.decodedFrames += frames.length;
      if (pace.type === "live") addLive(kept, pace.dueMs);
      else addAtSpeed(kept, pace.type === "steady" ? pace.speed : TALK_LIMITS.catchUpSpeed);
      isFirst = false;
      if (pace.type === "live" && frames.length === FRAMES_PER_PACKET) guardAgainstRunningDry(MOST_CONCEALED_FRAMES);
      else starving.clear();
    },

    /** No more is expected. What is queued still plays. */
    stop: starving.clear,
  };
}
