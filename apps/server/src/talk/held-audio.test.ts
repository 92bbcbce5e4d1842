import { expect, test } from "bun:test";
import { createTestClock } from "@pushtalk/testing/clock";
import { createHeldAudio } from "./held-audio";

test("past its cap the oldest talks go, and the newest stay whole", async () => {
  const held = createHeldAudio(
    { clock: createTestClock({ frozen: true }), peers: { ask: async () => [], answer() {} } },
    10_000,
  );
  for (let talk = 0; talk < 10; talk++) {
    for (let seq = 0; seq < 4; seq++) held.hold("group", `talk ${talk}`, { seq, payload: "A".repeat(400) });
  }
  const kept = await Promise.all(Array.from({ length: 10 }, (_, talk) => held.read("group", `talk ${talk}`)));
  expect(kept.slice(0, 5).flat()).toEqual([]);
  expect(kept.slice(-4).map((packets) => packets.length)).toEqual([4, 4, 4, 4]);
});
