import { statfs } from "node:fs/promises";
import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import { and, asc, eq, isNotNull, isNull, lte, sql, sum } from "drizzle-orm";
import type { Context } from "../foundation/context";
import { isAnyOf, onlyRow } from "../foundation/db/columns";
import { shortenStayOfHeard } from "./spool";
import { recipientsOfTalk, storedTalkColumns } from "./stored-talk";
import { spooledAudio, spooledTalks, talks } from "./tables";

/** On a disk that something else has filled, deleting this little would lose talks and gain nothing. */
const SMALLEST_DISK_SHARE_BYTES = 64 * 1024 * 1024;
/** The embedded database serves nobody else during a statement, so each one deletes few talks. */
const TALKS_PER_DELETE = 200;

interface SpooledTalk {
  id: SessionId;
  groupId: GroupId;
  speakerId: UserId;
  bytes: number;
}

/**
 * Picks talks that free `excessBytes`. Each is the oldest of whoever holds the most, counting their own audio and their
 * group's, so that nobody can push out the talks of those who use less. The talks must be given oldest first.
 */
export function pickEvictions(spooled: SpooledTalk[], excessBytes: number) {
  const heldBytes = new Map<GroupId | UserId, number>();
  function count({ groupId, speakerId }: SpooledTalk, bytes: number) {
    for (const holder of [groupId, speakerId]) heldBytes.set(holder, (heldBytes.get(holder) ?? 0) + bytes);
  }
  for (const talk of spooled) count(talk, talk.bytes);
  const weightOf = ([oldest]: SpooledTalk[]) =>
    oldest ? (heldBytes.get(oldest.groupId) ?? 0) + (heldBytes.get(oldest.speakerId) ?? 0) : -1;

  const queues = [...Map.groupBy(spooled, ({ groupId, speakerId }) => `${groupId}:${speakerId}`).values()];
  const picked: SessionId[] = [];
  for (let leftBytes = excessBytes; leftBytes > 0;) {
    const talk = queues.reduce((heaviest, next) => (weightOf(next) > weightOf(heaviest) ? next : heaviest), []).shift();
    if (!talk) break;
    count(talk, -talk.bytes);
    leftBytes -= talk.bytes;
    picked.push(talk.id);
  }
  return picked;
}

/** The embedded database shares its disk with chat, so there the spool also stays smaller than the free space. */
async function readLimitBytes({ settings: { database, spoolLimitBytes } }: Context<"settings">) {
  if (database.kind !== "embedded") return spoolLimitBytes;
  const { bavail, bsize } = await statfs(database.dataDir);
  return Math.min(spoolLimitBytes, Math.max(SMALLEST_DISK_SHARE_BYTES, bavail * bsize));
}

async function removeFromSpool({ db }: Context<"db">, ids: SessionId[]) {
  for (let from = 0; from < ids.length; from += TALKS_PER_DELETE)
    await db.delete(spooledTalks).where(isAnyOf(spooledTalks.talkId, ids.slice(from, from + TALKS_PER_DELETE)));
}

/** Deletes the audio whose time is up, and then what is over the size limit. */
export async function sweepSpool(context: Context<"db" | "steady" | "settings" | "log">) {
  const { db, steady, log } = context;
  const expired = await db.select().from(spooledTalks).where(lte(spooledTalks.expiresAt, steady.now()));
  await removeFromSpool(
    context,
    expired.map(({ talkId }) => talkId),
  );

  const measured = sql`(
    select coalesce(sum(octet_length(audio)), 0) from ${spooledAudio} where talk_id = spooled_talks.talk_id
  )`;
  const hasEnded = sql`(select ended_at is not null from talks where id = spooled_talks.talk_id)`;
  await db
    .update(spooledTalks)
    .set({ bytes: measured })
    .where(and(isNull(spooledTalks.bytes), hasEnded));

  const { totalBytes } = onlyRow(await db.select({ totalBytes: sum(spooledTalks.bytes) }).from(spooledTalks));
  const excessBytes = Number(totalBytes) - (await readLimitBytes(context));
  if (excessBytes <= 0) return;
  const spooled = await db
    .select({
      id: talks.id,
      groupId: talks.groupId,
      speakerId: spooledTalks.speakerId,
      bytes: sql<number>`${spooledTalks.bytes}`,
    })
    .from(spooledTalks)
    .innerJoin(talks, eq(talks.id, spooledTalks.talkId))
    .where(isNotNull(spooledTalks.bytes))
    .orderBy(asc(talks.steadyStartedAt));
  const evicted = pickEvictions(spooled, excessBytes);
  await removeFromSpool(context, evicted);
  log.warn({ talkCount: evicted.length }, "the spool is full, so its oldest audio was deleted");
}

/** A member who leaves may have been the last one that a talk was waiting for. */
export async function reviewGroupSpool(context: Context<"db" | "steady">, groupId: GroupId) {
  const columns = storedTalkColumns(context.steady.now());
  const allHaveReported = sql`not exists(select from ${recipientsOfTalk} and talks.played_ms -> user_id::text is null)`;
  const spooled = await context.db
    .select(columns)
    .from(talks)
    .where(and(eq(talks.groupId, groupId), columns.spooled, allHaveReported));
  await shortenStayOfHeard(context, spooled);
}
