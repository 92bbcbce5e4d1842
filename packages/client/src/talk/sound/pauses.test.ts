import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { sharpestBendOf } from "@pushtalk/testing/compare-speeded";
import { joined, piecesOf, voice, withRoadNoise } from "@pushtalk/testing/voices";
import { createPauseTrimmer } from "./pauses";
import { hum, oddPackets, peakOf, SEEDED, silence, twoSentences } from "./sound.fixture";

function trimmed(packets, shouldTrim = true) {
  const trimPauses = createPauseTrimmer();
  const played = packets.map((packet) => joined(trimPauses(piecesOf(packet, 960), shouldTrim)));
  // The last packet of a run that is left out plays with the next one.
  const lost = [...played.keys()].filter((seq) => played[seq].length === 0 && !played[seq + 1]?.length);
  return { sound: joined(played), lost };
}

test.each([
  ["in a quiet room", { levelDb: -20 }],
  ["in a truck", { levelDb: -20, noiseDb: -30 }],
  ["who is very quiet", { levelDb: -45, noiseDb: -70 }],
  ["who is very quiet, in a truck", { levelDb: -45, noiseDb: -57, pitch: 1.8 }],
])("a speaker %s loses their long pause, and none of their speech", async (_, conditions) => {
  const { clean, packets } = await twoSentences(conditions);
  const { lost } = trimmed(packets);
  expect(lost.length).toBeGreaterThanOrEqual(22);
  // At least 90 ms of silence stays on each side of the speech, as the gap.
  const nearLost = lost.map((seq) => clean.subarray(48 * Math.max(0, 100 * seq - 90), 48 * (100 * seq + 190)));
  expect(peakOf(joined(nearLost))).toBeLessThan(peakOf(clean) / 100);
});

test("a long, weak hiss is kept although the road is 15 dB louder", () => {
  const before = joined([...piecesOf(voice()), silence(1_000)]);
  const sound = withRoadNoise(joined([before, hum(500, 5_500, 0.008), silence(1_000)]), -30);
  const hissSeq = before.length / 4_800;
  const { lost } = trimmed(piecesOf(sound));
  expect(lost).toContain(hissSeq - 3);
  expect(lost.filter((seq) => seq >= hissSeq - 1 && seq <= hissSeq + 5)).toEqual([]);
});

test("the packet before a word is played, in case the word began in it", () => {
  const faintStart = hum(100, 300, 0.00005);
  const { sound } = trimmed(piecesOf(joined([silence(1_000), faintStart, hum(100, 300)])));
  expect(sound.length).toBe(4 * 4_800);
  expect(sound.subarray(-8_400, -4_800)).toEqual(faintStart.subarray(1_200));
});

test("a held note is not taken for noise", () => {
  const sound = joined([voice().subarray(0, 96_000), hum(6_000, 200, 0.15)]);
  expect(trimmed(piecesOf(sound)).lost.filter((seq) => seq >= 20)).toEqual([]);
});

test("the noise joins up without a click where a pause was cut", () => {
  const speech = voice();
  const engine = hum(8_000, 43, 0.02);
  const sound = joined([speech, silence(2_000), hum(500, 150)]).map((sample, index) => sample + engine[index]);
  const { sound: played, lost } = trimmed(piecesOf(sound));
  expect(lost.length).toBeGreaterThan(15);
  const cutAt = lost[0] * 4_800;
  expect(sharpestBendOf(played.subarray(cutAt - 100, cutAt + 2_000))).toBeLessThan(0.001);
});

test("nothing is trimmed unless it is asked for", async () => {
  const { packets } = await twoSentences({});
  expect(trimmed(packets, false).sound).toEqual(joined(packets));
});

test("any packets come out no longer or louder, and none at full scale is lost", async () => {
  await fc.assert(
    fc.property(oddPackets([0, 960, 2_880, 4_800]), (packets) => {
      const { sound, lost } = trimmed(packets);
      expect(sound.length).toBeLessThanOrEqual(joined(packets).length);
      expect(peakOf(sound)).toBeLessThanOrEqual(peakOf(joined(packets)));
      expect(lost.filter((seq) => packets[seq][1] === 1)).toEqual([]);
    }),
    SEEDED,
  );
});
