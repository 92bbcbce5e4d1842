import {
  type ErrorDetail,
  isKnown,
  PACKET_MS,
  type SessionId,
  type TalkEndReason,
  talkEndReasonSchema,
} from "@pushtalk/protocol";
import type { Cue } from "../ports";
import type { TalkKind, UplinkOutcome } from "./uplink";

/** What the speaker is told about their last press. */
export type TalkNotice =
  | { type: "busy" }
  | { type: "channel_free" }
  | { type: "offline" }
  | { type: "off_duty" }
  | { type: "microphone_ready" }
  | { type: "microphone_denied" }
  | { type: "microphone_failed" }
  /** Let go before the go-ahead tone. */
  | { type: "too_short" }
  | { type: "refused"; error: ErrorDetail }
  | { type: "sent"; sessionId: SessionId; kind: TalkKind }
  | {
      type: "cut_short";
      sessionId: SessionId;
      kind: TalkKind;
      why: Exclude<TalkEndReason, "released"> | "link_lost" | "unknown";
      deliveredMs: number;
      spokenMs: number;
    };

export function noticeOf(
  outcome: UplinkOutcome,
  talk: { sessionId: SessionId; kind: TalkKind; spokenMs: number },
): TalkNotice {
  if (outcome.type === "refused") {
    return outcome.error.code === "busy" ? { type: "busy" } : { type: "refused", error: outcome.error };
  }
  const reason =
    outcome.type === "lost" ? "link_lost" : isKnown(talkEndReasonSchema, outcome.reason) ? outcome.reason : "unknown";
  // The last packet may be short, and a broadcast skips to live by design.
  const isWhole = talk.kind === "broadcast" || outcome.deliveredMs > talk.spokenMs - PACKET_MS;
  if (reason === "released" && isWhole) return { type: "sent", sessionId: talk.sessionId, kind: talk.kind };
  const why = reason === "released" ? "link_lost" : reason;
  return { type: "cut_short", ...talk, why, deliveredMs: Math.min(outcome.deliveredMs, talk.spokenMs) };
}

/** Some or all of what was said did not go out. */
export const isBadNews = ({ type }: TalkNotice) => type === "cut_short" || type === "busy" || type === "refused";

/** Someone with the phone in a pocket gets the notice by ear. */
export function cueOf(notice: TalkNotice): Cue | undefined {
  switch (notice.type) {
    case "busy":
    case "off_duty":
    case "refused":
    case "microphone_failed":
      return "busy";
    case "offline":
      return "link_lost";
    case "channel_free":
      return "channel_free";
    case "sent":
      return "ended";
    case "cut_short":
      if (notice.why === "link_lost" || notice.why === "silence") return "link_lost";
      // An emergency has its own alarm.
      return notice.why === "preempted" ? undefined : "ended";
    default:
      return undefined;
  }
}
