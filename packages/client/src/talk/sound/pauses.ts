import { FRAME_MS, FRAME_SAMPLES } from "@pushtalk/protocol";
import { joinSamples } from "./samples";
import { createSpeechMeter } from "./speech-meter";
import { crossfade } from "./splice";

/** The end of a word may be too weak to tell from noise, so this much after it always plays. */
const KEPT_AFTER_SPEECH_MS = 140;

/**
 * Leaves out the packets in the middle of a pause. The last one that was left out is played after all when speech
 * returns, since a word may have begun in it too weakly to notice. It takes every packet, to learn the noise.
 */
export function createPauseTrimmer() {
  const meter = createSpeechMeter();
  let pauseMs = 0;
  let leftOut: { first: Float32Array; last: Float32Array } | undefined;

  return (frames: readonly Float32Array[], shouldTrim: boolean): readonly Float32Array[] => {
    for (const frame of frames) pauseMs = meter.classify(frame) === "pause" ? pauseMs + FRAME_MS : 0;

    if (shouldTrim && pauseMs >= KEPT_AFTER_SPEECH_MS + frames.length * FRAME_MS) {
      const last = joinSamples(frames);
      leftOut = { first: leftOut?.first ?? last, last };
      return [];
    }
    if (!leftOut) return frames;
    const { first, last } = leftOut;
    leftOut = undefined;
    // The noise goes on from where it was cut, or the join would click.
    const blend = crossfade(first, last, Math.min(first.length, last.length, FRAME_SAMPLES));
    return [joinSamples([blend, last.subarray(blend.length)]), ...frames];
  };
}
