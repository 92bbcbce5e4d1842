import { FRAME_MS, Refusal, TALK_LIMITS } from "@pushtalk/protocol";
import { talkOver } from "./refusals";
import { type CheckedPacket, measureFrames, type StoredFrames } from "./spool";
import { isComplete, type StoredTalk } from "./stored-talk";

/** A device only estimates the server's clock, and live audio may run this far ahead of it too. */
const CLOCK_SLACK_MS = TALK_LIMITS.burstMs;
const LIVE_RETRY_MS = 1_000;

export type UploadTarget = Pick<StoredTalk, "mode" | "endReason" | "packetCount" | "durationMs" | "spooled">;

export interface Upload {
  packets: CheckedPacket[];
  /** The speaker has let go, and the talk has this many packets in all. */
  packetCount?: number;
}

export interface UploadPlan extends Pick<UploadTarget, "endReason" | "packetCount" | "durationMs"> {
  /** The packets to store. */
  fresh: CheckedPacket[];
  storedSeq: number;
  /** It is the answer, once what could be taken has been stored. */
  refusal?: Refusal;
}

/** Decides what an upload adds to a talk. A talk that is on the air or complete can only be mended inside its length. */
export function planUpload(talk: UploadTarget, stored: StoredFrames, upload: Upload): UploadPlan {
  const { endReason } = talk;
  const mayGrow = endReason === "silence";
  const hasLeftSpool = isComplete(talk) && !talk.spooled;
  const offered = upload.packets.filter(({ seq }) => seq < (upload.packetCount ?? Infinity));
  const fresh = hasLeftSpool
    ? []
    : offered.filter(({ seq }) => !stored.has(seq) && (mayGrow || seq < talk.packetCount));

  const after = measureFrames(new Map([...stored, ...fresh.map(({ seq, frameCount }) => [seq, frameCount] as const)]));
  const storedSeq = hasLeftSpool ? talk.packetCount : after.storedSeq;
  const addedFrames = fresh.reduce((sum, { seq, frameCount }) => sum + (seq < talk.packetCount ? 0 : frameCount), 0);
  const plan = {
    fresh,
    storedSeq,
    packetCount: Math.max(talk.packetCount, after.packetCount),
    durationMs: Math.max(talk.durationMs + addedFrames * FRAME_MS, after.durationMs),
    endReason: mayGrow && storedSeq >= (upload.packetCount ?? Infinity) ? "released" : endReason,
  } as const;

  // While there is a hole, the answer points the speaker to it first.
  const wantedCount = upload.packetCount ?? (offered.at(-1)?.seq ?? -1) + 1;
  if (mayGrow || wantedCount <= talk.packetCount || storedSeq < talk.packetCount) return plan;
  if (endReason) return { ...plan, refusal: talkOver(endReason, talk.packetCount) };
  // The floor will be free soon if its speaker sends no more frames, and the rest can then go up as late audio.
  return fresh.length > 0 ? plan : { ...plan, refusal: Refusal.rateLimited(LIVE_RETRY_MS) };
}

/** Throws unless a member who joined then can have spoken then, and it is not too old to deliver. */
export function refuseImpossibleStart(steadyStartedAt: number, steadyJoinedAt: number, now: number) {
  if (steadyStartedAt > now + CLOCK_SLACK_MS) throw new Refusal("invalid", "steadyStartedAt lies in the future.");
  if (steadyStartedAt <= now - TALK_LIMITS.longestSpooledMs) throw new Refusal("late", "That talk is too old to send.");
  if (steadyStartedAt < steadyJoinedAt - CLOCK_SLACK_MS)
    throw new Refusal("forbidden", "That talk was spoken before you joined.");
}

interface Span {
  steadyStartedAt: number;
  durationMs: number;
}

/**
 * Nobody can have spoken for longer than the time that has passed since any of their talks began. Gives how long it is
 * until that holds with this talk among the others, so the talk of a second device only has to wait.
 */
export function waitForRealTimeMs(talk: Span, others: Span[], now: number) {
  let spokenMs = 0;
  let waitMs = 0;
  for (const span of [talk, ...others].sort((a, b) => b.steadyStartedAt - a.steadyStartedAt)) {
    spokenMs += span.durationMs;
    if (span.steadyStartedAt <= talk.steadyStartedAt)
      waitMs = Math.max(waitMs, span.steadyStartedAt + spokenMs - now - CLOCK_SLACK_MS);
  }
  return waitMs;
}
