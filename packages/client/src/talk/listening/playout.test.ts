import { expect, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { createTestSpeaker } from "@pushtalk/testing/audio-ports";
import { createTestClock } from "@pushtalk/testing/clock";
import { createLiveTiming } from "./live-timing";
import { createOutput } from "../sound/output";
import { startBroadcastPlayback } from "./playback";
import { startPlayout } from "./playout";
import { retime } from "../sound/retime";

const hum = (length, from = 0) =>
  Float32Array.from({ length }, (_, index) => 0.3 * Math.sin((2 * Math.PI * (from + index)) / 320));
const FRAME = hum(960);
const PACKET = Array(5).fill(new Uint8Array(1));
const PAYLOAD = packFrames(PACKET);

/** Plays packets that arrive `lateMs(seq)` after they were sent, and gives each one's wait from sending to playing. */
function listen({ mode = "ptt", packetCount, lateMs = () => 0, speakerRate = 1, roundTripMs = 0, talkCount = 1 }) {
  const clock = createTestClock({ frozen: true });
  const speaker = createTestSpeaker(clock, speakerRate);
  const output = createOutput(clock, { speaker, vibrate() {} });
  const counts = { decodedFrames: 0, concealedFrames: 0 };
  const decoder = { reset() {}, decode: () => FRAME, conceal: () => FRAME };
  const parts = { clock, output, decoder, counts, level: (samples) => samples };
  const timing = createLiveTiming(output, () => roundTripMs);
  const waitsMs = [];
  for (let talkIndex = 0; talkIndex < talkCount; talkIndex++) {
    const talk = { id: `talk ${talkIndex}`, mode };
    const playout = startPlayout(parts);
    const broadcast = startBroadcastPlayback(parts, timing, talk, () => {});
    for (let seq = 0; seq < packetCount; seq++) {
      const sentAtMs = (talkIndex * (packetCount + 20) + seq) * 100;
      clock.advance(Math.max(0, sentAtMs + lateMs(seq, talkIndex) - clock.elapsed()));
      timing.noteArrival(talk, seq);
      if (mode === "broadcast") broadcast.play(seq, PAYLOAD);
      else playout.play(PACKET, { type: "live", dueMs: timing.dueMsOf(talk, seq) });
      waitsMs.push(speaker.sounds().at(-1).atMs / speakerRate - sentAtMs);
      speaker.forget();
    }
    playout.stop();
  }
  return { waitsMs, ...counts };
}

test("on a clean link the buffer is short, and nothing is concealed", () => {
  const { waitsMs, concealedFrames } = listen({ packetCount: 100 });
  expect(Math.max(...waitsMs)).toBeLessThan(30);
  expect(concealedFrames).toBe(0);
});

test("a round trip that was measured while the app was busy delays only the first moment of a clean talk", () => {
  const { waitsMs } = listen({ packetCount: 50, roundTripMs: 120 });
  expect(Math.max(...waitsMs.slice(12))).toBeLessThan(30);
});

test.each([
  ["first packets", (seq) => seq < 2],
  ["one packet in the middle", (seq) => seq === 25],
])("a talk whose %s came late does not delay the next talk", (_, isLate) => {
  const lateMs = (seq, talkIndex) => (talkIndex === 0 && isLate(seq) ? 70 : 0);
  const { waitsMs } = listen({ packetCount: 50, talkCount: 2, lateMs });
  expect(Math.max(...waitsMs.slice(50))).toBeLessThan(30);
});

test("the jitter of one talk is allowed for from the start of the next", () => {
  const lateMs = (seq, talkIndex) => (talkIndex === 0 && seq % 4 === 0 ? 60 : 0);
  expect(listen({ packetCount: 50, talkCount: 2, lateMs }).waitsMs[50]).toBeGreaterThan(60);
});

test("under jitter the buffer grows just enough", () => {
  const runs = Array.from({ length: 20 }, (_, seed) => {
    const noise = Array.from({ length: 200 }, (_, index) => (Bun.hash.murmur32v3(String(index), seed) % 61) - 30);
    return listen({ packetCount: 100, roundTripMs: 100, lateMs: (seq) => 100 + noise[2 * seq] + noise[2 * seq + 1] });
  });
  const waitsMs = runs.flatMap((run) => run.waitsMs).sort((a, b) => a - b);
  expect(waitsMs[Math.floor(waitsMs.length * 0.95)]).toBeWithin(140, 195);
  expect(runs.reduce((sum, run) => sum + run.concealedFrames, 0) / (20 * 500)).toBeLessThan(0.01);
});

test("after a stall every packet is played, and the delay is worked off", () => {
  const { waitsMs, decodedFrames } = listen({ packetCount: 400, lateMs: (seq) => (seq === 20 ? 2_000 : 0) });
  expect(decodedFrames).toBe(2_000);
  expect(waitsMs[20]).toBeGreaterThanOrEqual(2_000);
  expect(waitsMs.at(-1)).toBeLessThan(40);
});

test("a broadcast waits 300 ms, and after a stall skips to live", () => {
  const { waitsMs } = listen({ mode: "broadcast", packetCount: 200, lateMs: (seq) => (seq === 20 ? 5_000 : 0) });
  expect(waitsMs[0]).toBe(300);
  expect(waitsMs[72]).toBeLessThan(900);
  expect(waitsMs.at(-1)).toBeWithin(285, 315);
});

test.each([0.9995, 1.0005])(
  "over a 2 h broadcast, a speaker clock at %d times the sender's builds up no delay",
  (speakerRate) => {
    const { waitsMs, concealedFrames } = listen({ mode: "broadcast", packetCount: 72_000, speakerRate });
    expect(waitsMs.filter((waitMs) => waitMs < 280 || waitMs > 320)).toEqual([]);
    expect(concealedFrames).toBe(0);
  },
  60_000,
);

test.each([14, -14])("retiming by %d ms moves whole pitch periods, so the wave is unbroken", (excessMs) => {
  const retimed = retime(
    [0, 1, 2, 3, 4].map((frame) => hum(960, frame * 960)),
    excessMs,
  );
  expect(Math.sign(4_800 - retimed.length)).toBe(Math.sign(excessMs));
  const expected = hum(retimed.length);
  expect(Math.max(...retimed.map((sample, index) => Math.abs(sample - expected[index])))).toBeLessThan(0.001);
});
