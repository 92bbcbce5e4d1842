import { type Member, TALK_LIMITS, talkSchema, type UserId } from "@pushtalk/protocol";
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

export function standingOf(
  entry: TalkEntry,
  userId: UserId,
): "own" | "heard" | "missed" | "partly_missed" | "not_listened" {
  const { talk, playedMs } = entry;
  if (talk.speakerId === userId) return "own";
  if (wasPlayed(entry) || talk.heardBy.includes(userId)) return "heard";
  if (talk.mode === "broadcast") return "not_listened";
  return playedMs > 0 ? "partly_missed" : "missed";
}

export const isHeldByServer = ({ talk }: TalkEntry, serverNow: number) =>
  talk.mode === "ptt" && serverNow < Date.parse(talk.endedAt ?? talk.startedAt) + TALK_LIMITS.heldOnServerMs;

/** The other people who were in the group when it was spoken. */
export function audienceOf({ talk }: TalkEntry, members: readonly Member[]) {
  const heard = (member: Member) => talk.heardBy.includes(member.userId);
  const audience = members.filter(
    (member) => member.userId !== talk.speakerId && (member.joinedAt <= talk.startedAt || heard(member)),
  );
  return { heard: audience.filter(heard), notHeard: audience.filter((member) => !heard(member)) };
}
