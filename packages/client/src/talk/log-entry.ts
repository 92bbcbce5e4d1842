import { type Member, type Talk, TALK_LIMITS, talkSchema, type UserId } from "@pushtalk/protocol";
import { z } from "zod";

export const talkEntrySchema = z.object({
  talk: talkSchema,
  /** How much of it this device has played. */
  playedMs: z.number(),
  /** How much of its audio this device keeps. */
  storedMs: z.number(),
  storedBytes: z.number(),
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

export function isHeldByServer({ talk }: TalkEntry, steadyNow: number) {
  const steadyEndedAt = Date.parse(talk.endedAt ?? talk.startedAt) - wallOffsetOf(talk);
  return talk.mode === "ptt" && steadyNow < steadyEndedAt + TALK_LIMITS.heldOnServerMs;
}

/** The other people who were in the group when it was spoken. */
export function audienceOf({ talk }: TalkEntry, members: readonly Member[]) {
  const heard = (member: Member) => talk.heardBy.includes(member.userId);
  const audience = members.filter(
    (member) => member.userId !== talk.speakerId && (hadJoinedBy(talk, member) || heard(member)),
  );
  return { heard: audience.filter(heard), notHeard: audience.filter((member) => !heard(member)) };
}
