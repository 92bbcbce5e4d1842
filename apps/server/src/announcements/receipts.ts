import { type GroupId, type Inbox, type MessageId, type Receipt, Refusal, type UserId } from "@pushtalk/protocol";
import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { users } from "../accounts/tables";
import { readMessage, readMessages } from "../chat/queries";
import { messages } from "../chat/tables";
import type { Core } from "../context";
import { isAnyOf, isoOrNull } from "../db/columns";
import type { Database } from "../db/database";
import { notFound } from "../errors";
import { rooms } from "../realtime/rooms";
import { receipts } from "./tables";

const INBOX_SIZE = 200;

const toReceipt = ({ userId, deliveredAt, acknowledgedAt }: typeof receipts.$inferSelect): Receipt => ({
  userId,
  deliveredAt: isoOrNull(deliveredAt),
  acknowledgedAt: isoOrNull(acknowledgedAt),
});

function publishReceipt({ io }: Core, groupId: GroupId, row: typeof receipts.$inferSelect) {
  const receipt = toReceipt(row);
  io.to([rooms.admins(groupId), rooms.user(row.userId)]).emit("receipt", { messageId: row.messageId, receipt });
  return receipt;
}

export async function readAnnouncement(db: Database, groupId: GroupId, messageId: MessageId) {
  const message = await readMessage(db, groupId, messageId);
  if (message.kind !== "announcement") throw notFound("announcement");
  return message;
}

export async function markDelivered(core: Core, userId: UserId, messageIds: MessageId[]) {
  const now = new Date(core.clock.now());
  const settledAt = sql`case when ${messages.needsAck} then ${receipts.settledAt} else ${now.toISOString()}::timestamptz end`;
  const delivered = await core.db
    .update(receipts)
    .set({ deliveredAt: now, settledAt })
    .from(messages)
    .where(
      and(
        eq(messages.id, receipts.messageId),
        eq(receipts.userId, userId),
        isAnyOf(receipts.messageId, messageIds),
        isNull(receipts.deliveredAt),
      ),
    )
    .returning({ groupId: messages.groupId, row: receipts });
  for (const { groupId, row } of delivered) publishReceipt(core, groupId, row);
}

/** A repeat keeps the first time. */
export async function acknowledge(core: Core, groupId: GroupId, messageId: MessageId, userId: UserId) {
  if ((await readAnnouncement(core.db, groupId, messageId)).deletedAt) throw notFound("announcement: it was withdrawn");
  const now = sql`${new Date(core.clock.now()).toISOString()}::timestamptz`;
  const [row] = await core.db
    .update(receipts)
    .set({
      deliveredAt: sql`coalesce(${receipts.deliveredAt}, ${now})`,
      acknowledgedAt: sql`coalesce(${receipts.acknowledgedAt}, ${now})`,
      settledAt: sql`coalesce(${receipts.settledAt}, ${now})`,
    })
    .where(and(eq(receipts.messageId, messageId), eq(receipts.userId, userId)))
    .returning();
  if (!row) throw new Refusal("forbidden", "This announcement was not sent to you.");
  return publishReceipt(core, groupId, row);
}

export async function readReceipts(db: Database, messageIds: MessageId[]) {
  const rows = await db
    .select({ row: receipts, displayName: users.displayName })
    .from(receipts)
    .innerJoin(users, eq(users.id, receipts.userId))
    .where(isAnyOf(receipts.messageId, messageIds))
    .orderBy(users.displayName);
  return rows.map(({ row, displayName }) => ({ ...toReceipt(row), messageId: row.messageId, displayName }));
}

export async function readInbox(db: Database, userId: UserId): Promise<Inbox> {
  const own = eq(receipts.userId, userId);
  const owed = await db
    .select()
    .from(receipts)
    .where(and(own, isNull(receipts.settledAt)))
    .orderBy(desc(receipts.messageId))
    .limit(INBOX_SIZE);
  const remindedAt = new Map(owed.map((row) => [row.messageId, isoOrNull(row.remindedAt)]));
  const waiting =
    owed.length === 0
      ? []
      : await readMessages(db, { where: isAnyOf(messages.id, [...remindedAt.keys()]), orderBy: sql`${messages.id}` });
  const acknowledged = await db
    .select({ id: receipts.messageId })
    .from(receipts)
    .where(and(own, isNotNull(receipts.acknowledgedAt)))
    .orderBy(desc(receipts.acknowledgedAt))
    .limit(INBOX_SIZE);
  return {
    waiting: waiting.map((message) => ({ message, remindedAt: remindedAt.get(message.id) ?? null })),
    acknowledged: acknowledged.map(({ id }) => id),
  };
}
