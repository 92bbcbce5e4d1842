import { CHAT_LIMITS, type GroupId, type MessageId, Refusal } from "@pushtalk/protocol";
import { and, eq, isNull, lte } from "drizzle-orm";
import { readMessages } from "../chat/queries";
import { messages } from "../chat/tables";
import type { Core } from "../context";
import { spend } from "../rate-limit";
import { rooms } from "../realtime/rooms";
import { repeat } from "../timers";
import { readAnnouncement } from "./receipts";
import { recipientIsMember } from "./recipients";
import { receipts, reminders } from "./tables";

const CHECK_PAUSE_MS = 5_000;

/** The time is stored too, so that a device that is offline now is reminded when it returns. */
async function remind({ db, io, clock }: Core, messageId: MessageId) {
  const remindedAt = new Date(clock.now());
  const owing = await db
    .update(receipts)
    .set({ remindedAt })
    .where(and(eq(receipts.messageId, messageId), isNull(receipts.settledAt), recipientIsMember))
    .returning({ userId: receipts.userId });
  const [message] = await readMessages(db, { where: eq(messages.id, messageId) });
  // With no room named, Socket.IO would send it to everyone.
  if (message && owing.length > 0) {
    io.to(owing.map(({ userId }) => rooms.user(userId))).emit("reminder", {
      message,
      remindedAt: remindedAt.toISOString(),
    });
  }
  return owing.length;
}

/** Gives how many people were reminded. */
export async function remindNow(core: Core, groupId: GroupId, messageId: MessageId) {
  const { needsAck } = await readAnnouncement(core.db, groupId, messageId);
  if (!needsAck) throw new Refusal("invalid", "This announcement does not ask for acknowledgement.");
  await spend(core, "remindersPerAnnouncement", messageId);
  return remind(core, messageId);
}

async function sendDueReminders(core: Core) {
  const now = core.steady.now();
  for (const { messageId, dueAt, lastDueAt } of await core.db
    .select()
    .from(reminders)
    .where(lte(reminders.dueAt, new Date(now)))) {
    // Those that fell due while the server was down go out as one.
    const intervals = Math.floor((now - dueAt.getTime()) / CHAT_LIMITS.reminderIntervalMs) + 1;
    const nextAt = new Date(dueAt.getTime() + intervals * CHAT_LIMITS.reminderIntervalMs);
    // Of several nodes, only one finds the row as it was.
    const unchanged = and(eq(reminders.messageId, messageId), eq(reminders.dueAt, dueAt));
    const claimed = await (nextAt > lastDueAt
      ? core.db.delete(reminders).where(unchanged).returning()
      : core.db.update(reminders).set({ dueAt: nextAt }).where(unchanged).returning());
    if (claimed.length > 0) await remind(core, messageId);
  }
}

export const keepReminding = (core: Core) =>
  repeat(core, "send reminders", CHECK_PAUSE_MS, () => sendDueReminders(core));
