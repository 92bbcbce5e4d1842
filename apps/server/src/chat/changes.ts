import { type GroupId, type Message, type MessageId, Refusal } from "@pushtalk/protocol";
import { releaseRecipients } from "../announcements/recipients";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { notFound } from "../errors";
import { lockGroupRow } from "../groups/change";
import type { MembershipRow } from "../groups/tables";
import { spend } from "../rate-limit";
import { contentOf } from "./content";
import { nextRev } from "./counter";
import { publishMessage } from "./publish";
import { isMessage, readMessage } from "./queries";
import { messages } from "./tables";

type Edit = Partial<typeof messages.$inferInsert>;

/** Applies what `decide` returns under the group's next number. If it returns nothing, the message stays as it is. */
async function changeMessage(
  context: Context,
  groupId: GroupId,
  id: MessageId,
  decide: (message: Message, tx: Database, now: Date) => Promise<Edit | undefined>,
) {
  const { message, changed } = await context.db.transaction(async (tx) => {
    await lockGroupRow(tx, groupId);
    const before = await readMessage(tx, groupId, id);
    const edit = await decide(before, tx, new Date(context.clock.now()));
    if (!edit) return { message: before, changed: false };
    const { counting, rev } = nextRev(tx, groupId);
    await counting
      .update(messages)
      .set({ ...edit, rev })
      .where(isMessage(groupId, id));
    return { message: await readMessage(tx, groupId, id), changed: true };
  });
  if (changed) publishMessage(context, message);
  return message;
}

export async function editMessage(context: Context, { groupId, userId }: MembershipRow, id: MessageId, body: string) {
  await spend(context, "messagesPerUser", userId);
  return changeMessage(context, groupId, id, async (message, tx, now) => {
    if (message.deletedAt) throw notFound("message");
    if (message.kind === "announcement")
      throw new Refusal("forbidden", "An announcement cannot be edited, only withdrawn.");
    if (message.kind === "system" || message.senderId !== userId)
      throw new Refusal("forbidden", "You can edit only your own messages.");
    return body === message.body ? undefined : { ...(await contentOf(tx, groupId, body)), editedAt: now };
  });
}

export const deleteMessage = (context: Context, { groupId, userId, role }: MembershipRow, id: MessageId) =>
  changeMessage(context, groupId, id, async ({ kind, senderId, deletedAt }, tx, now) => {
    if (kind === "system") throw new Refusal("forbidden", "A system line cannot be deleted.");
    if (role !== "admin" && (senderId !== userId || kind === "announcement")) {
      throw new Refusal("forbidden", "You can delete only your own messages.");
    }
    if (deletedAt) return undefined;
    if (kind === "announcement") await releaseRecipients(tx, id, now);
    return { body: "", words: null, mentions: [], replyToId: null, pinned: false, deletedAt: now };
  });

export const unpinMessage = (context: Context, groupId: GroupId, id: MessageId) =>
  changeMessage(context, groupId, id, async ({ pinned }) => (pinned ? { pinned: false } : undefined));
