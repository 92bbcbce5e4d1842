import { CHAT_LIMITS, type MessageId } from "@pushtalk/protocol";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { MessageRow } from "../chat/tables";
import type { Database } from "../db/database";
import { memberships } from "../groups/tables";
import { receipts, reminders } from "./tables";

/** Call in the transaction that writes the announcement. */
export async function addressToMembers(
  tx: Database,
  { id: messageId, groupId, senderId, needsAck }: MessageRow,
  steadyNow: number,
) {
  const members = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  const recipients = members.filter(({ userId }) => userId !== senderId);
  if (recipients.length === 0) return;
  await tx.insert(receipts).values(recipients.map(({ userId }) => ({ messageId, userId })));
  if (!needsAck) return;
  const afterIntervals = (count: number) => new Date(steadyNow + count * CHAT_LIMITS.reminderIntervalMs);
  await tx
    .insert(reminders)
    .values({ messageId, dueAt: afterIntervals(1), lastDueAt: afterIntervals(CHAT_LIMITS.reminderCount) });
}

/** The receipts stay, as the record of who had seen it. */
export async function releaseRecipients(tx: Database, messageId: MessageId, now: Date) {
  await tx.delete(reminders).where(eq(reminders.messageId, messageId));
  await tx
    .update(receipts)
    .set({ settledAt: now })
    .where(and(eq(receipts.messageId, messageId), isNull(receipts.settledAt)));
}

/** For a statement on `receipts`. Someone who has left is sent nothing and changes nothing, unless they come back. */
export const recipientIsMember = sql<boolean>`exists (
  select 1 from messages as announcement join memberships using (group_id)
  where announcement.id = receipts.message_id and memberships.user_id = receipts.user_id
)`;
