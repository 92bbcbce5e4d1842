import { FRAME_SAMPLES, FRAMES_PER_PACKET, packFrames } from "@pushtalk/protocol";
import type { Encoder } from "../../ports";
import { SAMPLES_PER_MS } from "./samples";

/** The encoder holds this much back, so the last syllable needs as much silence behind it. */
const LOOKAHEAD_SAMPLES = 7 * SAMPLES_PER_MS;

/** Turns the microphone's samples, in pieces of any size, into the packets of one talk. */
export function createPacketizer(
  encoder: Encoder,
  bitrateBps: number,
  onPacket: (payload: string, lastFrame: Float32Array) => void,
) {
  const frame = new Float32Array(FRAME_SAMPLES);
  let filled = 0;
  let encoded: Uint8Array[] = [];
  encoder.reset(bitrateBps);

  function sendEncoded() {
    const payload = packFrames(encoded);
    encoded = [];
    onPacket(payload, frame);
  }

  function add(samples: Float32Array) {
    for (let offset = 0; offset < samples.length;) {
      const piece = samples.subarray(offset, offset + FRAME_SAMPLES - filled);
      frame.set(piece, filled);
      filled += piece.length;
      offset += piece.length;
      if (filled < FRAME_SAMPLES) return;
      filled = 0;
      encoded.push(encoder.encode(frame));
      if (encoded.length === FRAMES_PER_PACKET) sendEncoded();
    }
  }

  return {
    add,
    finish() {
      add(new Float32Array(LOOKAHEAD_SAMPLES));
      if (filled > 0) add(new Float32Array(FRAME_SAMPLES - filled));
      if (encoded.length > 0) sendEncoded();
    },
  };
}
