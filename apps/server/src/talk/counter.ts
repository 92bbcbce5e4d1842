import { createKeyedMutex, type GroupId, type SessionId, TALK_LIMITS, type UserId } from "@pushtalk/protocol";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Context } from "../foundation/context";
import { onlyRow } from "../foundation/db/columns";
import type { Database } from "../foundation/db/database";
import { queryRows } from "../foundation/db/rows";
import { inBackground } from "../foundation/timers";
import { groups } from "../memberships/tables";
import { type LateAudio, talkChanged, talkHeard } from "./events";
import { shortenStayOfHeard } from "./spool";
import { type StoredTalk, storedTalkColumns, toTalk } from "./stored-talk";
import { type TalkRow, talks } from "./tables";

/** A node writes and announces one group's changes in turn, so that devices get them in the order of their numbers. */
export const withTalksLock = createKeyedMutex<GroupId>();

/** Takes the group's next talk number. The group's row stays locked until the commit, so numbers commit in order. */
export function nextTalkRev(db: Database, groupId: GroupId, onlyIf?: SQL) {
  const counter = db.$with("counter").as(
    db
      .update(groups)
      .set({ talkRev: sql`${groups.talkRev} + 1` })
      .where(and(eq(groups.id, groupId), onlyIf))
      .returning({ talkRev: groups.talkRev }),
  );
  return { counter, rev: sql<number>`coalesce((select talk_rev from ${counter}), 0)` };
}

/** Changes a talk under its group's next number. Announce the result after the commit. */
export async function changeTalk(
  tx: Database,
  steadyNow: number,
  { id, groupId }: { id: SessionId; groupId: GroupId },
  change: Partial<TalkRow>,
): Promise<StoredTalk> {
  const { counter, rev } = nextTalkRev(tx, groupId);
  return onlyRow(
    await tx
      .with(counter)
      .update(talks)
      .set({ ...change, rev })
      .where(eq(talks.id, id))
      .returning(storedTalkColumns(steadyNow)),
  );
}

export async function announceTalk(
  context: Context<"db" | "steady" | "events" | "log">,
  stored: StoredTalk,
  more?: { late?: LateAudio; onlyHeardBy?: boolean },
) {
  const talk = toTalk(stored);
  const { id: sessionId, speakerId, heardBy } = talk;
  await context.events.publish(talkChanged, { talk, ...more });
  // Who has heard a talk changes with its length too, and not only with a report.
  if (speakerId && Object.keys(stored.playedMs).length > 0)
    await context.events.publish(talkHeard, { speakerId, sessionId, heardBy });
  await inBackground(context, "note heard talk", shortenStayOfHeard(context, [stored]));
}

/**
 * Call it as an account is deleted. The talks that devices may still keep take new numbers, so that those devices drop
 * the name too. Returns the groups changed.
 */
export async function anonymiseTalks({ clock, steady }: Context<"clock" | "steady">, tx: Database, userId: UserId) {
  const touched = await queryRows<{ id: GroupId }>(
    tx,
    sql`
      with named as (
        select id, group_id, row_number() over (partition by group_id order by rev) as place from talks
        where speaker_id = ${userId} and steady_started_at > ${steady.now() - TALK_LIMITS.keptOnDeviceMs}
      ), counted as (
        update groups set talk_rev = talk_rev + places
        from (select group_id, max(place) as places from named group by group_id) as needed
        where id = group_id returning id, talk_rev - places as old_rev
      ), changed as (
        update talks set rev = old_rev + place, speaker_id = null,
          ended_at = coalesce(ended_at, ${new Date(clock.now()).toISOString()}),
          end_reason = coalesce(nullif(end_reason, 'silence'), 'removed')
        from named join counted on counted.id = named.group_id where talks.id = named.id
      )
      select id from counted`,
  );
  return touched.map(({ id }) => id);
}
