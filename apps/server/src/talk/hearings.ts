import type { GroupId, SessionId, UserId } from "@pushtalk/protocol";
import { and, eq, sql } from "drizzle-orm";
import type { Core } from "../context";
import { uuidArray } from "../db/columns";
import { notFound } from "../errors";
import { rooms } from "../realtime/rooms";
import { talks } from "./tables";
import { inTalksTurn } from "./talk-log";

const GATHER_MS = 100;

export type Hearings = ReturnType<typeof createHearings>;

/** Notes who played a talk. A whole group reports at the same moment, so reports are written together. */
export function createHearings({ db, io, clock }: Core) {
  const batches = new Map<string, { listeners: UserId[]; written: Promise<void> }>();

  async function write(groupId: GroupId, sessionId: SessionId, listeners: UserId[]) {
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

  return {
    /** Settles once the report is stored. */
    report(groupId: GroupId, sessionId: SessionId, userId: UserId) {
      const key = `${groupId}:${sessionId}`;
      let batch = batches.get(key);
      if (!batch) {
        const listeners: UserId[] = [];
        const written = new Promise<void>((gathered) => clock.after(GATHER_MS, gathered)).then(() => {
          batches.delete(key);
          return inTalksTurn(sessionId, () => write(groupId, sessionId, listeners));
        });
        batches.set(key, (batch = { listeners, written }));
      }
      batch.listeners.push(userId);
      return batch.written;
    },
  };
}
