import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { planUpload, waitForRealTimeMs } from "./upload-rules";

test("under any uploads a talk only grows, holds each packet once, and stays as long as it was once complete", async () => {
  const reason = fc.constantFrom("silence", "silence", "released", "cut_off", null);
  const upload = fc.record({ fromSeq: fc.nat(12), count: fc.nat(8), packetCount: fc.option(fc.nat(20), { freq: 2 }) });
  await fc.assert(
    fc.property(reason, fc.nat(6), fc.array(upload), (endReason, relayed, uploads) => {
      let talk = { mode: "ptt", spooled: true, endReason, packetCount: relayed, durationMs: relayed * 100 };
      const stored = new Map();
      for (const { fromSeq, count, packetCount } of uploads) {
        const packets = Array.from({ length: count }, (_, at) => ({ seq: fromSeq + at, frameCount: 5 }));
        const request = { packets, packetCount: packetCount ?? undefined };
        const plan = planUpload(talk, stored, request);
        for (const { seq } of plan.fresh) {
          expect([stored.has(seq), seq < plan.packetCount]).toEqual([false, true]);
          stored.set(seq, 5);
        }
        expect([...Array(plan.storedSeq + 1).keys()].filter((seq) => !stored.has(seq))).toEqual([plan.storedSeq]);
        expect(plan.durationMs).toBeWithin(Math.max(talk.durationMs, stored.size * 100), plan.packetCount * 100 + 1);
        if (talk.endReason === "silence") expect(plan.refusal).toBeUndefined();
        else expect([plan.endReason, plan.packetCount]).toEqual([talk.endReason, talk.packetCount]);

        talk = { ...talk, ...plan };
        expect(planUpload(talk, stored, request)).toMatchObject({ fresh: [], durationMs: plan.durationMs });
      }
    }),
    { seed: 11, numRuns: 500 },
  );
});

test("in whatever order talks are sent, no stretch up to now holds more speech than time", async () => {
  const now = 100_000;
  const span = fc.record({ steadyStartedAt: fc.nat(now), durationMs: fc.nat(30_000) });
  await fc.assert(
    fc.property(fc.array(span, { minLength: 10, maxLength: 30 }), (spans) => {
      const taken = [];
      for (const one of spans) {
        const waitMs = waitForRealTimeMs(one, taken, now);
        expect(waitForRealTimeMs(one, taken, now + waitMs)).toBe(0);
        if (waitMs === 0) taken.push(one);
      }
      for (const { steadyStartedAt: from } of taken) {
        const spokenMs = taken.reduce((sum, one) => sum + (one.steadyStartedAt >= from ? one.durationMs : 0), 0);
        expect(spokenMs).toBeLessThanOrEqual(now - from + 6_000);
      }
    }),
    { seed: 5 },
  );
});
