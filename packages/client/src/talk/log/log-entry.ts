import {
  type GroupId,
  type Member,
  PACKET_MS,
  type SessionId,
  type Talk,
  talkSchema,
  type UserId,
} from "@pushtalk/protocol";
import { z } from "zod";

export const talkEntrySchema = z.object({
  talk: talkSchema,
  /** How much of it this device has played. */
  playedMs: z.number(),
  /** How much of that the server has been told of. */
  reportedMs: z.number().default(0),
  /** How much of its audio this device keeps. */
  storedMs: z.number(),
  storedBytes: z.number(),
  /** Its length when a replay last played all that could be had of it, if that was less than the whole. */
  playedOutMs: z.number().optional(),
});

export type TalkEntry = z.infer<typeof talkEntrySchema>;

/** A talk counts as heard only if all of it was played. A broadcast is joined at will, so any of it counts. */
export function wasPlayed({ talk, playedMs }: TalkEntry) {
  return talk.endedAt !== null && playedMs > 0 && (talk.mode === "broadcast" || playedMs >= talk.durationMs);
}

export function listeningStatusOf(
  entry: TalkEntry,
  userId: UserId,
): "own" | "heard" | "missed" | "partly_missed" | "not_listened" {
  const { talk, playedMs } = entry;
  if (talk.speakerId === userId) return "own";
  if (wasPlayed(entry) || talk.heardBy.includes(userId)) return "heard";
  if (talk.mode === "broadcast") return "not_listened";
  return playedMs > 0 ? "partly_missed" : "missed";
}

/** Talks are put in order by this, since the server's date may be set back between two of them. */
export const steadyStartOf = (talk: Talk) => talk.steadyStartedAt ?? Date.parse(talk.startedAt);

/** How far the talk's wall times, and the `at` of its packets, are ahead of the server's steady clock. */
export const wallOffsetOf = (talk: Talk) => Date.parse(talk.startedAt) - steadyStartOf(talk);

export const hadJoinedBy = (talk: Talk, member: Pick<Member, "joinedAt" | "steadyJoinedAt">) =>
  (member.steadyJoinedAt ?? Date.parse(member.joinedAt)) <= steadyStartOf(talk);

export const packetCountOf = (talk: Talk) => talk.packetCount ?? Math.ceil(talk.durationMs / PACKET_MS);

/** News of a talk comes by the floor and by the counter, in either order. Its audio only grows, and its end stands. */
export function mergeTalks(known: Talk, told: Talk): Talk {
  const [older, newer] = (told.rev ?? -1) >= (known.rev ?? -1) ? [known, told] : [told, known];
  const durationMs = Math.max(known.durationMs, told.durationMs);
  return {
    ...newer,
    durationMs,
    heardBy: newer.durationMs < durationMs ? [] : newer.heardBy,
    packetCount: Math.max(packetCountOf(known), packetCountOf(told)),
    endedAt: newer.endedAt ?? older.endedAt,
    complete: known.complete || told.complete,
  };
}

/**
 * Gives a group's talks that the user has yet to hear in full, oldest first. It leaves out those that are about to play,
 * and those of which no more can be had.
 */
export function missedTalksOf(
  entries: readonly TalkEntry[],
  groupId: GroupId | undefined,
  userId: UserId,
  queuedIds: readonly SessionId[],
) {
  const isMissed = (entry: TalkEntry) => ["missed", "partly_missed"].includes(listeningStatusOf(entry, userId));
  return entries
    .filter((entry) => entry.talk.groupId === groupId && isMissed(entry) && isPlayable(entry))
    .filter(({ talk, playedOutMs }) => !queuedIds.includes(talk.id) && playedOutMs !== talk.durationMs)
    .reverse();
}

/** The device or the server has some of its audio. */
export const isPlayable = ({ talk, storedMs }: TalkEntry) =>
  talk.mode === "ptt" && (storedMs > 0 || talk.spooled !== false);

/** The other people who were in the group when it was spoken. */
export function audienceOf({ talk }: TalkEntry, members: readonly Member[]) {
  const heard = (member: Member) => talk.heardBy.includes(member.userId);
  const audience = members.filter(
    (member) => member.userId !== talk.speakerId && (hadJoinedBy(talk, member) || heard(member)),
  );
  return { heard: audience.filter(heard), notHeard: audience.filter((member) => !heard(member)) };
}
