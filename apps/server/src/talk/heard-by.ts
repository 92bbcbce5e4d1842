import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import { createBatches } from "../foundation/batches";
import type { Database } from "../foundation/db/database";
import { notFound } from "../foundation/errors";
import { lockGroupRow } from "../memberships/locks";
import { announceTalk, changeTalk, withTalksLock } from "./counter";
import { talkPlayed } from "./events";
import type { LiveTalk } from "./floor";
import { settleTalks } from "./settle";
import type { TalkContext } from "./start";
import { findTalk, heardByOf, isTalk } from "./stored-talk";
import { talks } from "./tables";

const GATHER_MS = 250;

interface Report {
  groupId: GroupId;
  sessionId: SessionId;
  userId: UserId;
  /** Without it, they have played all that the server has. */
  playedMs?: number;
}

/** The reports are all of one talk. */
type Reports = [Report, ...Report[]];

async function store(tx: Database, steadyNow: number, reports: Reports, live: LiveTalk | null) {
  const [{ groupId, sessionId }] = reports;
  await lockGroupRow(tx, groupId);
  const talk = await findTalk(tx, steadyNow, sessionId);
  if (talk?.groupId !== groupId) throw notFound("talk");

  const lengthMs = live?.sessionId === sessionId ? live.durationMs : talk.durationMs;
  // Someone who joins during a broadcast can listen to it too.
  const counts = ({ userId }: Report) =>
    talk.mode === "broadcast" ? userId !== talk.speakerId : talk.recipientIds?.includes(userId);
  const counted = reports.filter(counts);
  const playedMs = { ...talk.playedMs };
  for (const report of counted)
    playedMs[report.userId] = Math.max(playedMs[report.userId] ?? 0, report.playedMs ?? lengthMs);

  const listenerIds = new Set(counted.map(({ userId }) => userId));
  if (heardByOf({ ...talk, playedMs }).length > heardByOf(talk).length)
    return { talk: await changeTalk(tx, steadyNow, talk, { playedMs }), listenerIds, hasNewRev: true };
  if (counted.length > 0) await tx.update(talks).set({ playedMs }).where(eq(talks.id, sessionId));
  return { talk: { ...talk, playedMs }, listenerIds, hasNewRev: false };
}

/**
 * Returns the function that notes how much of a talk someone has played, and settles once that is stored. A whole group
 * reports at the same moment, so reports are written together, under one number.
 */
export function createHeardByWriter(context: TalkContext) {
  const { db, events, clock, steady } = context;

  async function write(reports: Reports) {
    const [{ groupId, sessionId }] = reports;
    // A listener can be quicker than the node that writes the talk.
    const [row] = await db.select({ endedAt: talks.endedAt }).from(talks).where(isTalk(groupId, sessionId));
    const live = row?.endedAt ? null : (await settleTalks(context, groupId)).talk;

    await withTalksLock(groupId, async () => {
      const { talk, listenerIds, hasNewRev } = await db.transaction((tx) => store(tx, steady.now(), reports, live));
      if (hasNewRev) await announceTalk(context, talk, { onlyHeardBy: true });
      for (const userId of listenerIds)
        await events.publish(talkPlayed, { userId, sessionId, playedMs: talk.playedMs[userId] ?? 0 });
    });
  }

  const add = createBatches<Report>(clock, GATHER_MS, write);
  return (report: Report) => add(report, `${report.groupId}:${report.sessionId}`);
}
