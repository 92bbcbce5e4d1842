import * as fc from "fast-check";
import { joined, throughOpus, voice, withRoadNoise } from "@pushtalk/testing/voices";

export const silence = (ms) => new Float32Array(48 * ms);
export const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
export const hum = (ms, hertz, amplitude = 0.3) =>
  silence(ms).map((_, index) => amplitude * Math.sin((2 * Math.PI * hertz * index) / 48_000));

/** The sentence twice, with a pause of about 3 s between, before and after the codec. */
export async function twoSentences({ levelDb = -20, noiseDb = -120, pitch = 1 }) {
  const sentence = voice({ levelDb, pitch });
  const clean = joined([sentence, silence(2_000), sentence]);
  return { clean, packets: await throughOpus(withRoadNoise(clean, noiseDb)) };
}

const WAVES = {
  silence: () => 0,
  fullScale: () => 1,
  square: (index) => (index % 200 < 100 ? 1 : -1),
  whisper: (index) => 0.002 * Math.sin(index / 9),
  faint: (index) => 0.0002 * Math.sin(index / 40),
  clicks: (index) => (index % 700 === 0 ? -1.5 : 0),
};

/** Runs of packets that no voice would make. */
export const oddPackets = (lengths = [0, 1, 960, 1_440, 3_333, 4_800]) =>
  fc.array(
    fc
      .tuple(fc.constantFrom(...lengths), fc.constantFrom(...Object.keys(WAVES)))
      .map(([length, wave]) => Float32Array.from({ length }, (_, index) => WAVES[wave](index))),
    { maxLength: 30, size: "max" },
  );
export const SEEDED = { seed: 13, numRuns: 60 };
