import { canStartEmergency, type EventPayload, type GroupId, type UserId } from "@pushtalk/protocol";
import type { GroupAccess } from "../devices/state";
import { unavailable } from "../foundation/errors";
import { readClaim } from "./claims";
import type { Floor } from "./floor";
import { busy, emergencyForbidden, notYours } from "./refusals";
import type { TalkContext } from "./start";
import type { StoredTalk } from "./stored-talk";
import { refuseImpossibleStart } from "./upload-rules";

export type Speaker = GroupAccess & { groupId: GroupId; userId: UserId };

/** Describes an uploaded talk that the database has never seen, or throws if it may not be sent. */
export async function draftLateTalk(
  context: TalkContext,
  speaker: Speaker,
  request: EventPayload<"talk.upload">,
  floor: Floor,
): Promise<StoredTalk> {
  const { steady, floors } = context;
  const { groupId, userId: speakerId } = speaker;
  const { sessionId } = request;
  const claim = await readClaim(context, sessionId);
  if (claim && (claim.groupId !== groupId || claim.speakerId !== speakerId)) throw notYours();
  if (floor.talk?.sessionId === sessionId) throw unavailable();
  // The floor knows of a talk whose node died before writing it.
  const ending = floor.ended.find((past) => past.sessionId === sessionId);
  if (claim?.refusal && !ending) throw claim.refusal === "busy" ? busy() : emergencyForbidden();

  const hasAudio = request.payloads.length > 0 && request.fromSeq < (request.packetCount ?? Infinity);
  if (hasAudio) refuseImpossibleStart(request.steadyStartedAt, speaker.steadyJoinedAt, steady.now());
  const emergency =
    hasAudio &&
    request.emergency &&
    canStartEmergency(speaker) &&
    (await floors.apply(groupId, { type: "lateEmergency", sessionId, speakerId })).type === "done";

  const steadyStartedAt = Math.max(Math.min(request.steadyStartedAt, steady.now()), speaker.steadyJoinedAt);
  const startedAt = new Date(steadyStartedAt + steady.wallOffsetMs());
  return {
    id: sessionId,
    groupId,
    rev: 0,
    speakerId,
    speakerName: null,
    mode: "ptt",
    emergency,
    quality: speaker.audioQuality,
    follows: request.follows ?? null,
    durationMs: ending?.durationMs ?? 0,
    packetCount: ending?.nextSeq ?? 0,
    playedMs: {},
    startedAt,
    steadyStartedAt,
    endedAt: startedAt,
    endReason: ending?.reason ?? "silence",
    spooled: true,
    recipientIds: null,
  };
}
