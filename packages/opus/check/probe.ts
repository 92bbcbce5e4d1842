import { dlopen } from "bun:ffi";
import { FRAME_SAMPLES } from "../src/codec";
import type { Spec } from "../src/NativePushTalkOpus";

/** The module's interface over its compiled codec, with Bun's FFI in the place of JSI. */
export function loadProbe(libraryPath: string): Spec {
  const { symbols } = dlopen(libraryPath, {
    createEncoder: { args: [], returns: "i32" },
    resetEncoder: { args: ["i32", "i32"], returns: "i32" },
    encode: { args: ["i32", "ptr", "u32", "ptr"], returns: "i32" },
    createDecoder: { args: [], returns: "i32" },
    resetDecoder: { args: ["i32"], returns: "i32" },
    decode: { args: ["i32", "ptr", "u32", "ptr"], returns: "i32" },
    conceal: { args: ["i32", "ptr"], returns: "i32" },
  });
  const output = new Uint8Array(FRAME_SAMPLES * Float32Array.BYTES_PER_ELEMENT);
  const takeOutput = (size: number) => output.buffer.slice(0, checked(size));
  return {
    createEncoder: () => checked(symbols.createEncoder()),
    resetEncoder: (id, bitrateBps) => checked(symbols.resetEncoder(id, bitrateBps)),
    encode: (id, samples) => takeOutput(symbols.encode(id, new Uint8Array(samples), samples.byteLength, output)),
    createDecoder: () => checked(symbols.createDecoder()),
    resetDecoder: (id) => checked(symbols.resetDecoder(id)),
    decode: (id, frame) => takeOutput(symbols.decode(id, new Uint8Array(frame), frame.byteLength, output)),
    conceal: (id) => takeOutput(symbols.conceal(id, output)),
  };
}

function checked(result: number): number {
  if (result < 0) throw new Error("The native codec threw");
  return result;
}
