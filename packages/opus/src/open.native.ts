import type { OpusDecoder, OpusEncoder } from "./codec";
import { decoderOn, encoderOn } from "./module-codec";
import { requireOpusModule } from "./NativePushTalkOpus";

export async function openEncoder(): Promise<OpusEncoder> {
  return encoderOn(requireOpusModule());
}

export async function openDecoder(): Promise<OpusDecoder> {
  return decoderOn(requireOpusModule());
}
