import type { OpusDecoder, OpusEncoder } from "./codec";
import type { Spec } from "./NativePushTalkOpus";

// The module reads whole ArrayBuffers, while a frame is often a view into a larger one. So each is copied first.

export function encoderOn(module: Spec): OpusEncoder {
  const id = module.createEncoder();
  return {
    reset: (bitrateBps) => module.resetEncoder(id, bitrateBps),
    encode: (frame) => new Uint8Array(module.encode(id, new Float32Array(frame).buffer)),
  };
}

export function decoderOn(module: Spec): OpusDecoder {
  const id = module.createDecoder();
  return {
    reset: () => module.resetDecoder(id),
    decode: (frame) => new Float32Array(module.decode(id, new Uint8Array(frame).buffer)),
    conceal: () => new Float32Array(module.conceal(id)),
  };
}
