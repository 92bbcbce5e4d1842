import { createKeyedMutex, type GroupId, SAMPLE_RATE, type SessionId, type Talk } from "@pushtalk/protocol";
import { and, desc, eq, isNotNull, isNull, lt, min, or } from "drizzle-orm";
import { users } from "../accounts/tables";
import type { Context } from "../foundation/context";
import { isoOrNull, toPage } from "../foundation/db/columns";
import type { Database } from "../foundation/db/database";
import { isDatabaseOutage, isForeignKeyViolation } from "../foundation/db/errors";
import { notFound } from "../foundation/errors";
import type { MembershipRow } from "../memberships/tables";
import type { EndedTalk, LiveTalk } from "./floor";
import type { HeldAudio } from "./held-audio";
import { talks } from "./tables";

const RETRY_PAUSE_MS = 5_000;
const RETRIES = 120;

type TalkRow = typeof talks.$inferSelect;

/** Writes to one talk's row keep their order. */
export const withTalkLock = createKeyedMutex<SessionId>();

function toRow(groupId: GroupId, talk: LiveTalk | EndedTalk): TalkRow {
  const { sessionId: id, speakerId, mode, emergency, quality, durationMs, wallOffsetMs } = talk;
  const endedAt = "endedAt" in talk ? new Date(talk.endedAt + wallOffsetMs) : null;
  return {
    id,
    groupId,
    speakerId,
    mode,
    emergency,
    quality,
    durationMs,
    heardBy: [],
    startedAt: new Date(talk.startedAt + wallOffsetMs),
    steadyStartedAt: talk.startedAt,
    endedAt,
  };
}

function toTalk(row: TalkRow, speakerName: string | null): Talk {
  return {
    ...row,
    speakerName,
    codec: "opus",
    sampleRate: SAMPLE_RATE,
    listenerCount: row.heardBy.length,
    startedAt: row.startedAt.toISOString(),
    endedAt: isoOrNull(row.endedAt),
  };
}

export const describeLiveTalk = (groupId: GroupId, talk: LiveTalk) => toTalk(toRow(groupId, talk), talk.speakerName);

/** Notes a talk's start or end without anyone waiting for it, and keeps trying while the database is away. */
export function recordTalk(context: Context, groupId: GroupId, talk: LiveTalk | EndedTalk, retriesLeft = RETRIES) {
  const row = toRow(groupId, talk);
  withTalkLock(row.id, async () => {
    await context.db
      .insert(talks)
      .values(row)
      .onConflictDoUpdate({
        target: talks.id,
        set: { endedAt: row.endedAt, durationMs: row.durationMs },
        setWhere: and(isNull(talks.endedAt), eq(talks.groupId, groupId), eq(talks.speakerId, talk.speakerId)),
      });
  }).catch((error: unknown) => {
    // Its group or its speaker was deleted meanwhile.
    if (isForeignKeyViolation(error)) return;
    if (!isDatabaseOutage(error) || retriesLeft === 0) return context.log.warn({ error }, "talk not recorded");
    context.clock.after(RETRY_PAUSE_MS, () => recordTalk(context, groupId, talk, retriesLeft - 1));
  });
}

/** A page goes on from the talk that began at that wall time. Any other time is taken as it stands. */
async function spokenBefore(db: Database, groupId: GroupId, wallTime: Date) {
  const [named] = await db
    .select({ steadyStartedAt: min(talks.steadyStartedAt) })
    .from(talks)
    .where(and(eq(talks.groupId, groupId), eq(talks.startedAt, wallTime)));
  return named?.steadyStartedAt ? lt(talks.steadyStartedAt, named.steadyStartedAt) : lt(talks.startedAt, wallTime);
}

export async function listTalks(
  { db, floors }: Context<"db"> & { floors: { current(groupId: GroupId): Promise<LiveTalk | null> } },
  groupId: GroupId,
  limit: number,
  before?: string,
) {
  // A row that never ended and is not on the air was cut short by a crash, and its audio is gone.
  const live = await floors.current(groupId);
  const endedOrLive = or(isNotNull(talks.endedAt), live ? eq(talks.id, live.sessionId) : undefined);
  const onPage = before ? await spokenBefore(db, groupId, new Date(before)) : undefined;
  const found = await db
    .select({ row: talks, speakerName: users.displayName })
    .from(talks)
    .leftJoin(users, eq(users.id, talks.speakerId))
    .where(and(eq(talks.groupId, groupId), endedOrLive, onPage))
    .orderBy(desc(talks.steadyStartedAt))
    .limit(limit + 1);
  const { rows, hasMore } = toPage(found, limit);
  return { talks: rows.map(({ row, speakerName }) => toTalk(row, speakerName)), hasMore };
}

/** Only for those who were members when it was spoken. */
export async function readHeldAudio(
  { db, heldAudio }: Context<"db"> & { heldAudio: HeldAudio },
  member: MembershipRow,
  id: SessionId,
) {
  const { groupId, steadyJoinedAt } = member;
  const [talk] = await withTalkLock(id, async () =>
    db
      .select()
      .from(talks)
      .where(and(eq(talks.id, id), eq(talks.groupId, groupId))),
  );
  const packets = talk && steadyJoinedAt <= talk.steadyStartedAt ? await heldAudio.read(groupId, id) : [];
  if (packets.length === 0) throw notFound("audio: the server holds a talk for 10 minutes");
  return packets;
}
