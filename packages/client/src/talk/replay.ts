import { type AudioPacket, unpackFrames } from "@pushtalk/protocol";
import type { Decoder } from "../ports";
import { LEAD_MS, type Output } from "./output";
import { decodeOrConceal } from "./playout";
import { joinSamples } from "./samples";

const PACKETS_AT_ONCE = 15;

/** Plays a recording, decoding a little ahead of the speaker. A flush of the output stops it. */
export function startReplay(
  output: Output,
  decoder: Decoder,
  packets: readonly AudioPacket[],
  onEnd: (played: boolean) => void,
) {
  const waiting = [...packets];
  let queuedBatches = 0;
  let over = false;

  function queueBatch() {
    if (waiting.length === 0) return;
    for (const { payload } of waiting.splice(0, PACKETS_AT_ONCE)) {
      const frames = (unpackFrames(payload) ?? []).map((frame) => decodeOrConceal(decoder, frame));
      if (frames.length > 0) output.add(joinSamples(frames), queuedBatches > 0 ? 0 : output.positionMs() + 3 * LEAD_MS);
    }
    queuedBatches++;
    output.afterQueued((played) => {
      if (over) return;
      if (played) queueBatch();
      over = !played || --queuedBatches === 0;
      if (over) onEnd(played);
    });
  }

  if (waiting.length === 0) return onEnd(false);
  decoder.reset();
  queueBatch();
  queueBatch();
}
