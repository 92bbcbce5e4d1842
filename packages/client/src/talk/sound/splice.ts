import { SAMPLES_PER_MS } from "./samples";

/** The pitch period of the deepest voice, 67 Hz. */
export const LONGEST_PERIOD = 15 * SAMPLES_PER_MS;
/** Finding a period and fading across it takes this many samples. */
export const SPLICE_ROOM = 2 * LONGEST_PERIOD;
/** Pitch shows well enough at 6 kHz, and phones run this in an interpreter. */
const SEARCH_STEP = 8;

function bestShift(samples: Float32Array, shortest: number, longest: number, step: number) {
  let best = longest;
  let bestLikeness = -Infinity;
  for (let shift = longest; shift >= shortest; shift -= step) {
    let product = 0;
    let energy = 1e-12;
    for (let index = 0; index < LONGEST_PERIOD; index += SEARCH_STEP) {
      const shifted = samples[index + shift] ?? 0;
      product += (samples[index] ?? 0) * shifted;
      energy += shifted * shifted;
    }
    const likeness = product / Math.sqrt(energy);
    if (likeness <= bestLikeness) continue;
    best = shift;
    bestLikeness = likeness;
  }
  return best;
}

/** The shift at which the start of the sound is most like itself. In a voice, that is a whole number of pitch periods. */
export function periodOf(samples: Float32Array, shortest: number, longest: number) {
  const rough = bestShift(samples, shortest, longest, SEARCH_STEP);
  const slack = SEARCH_STEP / 2;
  return bestShift(samples, Math.max(shortest, rough - slack), Math.min(longest, rough + slack), 1);
}

/** Begins as `from` does, and after `length` samples has become `to`. */
export function crossfade(from: Float32Array, to: Float32Array, length: number) {
  const blend = new Float32Array(length);
  for (let index = 0; index < length; index++) {
    const leaving = from[index] ?? 0;
    blend[index] = leaving + (((to[index] ?? 0) - leaving) * index) / length;
  }
  return blend;
}
