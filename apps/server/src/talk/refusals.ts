import { type AudioPacket, Refusal, type TalkEndReason, unpackFrames } from "@pushtalk/protocol";
import type { CheckedPacket } from "./spool";

export const notYours = () => new Refusal("forbidden", "That talk is someone else's.");
export const busy = () => new Refusal("busy", "Channel busy.");
export const emergencyForbidden = () => new Refusal("forbidden", "That emergency talk is not allowed in this group.");
export const talkOver = (reason: TalkEndReason, nextSeq: number) =>
  new Refusal("ended", "That talk is over.", { reason, nextSeq });

export function checkPacket({ seq, payload }: AudioPacket): CheckedPacket {
  const frames = unpackFrames(payload);
  if (!frames) throw new Refusal("invalid", "The payload is oversized or badly framed.");
  return { seq, payload, frameCount: frames.length };
}
