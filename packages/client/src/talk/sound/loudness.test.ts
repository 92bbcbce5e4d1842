import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { sharpestBendOf } from "@pushtalk/testing/compare-speeded";
import { createTestClock } from "@pushtalk/testing/clock";
import { loudnessOf } from "@pushtalk/testing/sound";
import {
  decibelsOf,
  joined,
  piecesOf,
  soundOf,
  speechLevelOf,
  throughOpus,
  voice,
  withRoadNoise,
} from "@pushtalk/testing/voices";
import { createLeveller } from "./loudness";
import { startPlayout } from "../listening/playout";
import { hum, oddPackets, peakOf, SEEDED, silence, twoSentences } from "./sound.fixture";

/** These are the packets in which the sentence and the pause after it begin. */
const [SPEECH_SEQ, PAUSE_SEQ] = [6, 44];

const gainsDbOf = (packets, level = createLeveller()) =>
  packets.map((packet) => decibelsOf(loudnessOf(soundOf(level(packet))) / loudnessOf(soundOf(packet))));
const spreadOf = (values) => Math.max(...values) - Math.min(...values);
const talkAt = (levelDb, pitch = 1) => throughOpus(withRoadNoise(voice({ levelDb, pitch }), levelDb - 25));

test.each([1, 1.8])("speakers who are 35 dB apart come out within 7 dB, and none clips (pitch × %d)", async (pitch) => {
  const talks = await Promise.all([-45, -35, -26, -20, -10].map((levelDb) => talkAt(levelDb, pitch)));
  const heard = talks.map((packets) => joined(packets.map(createLeveller())));
  expect(spreadOf(heard.map(speechLevelOf))).toBeLessThan(7);
  expect(Math.max(...heard.map(peakOf))).toBeLessThan(0.99);
});

test("a quiet speaker is up by 15 dB in their first word, and by 20 from the first sound of their next talk", async () => {
  const packets = await talkAt(-45);
  const level = createLeveller();
  expect(gainsDbOf(packets, level)[SPEECH_SEQ + 1]).toBeGreaterThan(15);
  expect(gainsDbOf(packets, level)[SPEECH_SEQ]).toBeGreaterThan(20);
});

test("speech at a normal level stays within 2 dB of itself, once the speaker has been heard for 0.4 s", async () => {
  expect(peakOf(gainsDbOf(await talkAt(-19)).slice(SPEECH_SEQ + 4))).toBeLessThan(2);
});

test.each([
  [-45, -70],
  [-30, -42],
])(
  "with speech at %d dB and noise at %d, the gain is steady in speech and still in a pause",
  async (levelDb, noiseDb) => {
    const gainsDb = gainsDbOf((await twoSentences({ levelDb, noiseDb })).packets);
    expect(spreadOf(gainsDb.slice(PAUSE_SEQ, PAUSE_SEQ + 25))).toBeLessThan(0.1);
    expect(spreadOf(gainsDb.slice(SPEECH_SEQ + 10))).toBeLessThan(3);
  },
);

test.each([-70, -50, -30])("noise alone at %d dB is not raised, even after a silent start", async (noiseDb) => {
  const packets = await throughOpus(joined([silence(310), withRoadNoise(silence(5_000), noiseDb)]));
  expect(peakOf(gainsDbOf(packets).slice(4))).toBeLessThan(0.1);
});

test("a knock on the phone does not turn a quiet speaker down", async () => {
  const packets = await talkAt(-45);
  const knocked = packets.with(20, joined([hum(40, 400, 0.9), packets[20].subarray(1_920)]));
  expect(gainsDbOf(packets)[24] - gainsDbOf(knocked)[24]).toBeLessThan(2);
});

test("a quiet speaker who turns loud does not clip, and is soon at a normal level", async () => {
  const level = createLeveller();
  (await talkAt(-45)).forEach(level);
  const heard = joined((await talkAt(-12)).map(level));
  expect(peakOf(heard)).toBeLessThan(0.99);
  expect(speechLevelOf(heard.subarray(120_000))).toBeLessThan(-14);
});

test("live playing that is late does not take a quiet speaker's consonant for a pause", async () => {
  const level = createLeveller();
  (await talkAt(-45)).forEach(level);
  const added = [];
  const output = { add: (samples) => added.push(samples), queuedMs: () => 0, nextStartMs: () => 200 };
  const decoder = { reset() {}, decode: () => hum(20, 5_000, 0.001) };
  const clock = createTestClock({ frozen: true });
  const playout = startPlayout({ clock, output, decoder, level, counts: { decodedFrames: 0 } });
  playout.play(Array(5).fill(new Uint8Array(1)), { type: "live", dueMs: 0 });
  expect(added[0].length / 48).toBeGreaterThanOrEqual(85);
});

test("the limiter turns a swell down, and does not flatten its peaks", () => {
  const swell = hum(1_000, 200, 1).map((sample, index) => sample * Math.min(2, 0.5 + index / 10_000));
  const heard = joined(piecesOf(swell).map(createLeveller()));
  expect(peakOf(heard)).toBeWithin(0.8, 0.95);
  expect(sharpestBendOf(heard)).toBeLessThan(sharpestBendOf(swell));
});

test("any packet keeps its length, stays under full scale, and is not changed in place", async () => {
  await fc.assert(
    fc.property(oddPackets(), (packets) => {
      const level = createLeveller();
      for (const packet of packets) {
        const before = packet.slice();
        const heard = level(packet);
        expect(heard.length).toBe(packet.length);
        expect(peakOf(heard)).toBeLessThan(0.99);
        expect(packet).toEqual(before);
      }
    }),
    SEEDED,
  );
});
