import { type Fix, fixSchema, type GroupId, toIsoTime, type UserId } from "@pushtalk/protocol";
import { and, eq } from "drizzle-orm";
import type { Context } from "../foundation/context";
import type { Database } from "../foundation/db/database";
import { markerHidden } from "./events";
import { fixes, type FixRow } from "./tables";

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

export async function deleteFix(tx: Database, groupId: GroupId, userId: UserId) {
  await tx.delete(fixes).where(and(eq(fixes.groupId, groupId), eq(fixes.userId, userId)));
}

export const hideMarker = ({ events, clock }: Context<"events" | "clock">, groupId: GroupId, userId: UserId) =>
  events.publish(markerHidden, { userId, groupId, hiddenAt: toIsoTime(clock.now()) });
