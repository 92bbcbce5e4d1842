import { bestFit, correlation, envelopeOf, excerpt, lengthMsOf, loudnessOf, resampled, type Sound } from "./sound";

const STEP_MS = 10;
const WINDOW_MS = 30;
const PITCH_RATE = 12_000;
const VOICE_HZ = { lowest: 65, highest: 400 };
const VOICED_LIKENESS = 0.8;

/** Gives the pitch period around a moment, in samples. */
function periodAt(sound: Sound, atMs: number, shortest: number, longest: number) {
  const fromMs = atMs - WINDOW_MS / 2;
  const window = excerpt(sound, fromMs, fromMs + 20).samples;
  const { offset, likeness } = bestFit(window, excerpt(sound, fromMs).samples, Math.floor(shortest), longest);
  return { period: offset, isVoiced: likeness > VOICED_LIKENESS };
}

/** Gives the sharpest bend of the wave. A click is a sharper bend than any in the speech around it. */
export const sharpestBendOf = (samples: Float32Array) =>
  samples
    .subarray(2)
    .reduce(
      (most, next, index) => Math.max(most, Math.abs(next - 2 * (samples[index + 1] ?? 0) + (samples[index] ?? 0))),
      0,
    );

/**
 * Compares speeded-up speech with its source, moment by moment on an evenly shrunken time axis. Pitch errors are
 * shares of the source's pitch, at each of its voiced moments.
 */
export function compareSpeeded(source: Sound, speeded: Sound, speed: number) {
  const envelope = correlation(
    envelopeOf(source, STEP_MS * speed, WINDOW_MS * speed),
    envelopeOf(speeded, STEP_MS, WINDOW_MS),
  );

  const [slow, fast] = [resampled(source, PITCH_RATE), resampled(speeded, PITCH_RATE)];
  const quiet = loudnessOf(slow) / 2;
  const errors: number[] = [];
  let stillVoiced = 0;
  for (let atMs = WINDOW_MS; atMs < lengthMsOf(fast) - WINDOW_MS; atMs += STEP_MS) {
    if (loudnessOf(excerpt(slow, atMs * speed - STEP_MS, atMs * speed + STEP_MS)) < quiet) continue;
    const wanted = periodAt(slow, atMs * speed, PITCH_RATE / VOICE_HZ.highest, PITCH_RATE / VOICE_HZ.lowest);
    if (!wanted.isVoiced) continue;
    // The search stays within half an octave, since two periods fit as well as one.
    const got = periodAt(fast, atMs, wanted.period / Math.SQRT2, wanted.period * Math.SQRT2);
    errors.push(Math.abs(wanted.period / got.period - 1));
    if (got.isVoiced) stillVoiced++;
  }
  errors.sort((a, b) => a - b);
  const errorAt = (rank: number) => errors[Math.floor(rank * errors.length)] ?? NaN;
  return {
    envelope,
    medianPitchError: errorAt(0.5),
    p90PitchError: errorAt(0.9),
    voicedShare: stillVoiced / errors.length,
  };
}
