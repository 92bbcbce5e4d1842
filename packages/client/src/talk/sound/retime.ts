import { FRAME_MS } from "@pushtalk/protocol";
import { joinSamples, loudnessOf, SAMPLES_PER_MS } from "./samples";
import { crossfade, LONGEST_PERIOD, periodOf, SPLICE_ROOM } from "./splice";

/** The pitch period of the highest voice, 400 Hz. */
const SHORTEST_PERIOD = 2.5 * SAMPLES_PER_MS;
const PAUSE_LOUDNESS = 0.002;
/** A smaller error is not worth a splice. */
const TOLERANCE_MS = 10;

/**
 * Joins a packet's frames, shorter by up to `excessMs` or longer if that is negative. Pauses are trimmed first,
 * then one pitch period is left out or repeated, which keeps the pitch and loses no word.
 */
export function retime(frames: readonly Float32Array[], excessMs: number): Float32Array {
  let leftMs = excessMs;
  const kept = frames.filter((frame, index) => {
    // The first and last frames stay, so that a pause remains a pause.
    const spare = leftMs >= FRAME_MS && index > 0 && index < frames.length - 1 && loudnessOf(frame) < PAUSE_LOUDNESS;
    if (spare) leftMs -= FRAME_MS;
    return !spare;
  });
  const samples = joinSamples(kept);
  if (Math.abs(leftMs) < TOLERANCE_MS || samples.length < SPLICE_ROOM) return samples;
  const longest = Math.min(LONGEST_PERIOD, Math.floor(Math.abs(leftMs) * SAMPLES_PER_MS));
  const period = periodOf(samples, SHORTEST_PERIOD, longest);
  const later = samples.subarray(period);
  return leftMs > 0
    ? joinSamples([crossfade(samples, later, period), later.subarray(period)])
    : joinSamples([samples.subarray(0, period), crossfade(later, samples, period), later]);
}
