import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { compareSpeeded, sharpestBendOf } from "@pushtalk/testing/compare-speeded";
import { resampled } from "@pushtalk/testing/sound";
import { joined, piecesOf, soundOf, throughOpus, voice, withRoadNoise } from "@pushtalk/testing/voices";
import { hum, oddPackets, peakOf, SEEDED } from "./sound.fixture";
import { createSpeedUp } from "./speed-up";

const VOICES = {
  deep: voice({ pitch: 0.8 }),
  plain: voice(),
  high: voice({ pitch: 1.8 }),
  noisy: withRoadNoise(voice(), -35),
};

function speeded(packets, speedOf) {
  const speedUp = createSpeedUp();
  return packets.map((packet, seq) => speedUp(packet, speedOf(seq)));
}

test.each(Object.keys(VOICES).flatMap((name) => [1.4, 1.5].map((speed) => [name, speed])))(
  "a %s voice at %d times keeps its pitch and envelope, and gains no click",
  async (name, speed) => {
    const packets = await throughOpus(VOICES[name]);
    const [source, fast] = [joined(packets), joined(speeded(packets, () => speed))];
    const { envelope, medianPitchError, p90PitchError } = compareSpeeded(soundOf(source), soundOf(fast), speed);
    expect(envelope).toBeGreaterThan(0.97);
    expect(medianPitchError).toBeLessThan(0.01);
    expect(p90PitchError).toBeLessThan(0.03);
    expect(sharpestBendOf(fast)).toBeLessThan(1.05 * sharpestBendOf(source));
  },
);

test("the comparison notices speech that is simply played faster", () => {
  const chipmunk = resampled({ samples: VOICES.plain, sampleRate: 1.2 * 48_000 }, 48_000);
  expect(compareSpeeded(soundOf(VOICES.plain), chipmunk, 1.2).medianPitchError).toBeGreaterThan(0.1);
});

test.each([70, 97, 133, 210, 390])("a %d Hz hum stays unbroken across packets while the speed changes", (hertz) => {
  const source = hum(3_000, hertz);
  const fast = joined(speeded(piecesOf(source), (seq) => [1.4, 1.5, 1, 1.5][seq % 4]));
  expect(sharpestBendOf(fast)).toBeLessThan(1.5 * sharpestBendOf(source));
  // Periods that are out of step would cancel in the fade.
  expect(Math.min(...piecesOf(fast, Math.ceil(24_000 / hertz)).map(peakOf))).toBeGreaterThan(0.295);
});

test("after every packet of a minute, the length is within 15 ms of what the speeds call for", async () => {
  const sentence = await throughOpus(VOICES.noisy);
  const packets = Array.from({ length: 600 }, (_, seq) => sentence[seq % sentence.length]);
  const speedOf = (seq) => [1.4, 1, 1.5][Math.floor(seq / 170) % 3];
  let errorMs = 0;
  const errorsMs = speeded(packets, speedOf).map(({ length }, seq) => (errorMs += length / 48 - 100 / speedOf(seq)));
  expect(peakOf(errorsMs)).toBeLessThanOrEqual(15);
});

test("at normal speed nothing is touched, even straight after catching up", () => {
  const packets = piecesOf(VOICES.plain);
  const played = speeded(packets, (seq) => (seq % 2 ? 1 : 1.5));
  expect(played.filter((_, seq) => seq % 2)).toEqual(packets.filter((_, seq) => seq % 2));
});

test("any packet comes out no longer or louder, at least half as long, and with both of its ends", async () => {
  await fc.assert(
    fc.property(oddPackets(), fc.constantFrom(1, 1.4, 1.5), (packets, speed) => {
      speeded(packets, () => speed).forEach((fast, seq) => {
        const packet = packets[seq];
        expect(fast.length).toBeWithin(packet.length / 2, packet.length + 1);
        expect(peakOf(fast)).toBeLessThanOrEqual(peakOf(packet));
        expect(fast[0] ?? 0).toBeCloseTo(packet[0] ?? 0, 6);
        expect(fast.at(-1) ?? 0).toBeCloseTo(packet.at(-1) ?? 0, 2);
      });
    }),
    SEEDED,
  );
});
