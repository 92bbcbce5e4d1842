// cpp/VoiceCodec.h holds the same figures for phones.
export const SAMPLE_RATE_HZ = 48_000;
/** One frame is 20 ms of mono. */
export const FRAME_SAMPLES = 960;
export const MAX_FRAME_BYTES = 400;

/** Long-lived: open it once and reset it for each talk. Returned arrays are the caller's to keep. */
export interface OpusEncoder {
  reset(bitrateBps: number): void;
  /** Takes exactly `FRAME_SAMPLES` samples, and returns at most `MAX_FRAME_BYTES`. */
  encode(frame: Float32Array): Uint8Array;
}

/** Long-lived: open it once and reset it for each talk. Returned arrays are the caller's to keep. */
export interface OpusDecoder {
  reset(): void;
  /** Returns exactly `FRAME_SAMPLES` samples. Throws on a frame that is undecodable or not 20 ms long. */
  decode(frame: Uint8Array): Float32Array;
  /** Makes up `FRAME_SAMPLES` samples in place of a lost frame. */
  conceal(): Float32Array;
}
