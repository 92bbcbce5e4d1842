import { FRAME_MS } from "@pushtalk/protocol";
import { joinSamples, loudnessOf, SAMPLES_PER_MS } from "./samples";

/** Pitch periods of the human voice: 400 Hz down to 67 Hz. */
const SHORTEST_PERIOD = 2.5 * SAMPLES_PER_MS;
const LONGEST_PERIOD = 15 * SAMPLES_PER_MS;
const BLEND = 10 * SAMPLES_PER_MS;
const SEARCH_STEP = 4;
const PAUSE_LOUDNESS = 0.002;
/** A smaller error is not worth a splice. */
const TOLERANCE_MS = 10;

/** The shift, up to `longest`, at which the sound is most like itself. */
function periodOf(samples: Float32Array, longest: number) {
  let best = { period: longest, likeness: -Infinity };
  for (let period = longest; period >= SHORTEST_PERIOD; period -= SEARCH_STEP) {
    let product = 0;
    let energy = 1e-9;
    for (let index = 0; index < BLEND; index += SEARCH_STEP) {
      const shifted = samples[index + period] ?? 0;
      product += (samples[index] ?? 0) * shifted;
      energy += shifted * shifted;
    }
    const likeness = product / Math.sqrt(energy);
    if (likeness > best.likeness) best = { period, likeness };
  }
  return best.period;
}

/** Plays up to `from`, then fades over to `to` and goes on from there. */
function splice(samples: Float32Array, from: number, to: number) {
  const blend = Float32Array.from({ length: BLEND }, (_, index) => {
    const share = index / BLEND;
    return (samples[from + index] ?? 0) * (1 - share) + (samples[to + index] ?? 0) * share;
  });
  return joinSamples([samples.subarray(0, from), blend, samples.subarray(to + BLEND)]);
}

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
  if (Math.abs(leftMs) < TOLERANCE_MS || samples.length < LONGEST_PERIOD + BLEND) return samples;
  const period = periodOf(samples, Math.min(LONGEST_PERIOD, Math.floor(Math.abs(leftMs) * SAMPLES_PER_MS)));
  return leftMs > 0 ? splice(samples, 0, period) : splice(samples, period, 0);
}
