import { FRAME_SAMPLES, SAMPLE_RATE_HZ } from "../src/codec";

export const BITRATES_BPS = [12_000, 24_000, 48_000];
export const PITCH_HZ = 160;

/** A breathy vowel, as frames that are views into one buffer, which is how a microphone's arrive. */
export function vowelFrames(count = 100): Float32Array[] {
  let seed = 1;
  const samples = Float32Array.from({ length: count * FRAME_SAMPLES }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    let voiced = 0;
    for (let harmonic = 1; harmonic <= 12; harmonic++) {
      voiced += Math.sin(2 * Math.PI * PITCH_HZ * harmonic * seconds) / harmonic;
    }
    seed = (seed * 48_271) % 0x7fff_ffff;
    const breath = seed / 0x7fff_ffff - 0.5;
    return (0.2 * voiced + 0.05 * breath) * (0.75 + 0.25 * Math.sin(2 * Math.PI * 3 * seconds));
  });
  return Array.from({ length: count }, (_, index) =>
    samples.subarray(index * FRAME_SAMPLES, (index + 1) * FRAME_SAMPLES),
  );
}

export function join(frames: Float32Array[]): Float32Array {
  return Float32Array.from(frames.flatMap((frame) => Array.from(frame)));
}

export function level(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** The pitch between 100 and 400 Hz at which the last quarter second best repeats itself. */
export function pitchHz(samples: Float32Array): number {
  const tail = samples.subarray(-SAMPLE_RATE_HZ / 4);
  let best = { lag: Infinity, score: 0 };
  for (let lag = SAMPLE_RATE_HZ / 400; lag <= SAMPLE_RATE_HZ / 100; lag++) {
    const score = tail.reduce((sum, sample, index) => sum + sample * (tail[index + lag] ?? 0), 0);
    if (score > best.score) best = { lag, score };
  }
  return SAMPLE_RATE_HZ / best.lag;
}

export function bitrateBps(frames: Uint8Array[]): number {
  const seconds = (frames.length * FRAME_SAMPLES) / SAMPLE_RATE_HZ;
  return (8 * frames.reduce((sum, frame) => sum + frame.length, 0)) / seconds;
}
