import {
  type ErrorDetail,
  isKnown,
  type SessionId,
  type TalkEnding,
  type TalkEndReason,
  talkEndReasonSchema,
} from "@pushtalk/protocol";
import type { Cue } from "../../ports";
import type { TalkKind } from "./uplink";

export type CutReason = Exclude<TalkEndReason, "released" | "silence"> | "link_lost" | "app_closed" | "unknown";

/** What the speaker is told about their last press. */
export type TalkNotice =
  | { type: "busy" }
  | { type: "channel_free" }
  | { type: "offline" }
  | { type: "off_duty" }
  | { type: "microphone_ready" }
  | { type: "microphone_denied" }
  | { type: "microphone_failed" }
  /** The microphone gave no sound from the talk's start to its end. */
  | { type: "no_sound" }
  /** The user let go before the go-ahead tone. */
  | { type: "too_short" }
  | { type: "refused"; error: ErrorDetail }
  /** Listeners missed `lostMs` of a broadcast. A talk loses nothing. */
  | { type: "sent"; sessionId: SessionId; kind: TalkKind; lostMs?: number }
  /** The talk is on the device, and goes out when the link allows. */
  | { type: "waiting"; sessionId: SessionId }
  /** A talk that was waiting has gone out. */
  | { type: "delivered"; sessionId: SessionId; spokenMs: number }
  /** The talk was refused after the user had spoken, and is kept among the failed actions. */
  | { type: "not_sent"; sessionId: SessionId; error: ErrorDetail | null; deliveredMs: number; spokenMs: number }
  | { type: "cut_short"; sessionId: SessionId; kind: TalkKind; why: CutReason; deliveredMs: number; spokenMs: number };

export const refusalNotice = (error: ErrorDetail): TalkNotice =>
  error.code === "busy" ? { type: "busy" } : { type: "refused", error };

export function cutReasonOf(reason: TalkEnding["reason"]): CutReason {
  if (!isKnown(talkEndReasonSchema, reason)) return "unknown";
  return reason === "released" || reason === "silence" ? "link_lost" : reason;
}

/** Some or all of what was said will not go out. */
export const isBadNews = ({ type }: TalkNotice) => ["cut_short", "busy", "refused", "not_sent"].includes(type);

/** Someone with the phone in a pocket gets the notice by ear. */
export function cueOf(notice: TalkNotice): Cue | undefined {
  switch (notice.type) {
    case "busy":
    case "off_duty":
    case "refused":
    case "not_sent":
    case "microphone_failed":
      return "busy";
    case "offline":
      return "link_lost";
    case "channel_free":
    case "waiting":
    case "delivered":
    case "no_sound":
      return notice.type;
    case "sent":
      return notice.lostMs ? "link_lost" : "ended";
    case "cut_short":
      if (notice.why === "link_lost" || notice.why === "app_closed") return "link_lost";
      // An emergency has its own alarm.
      return notice.why === "preempted" ? undefined : "ended";
    default:
      return undefined;
  }
}
