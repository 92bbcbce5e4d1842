import { Application, createDecoder, createEncoder, Signal } from "libopus-wasm";
import { FRAME_SAMPLES, MAX_FRAME_BYTES, SAMPLE_RATE_HZ } from "./codec";
import type { OpusDecoder, OpusEncoder } from "./codec";

export async function openEncoder(): Promise<OpusEncoder> {
  // cpp/VoiceCodec.cpp makes the same settings for phones.
  const encoder = await createEncoder({
    sampleRate: SAMPLE_RATE_HZ,
    channels: 1,
    frameSize: FRAME_SAMPLES,
    application: Application.Voip,
    signal: Signal.Voice,
    vbr: true,
    vbrConstraint: true,
    complexity: 10,
    bitrate: 24_000,
  });
  return {
    reset(bitrateBps) {
      encoder.reset();
      encoder.setBitrate(bitrateBps);
    },
    encode: (frame) => encoder.encodeFloat(frame, { maxPacketBytes: MAX_FRAME_BYTES }),
  };
}

export async function openDecoder(): Promise<OpusDecoder> {
  const decoder = await createDecoder({ sampleRate: SAMPLE_RATE_HZ, channels: 1, maxFrameSize: FRAME_SAMPLES });
  return {
    reset: () => decoder.reset(),
    decode(frame) {
      // libopus itself refuses a longer frame, which would not fit.
      const samples = decoder.decodeFloat(frame);
      if (samples.length !== FRAME_SAMPLES) throw new RangeError("The Opus frame is not 20 ms long");
      return samples;
    },
    conceal: () => decoder.decodePacketLossFloat(FRAME_SAMPLES),
  };
}
