import assert from "node:assert/strict";
import { FRAME_SAMPLES, MAX_FRAME_BYTES } from "../src/codec";
import type { OpusDecoder, OpusEncoder } from "../src/codec";
import { bitrateBps, BITRATES_BPS, join, level, PITCH_HZ, pitchHz, vowelFrames } from "./signals";

export type Checks = Record<string, () => void>;

const vowel = vowelFrames();

// An Opus frame's first byte gives its length and layout (RFC 6716, section 3.1).
const BAD_FRAMES = {
  "an empty frame": [],
  "a malformed frame": [0x0b, 0xff, 0xff],
  "a 10 ms frame": [0x00, 0x12, 0x34],
  "a 40 ms frame": [0x10, 0x12, 0x34],
};

export function encodeVowel(encoder: OpusEncoder, targetBps: number): Uint8Array[] {
  encoder.reset(targetBps);
  return vowel.map((frame) => encoder.encode(frame));
}

function decodeAll(decoder: OpusDecoder, frames: Uint8Array[]): Float32Array {
  decoder.reset();
  return join(frames.map((frame) => decoder.decode(frame)));
}

function assertNear(actual: number, expected: number, tolerance: number): void {
  assert.ok(Math.abs(actual / expected - 1) <= tolerance, `${actual} is not within ${tolerance * 100}% of ${expected}`);
}

export function roundTripChecks(encoder: OpusEncoder, decoder: OpusDecoder): Checks {
  const checks: Checks = {};
  for (const targetBps of BITRATES_BPS) {
    checks[`a vowel keeps its length, pitch and level at ${targetBps} bps`] = () => {
      const heard = decodeAll(decoder, encodeVowel(encoder, targetBps));
      assert.equal(heard.length, vowel.length * FRAME_SAMPLES);
      assertNear(pitchHz(heard), PITCH_HZ, 0.01);
      assertNear(level(heard), level(join(vowel)), 0.2);
    };
  }
  return checks;
}

/** Two libopus versions need not agree byte for byte, but other settings show in the first byte or the size. */
export function sameSettingsChecks(one: OpusEncoder, other: OpusEncoder): Checks {
  const checks: Checks = {};
  for (const targetBps of BITRATES_BPS) {
    checks[`the same modes and sizes at ${targetBps} bps`] = () => {
      const [frames, otherFrames] = [encodeVowel(one, targetBps), encodeVowel(other, targetBps)];
      const modes = (of: Uint8Array[]) => new Set(of.map((frame) => frame[0]));
      assert.deepEqual(modes(frames), modes(otherFrames));
      assertNear(bitrateBps(frames), bitrateBps(otherFrames), 0.01);
    };
  }
  return checks;
}

/** What src/codec.ts promises. Both implementations are held to it. */
export function contractChecks(encoder: OpusEncoder, decoder: OpusDecoder): Checks {
  const checks: Checks = {
    ...roundTripChecks(encoder, decoder),
    "a frame never exceeds the size limit, whatever the bitrate": () => {
      const sizes = encodeVowel(encoder, 500_000).map((frame) => frame.length);
      assert.equal(Math.max(...sizes), MAX_FRAME_BYTES);
    },
    "a reset leaves nothing of the talk before": () => {
      const frames = encodeVowel(encoder, 24_000);
      const heard = decodeAll(decoder, frames);
      decodeAll(decoder, encodeVowel(encoder, 48_000));
      assert.deepEqual(encodeVowel(encoder, 24_000), frames);
      assert.deepEqual(decodeAll(decoder, frames), heard);
    },
    "a frame may be a view into a packet": () => {
      const frames = encodeVowel(encoder, 24_000);
      const views = frames.map((frame) => Uint8Array.of(0xff, ...frame, 0xff).subarray(1, -1));
      assert.deepEqual(decodeAll(decoder, views), decodeAll(decoder, frames));
    },
    "concealment carries the voice on": () => {
      const lastLevel = level(decodeAll(decoder, encodeVowel(encoder, 24_000)).subarray(-FRAME_SAMPLES));
      const concealed = decoder.conceal();
      assert.equal(concealed.length, FRAME_SAMPLES);
      assertNear(level(concealed), lastLevel, 0.5);
    },
    "concealment before any frame is silence": () => {
      decoder.reset();
      assert.deepEqual(decoder.conceal(), new Float32Array(FRAME_SAMPLES));
    },
    "the encoder refuses a frame of another length": () => {
      for (const length of [0, FRAME_SAMPLES / 2, FRAME_SAMPLES + 1]) {
        assert.throws(() => encoder.encode(new Float32Array(length)));
      }
    },
  };
  for (const targetBps of BITRATES_BPS) {
    checks[`the encoder honours ${targetBps} bps`] = () => {
      // A variable bitrate may stay well under its target on a steady sound, but hardly over it.
      const actualBps = bitrateBps(encodeVowel(encoder, targetBps));
      assert.ok(actualBps > 0.7 * targetBps && actualBps < 1.1 * targetBps, `it made ${actualBps} bps`);
    };
  }
  for (const [name, bytes] of Object.entries(BAD_FRAMES)) {
    checks[`the decoder refuses ${name}, and carries on`] = () => {
      assert.throws(() => decoder.decode(Uint8Array.from(bytes)));
      const heard = join(encodeVowel(encoder, 24_000).map((frame) => decoder.decode(frame)));
      assertNear(pitchHz(heard), PITCH_HZ, 0.01);
    };
  }
  return checks;
}
