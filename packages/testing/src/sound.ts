import { readFileSync } from "node:fs";
import { join } from "node:path";

export interface Sound {
  samples: Float32Array;
  sampleRate: number;
}

/**
 * This is one synthesised sentence, with 0.6 s of silence on each side. It is as quiet as a real microphone (peaks of
 * -20 dB), because the browser's gain control would turn a louder one down in mid-sentence.
 */
export const SPEECH_WAV = join(import.meta.dirname, "speech.wav");

const WAV_HEADER_BYTES = 44;

/** Reads a 16-bit mono WAV with a plain header. */
export function readWav(path: string): Sound {
  const file = readFileSync(path);
  const samples = Float32Array.from(
    { length: (file.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => file.readInt16LE(WAV_HEADER_BYTES + 2 * index) / 0x8000,
  );
  return { samples, sampleRate: file.readUInt32LE(24) };
}

export function toWav({ samples, sampleRate }: Sound) {
  const data = Int16Array.from(samples, (sample) => sample * 0x7fff);
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + data.byteLength, 4);
  // These are the format's size, PCM with one channel, samples and bytes a second, and two bytes or 16 bits a sample.
  [16, 0x1_0001, sampleRate, 2 * sampleRate, 0x10_0002].forEach((word, index) =>
    header.writeUInt32LE(word, 16 + 4 * index),
  );
  header.writeUInt32LE(data.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(data.buffer)]);
}

export const lengthMsOf = ({ samples, sampleRate }: Sound) => (1000 * samples.length) / sampleRate;

export function excerpt({ samples, sampleRate }: Sound, fromMs: number, toMs = Infinity): Sound {
  const indexAt = (ms: number) => Math.max(0, Math.round((ms * sampleRate) / 1000));
  return { samples: samples.subarray(indexAt(fromMs), indexAt(toMs)), sampleRate };
}

/** Resamples by linear interpolation, which is good enough for raising the rate. */
export function resampled({ samples, sampleRate: fromRate }: Sound, sampleRate: number): Sound {
  const sampleAt = (_: unknown, index: number) => {
    const place = (index * fromRate) / sampleRate;
    const [before = 0, after = 0] = samples.subarray(place, place + 2);
    return before + (after - before) * (place % 1);
  };
  return { samples: Float32Array.from({ length: (samples.length * sampleRate) / fromRate }, sampleAt), sampleRate };
}

export function loudnessOf({ samples }: Sound) {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += (samples[index] ?? 0) ** 2;
  return Math.sqrt(energy / (samples.length || 1));
}

/** Gives the loudness of a window that moves along by `stepMs`. */
export const envelopeOf = (sound: Sound, stepMs: number, windowMs = stepMs) =>
  Float32Array.from({ length: lengthMsOf(sound) / stepMs }, (_, step) =>
    loudnessOf(excerpt(sound, step * stepMs, step * stepMs + windowMs)),
  );

/** Gives the span from the first millisecond that is louder than `threshold` to the last. */
export function audibleSpan(sound: Sound, threshold = 0.01) {
  const envelope = envelopeOf(sound, 1);
  const fromMs = Math.max(
    0,
    envelope.findIndex((loudness) => loudness > threshold),
  );
  const toMs = envelope.findLastIndex((loudness) => loudness > threshold) + 1;
  return { fromMs, toMs, lengthMs: toMs - fromMs };
}

/** Gives Pearson's correlation of `part` with `whole` at `offset`, or 0 if either is flat. */
export function correlation(part: Float32Array, whole: Float32Array, offset = 0) {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < part.length; index++) {
    const x = part[index] ?? 0;
    const y = whole[offset + index] ?? 0;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const count = part.length;
  const spread = Math.sqrt((sumXX - sumX ** 2 / count) * (sumYY - sumY ** 2 / count));
  return spread > 1e-9 ? (sumXY - (sumX * sumY) / count) / spread : 0;
}

/** Finds the offset in `whole`, within a range, at which `part` fits best. */
export function bestFit(part: Float32Array, whole: Float32Array, from: number, to: number) {
  let best = { offset: from, likeness: -1 };
  for (let offset = from; offset <= to; offset++) {
    const likeness = correlation(part, whole, offset);
    if (likeness > best.likeness) best = { offset, likeness };
  }
  return best;
}
