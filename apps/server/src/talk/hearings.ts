import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import { and, eq, sql } from "drizzle-orm";
import { createBatches } from "../batches";
import type { Core } from "../context";
import { uuidArray } from "../db/columns";
import { notFound } from "../errors";
import { rooms } from "../realtime/rooms";
import { talks } from "./tables";
import { inTalksTurn } from "./talk-log";

const GATHER_MS = 100;

interface Report {
  groupId: GroupId;
  sessionId: SessionId;
  userId: UserId;
}

export type Hearings = ReturnType<typeof createHearings>;

/** Notes who played a talk. A whole group reports at the same moment, so reports are written together. */
export function createHearings({ db, io, clock }: Core) {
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
    if (talk.speakerId) io.to(rooms.user(talk.speakerId)).emit("talk.heard", { sessionId, heardBy: talk.heardBy });
  }

  const add = createBatches<Report>(clock, GATHER_MS, (reports) =>
    inTalksTurn(reports[0].sessionId, () => write(reports)),
  );

  return {
    /** Settles once the report is stored. */
    report: (groupId: GroupId, sessionId: SessionId, userId: UserId) =>
      add({ groupId, sessionId, userId }, `${groupId}:${sessionId}`),
  };
}
