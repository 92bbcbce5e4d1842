import { CHAT_LIMITS, type GroupId, type MessageId, type UserId } from "@pushtalk/protocol";
import { and, eq, exists, isNull } from "drizzle-orm";
import { type MessageRow, messages } from "../chat/tables";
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

/** Someone who leaves owes nothing more, and drops out of the counts. What they acknowledged stays on record. */
export async function dropRecipient(tx: Database, groupId: GroupId, userId: UserId) {
  const inGroup = tx
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.id, receipts.messageId), eq(messages.groupId, groupId)));
  await tx.delete(receipts).where(and(eq(receipts.userId, userId), isNull(receipts.settledAt), exists(inGroup)));
}
