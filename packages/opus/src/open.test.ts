import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { contractChecks, encodeVowel } from "../check/contract";
import { FRAME_SAMPLES, MAX_FRAME_BYTES } from "./codec";
import { openDecoder, openEncoder } from "./index";

const encoder = await openEncoder();
const decoder = await openDecoder();

for (const [name, check] of Object.entries(contractChecks(encoder, decoder))) test(name, check, 60_000);

test("two decoders do not disturb each other", async () => {
  const other = await openDecoder();
  const frames = encodeVowel(encoder, 24_000).slice(0, 10);
  decoder.reset();
  for (const frame of frames) expect(other.decode(frame)).toEqual(decoder.decode(frame));
});

test("any bytes either throw or give one frame of finite samples", async () => {
  let decodedCount = 0;
  await fc.assert(
    fc.property(fc.uint8Array({ maxLength: MAX_FRAME_BYTES, size: "max" }), (bytes) => {
      let samples;
      try {
        samples = decoder.decode(bytes);
      } catch {
        return true;
      }
      decodedCount++;
      return samples.length === FRAME_SAMPLES && samples.every(Number.isFinite);
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(decodedCount).toBeGreaterThan(0);
});
