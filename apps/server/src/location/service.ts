import { type Fix, fixSchema, type GroupId, newFixSchema, toIsoTime, type UserId } from "@pushtalk/protocol";
import { and, eq } from "drizzle-orm";
import type { Context, Core } from "../context";
import type { Database } from "../db/database";
import { rooms } from "../realtime/rooms";
import { type FixRow, fixes } from "./tables";

/** A signed-in device. */
export interface Sender {
  userId: UserId;
  loginId: string;
}

/** The schema keeps only its own fields, and so never the login. */
export const toFix = (row: FixRow) => fixSchema.parse({ ...row, recordedAt: row.recordedAt.toISOString() });

export async function listFixes(db: Database, groupId: GroupId): Promise<Fix[]> {
  const rows = await db.select().from(fixes).where(eq(fixes.groupId, groupId));
  return rows.map(toFix);
}

/** Takes a device's queue, oldest first. A bad fix is counted, and blocks nothing behind it. */
export async function uploadFixes({ fixWriter }: Context, sender: Sender, queue: unknown[], sentAt?: string) {
  const good = queue.flatMap((item) => {
    const fix = newFixSchema.safeParse(item).data;
    return fix?.groupId ? [[fix.groupId, fix] as const] : [];
  });
  // By place in the queue, not by time: the device's clock may have been changed in between.
  const latest = new Map(good);
  await Promise.all([...latest].map(([groupId, fix]) => fixWriter.report(sender, groupId, fix, sentAt)));
  return { refusedCount: queue.length - good.length };
}

export async function deleteFix(tx: Database, groupId: GroupId, userId: UserId) {
  await tx.delete(fixes).where(and(eq(fixes.groupId, groupId), eq(fixes.userId, userId)));
}

/** To every device of the group, not only those with a map on screen, so that none keeps the position cached. */
export function hideMarker({ io, clock }: Core, groupId: GroupId, userId: UserId) {
  io.to(rooms.group(groupId)).emit("fix.hidden", { userId, groupId, hiddenAt: toIsoTime(clock.now()) });
}
