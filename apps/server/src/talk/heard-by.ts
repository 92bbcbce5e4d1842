import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import { and, eq, sql } from "drizzle-orm";
import { createBatches } from "../foundation/batches";
import type { Context } from "../foundation/context";
import { uuidArray } from "../foundation/db/columns";
import { notFound } from "../foundation/errors";
import { talkHeard } from "./events";
import { talks } from "./tables";
import { withTalkLock } from "./talk-log";

const GATHER_MS = 100;

interface Report {
  groupId: GroupId;
  sessionId: SessionId;
  userId: UserId;
}

export type HeardByWriter = ReturnType<typeof createHeardByWriter>;

/** Notes who played a talk. A whole group reports at the same moment, so reports are written together. */
export function createHeardByWriter({ db, events, clock }: Context<"db" | "events" | "clock">) {
  /** The reports are all of one talk. */
  async function write(reports: [Report, ...Report[]]) {
    const [{ groupId, sessionId }] = reports;
    const listeners = reports.map(({ userId }) => userId);
    const heardBy = sql`array(
      select distinct listener from unnest(${talks.heardBy} || ${uuidArray(listeners)}) as listener
      where listener is distinct from ${talks.speakerId}
    )`;
    const [talk] = await db
      .update(talks)
      .set({ heardBy })
      .where(and(eq(talks.id, sessionId), eq(talks.groupId, groupId)))
      .returning();
    if (!talk) throw notFound("talk");
    if (talk.speakerId)
      await events.publish(talkHeard, { speakerId: talk.speakerId, sessionId, heardBy: talk.heardBy });
  }

  const add = createBatches<Report>(clock, GATHER_MS, (reports) =>
    withTalkLock(reports[0].sessionId, () => write(reports)),
  );

  return {
    /** Settles once the report is stored. */
    report: (groupId: GroupId, sessionId: SessionId, userId: UserId) =>
      add({ groupId, sessionId, userId }, `${groupId}:${sessionId}`),
  };
}
