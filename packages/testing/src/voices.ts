import { openDecoder, openEncoder } from "@pushtalk/opus";
import { BITRATE_BPS, FRAME_SAMPLES, FRAMES_PER_PACKET, SAMPLE_RATE } from "@pushtalk/protocol";
import { envelopeOf, loudnessOf, readWav, resampled, type Sound, SPEECH_WAV } from "./sound";

export const soundOf = (samples: Float32Array): Sound => ({ samples, sampleRate: SAMPLE_RATE });
export const decibelsOf = (ratio: number) => 20 * Math.log10(ratio);

export const piecesOf = (samples: Float32Array, length = FRAMES_PER_PACKET * FRAME_SAMPLES) =>
  Array.from({ length: samples.length / length }, (_, piece) => samples.subarray(piece * length, (piece + 1) * length));

export const joined = (pieces: readonly Float32Array[]) => Float32Array.from(pieces.flatMap((piece) => [...piece]));

/** Gives the mean power, in dBFS, of the frames that are within 20 dB of the loudest tenth. */
export function speechLevelOf(samples: Float32Array) {
  const envelope = envelopeOf(soundOf(samples), 20);
  const loud = envelope.toSorted()[Math.floor(0.9 * envelope.length)] ?? 0;
  return decibelsOf(loudnessOf(soundOf(envelope.filter((loudness) => loudness > loud / 10))));
}

/** Gives a clip at a level, clipped as a microphone would. A `pitch` above 1 makes it higher and shorter. */
export function voice({ levelDb = -20, pitch = 1, path = SPEECH_WAV } = {}) {
  const clip = readWav(path);
  const { samples } = resampled({ ...clip, sampleRate: clip.sampleRate * pitch }, SAMPLE_RATE);
  const gain = 10 ** ((levelDb - speechLevelOf(samples)) / 20);
  return samples.map((sample) => Math.max(-1, Math.min(1, sample * gain)));
}

/** Adds seeded noise that falls by 6 dB an octave above 150 Hz, as it does in a vehicle. */
export function withRoadNoise(samples: Float32Array, levelDb: number) {
  let seed = 1;
  let rumble = 0;
  const noise = samples.map(() => {
    seed = (seed * 48_271) % 0x7fff_ffff;
    return (rumble = 0.98 * rumble + seed / 0x7fff_ffff - 0.5);
  });
  const gain = 10 ** (levelDb / 20) / loudnessOf(soundOf(noise));
  return samples.map((sample, index) => sample + gain * (noise[index] ?? 0));
}

/** Gives the whole packets of a sound as a listener decodes them, at the standard quality. */
export async function throughOpus(samples: Float32Array) {
  const [encoder, decoder] = await Promise.all([openEncoder(), openDecoder()]);
  encoder.reset(BITRATE_BPS.standard);
  return piecesOf(samples).map((packet) =>
    joined(piecesOf(packet, FRAME_SAMPLES).map((frame) => decoder.decode(encoder.encode(frame)))),
  );
}
