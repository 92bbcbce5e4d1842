import { CHAT_LIMITS, type MessageId } from "@pushtalk/protocol";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Context } from "../foundation/context";
import type { Database } from "../foundation/db/database";
import { defineJob } from "../foundation/jobs/queue";
import { memberships } from "../memberships/tables";
import type { MessageRow } from "../messages/tables";
import { receipts } from "./tables";

export const reminderJob = defineJob<{ messageId: MessageId }>("reminder");

/** Call in the transaction that writes the announcement. */
export async function addressToMembers(
  { jobs }: Context<"jobs">,
  tx: Database,
  { id: messageId, groupId, senderId, needsAck }: MessageRow,
) {
  const members = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, groupId));
  const recipients = members.filter(({ userId }) => userId !== senderId);
  if (recipients.length === 0) return;
  await tx.insert(receipts).values(recipients.map(({ userId }) => ({ messageId, userId })));
  if (needsAck) await jobs.add(tx, reminderJob, { messageId }, CHAT_LIMITS.reminderIntervalMs);
}

/** Stops waiting for the recipients. Their receipts stay, as the record of who had seen the announcement. */
export async function releaseRecipients(tx: Database, messageId: MessageId, now: Date) {
  await tx
    .update(receipts)
    .set({ settledAt: now })
    .where(and(eq(receipts.messageId, messageId), isNull(receipts.settledAt)));
}

/** Use this condition on `receipts`, so that someone who has left gets no reminders and changes no receipt. */
export const recipientIsMember = sql<boolean>`exists (
  select 1 from messages as announcement join memberships using (group_id)
  where announcement.id = receipts.message_id and memberships.user_id = receipts.user_id
)`;
