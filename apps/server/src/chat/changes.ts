import { type MessageId, Refusal } from "@pushtalk/protocol";
import { releaseRecipients } from "../announcements/recipients";
import type { Context } from "../foundation/context";
import { notFound } from "../foundation/errors";
import { enforceRateLimit } from "../foundation/rate-limit";
import type { MembershipRow } from "../memberships/tables";
import { changeMessage } from "../messages/change";
import { contentOf } from "./content";

export async function editMessage(context: Context, { groupId, userId }: MembershipRow, id: MessageId, body: string) {
  await enforceRateLimit(context, "messagesPerUser", userId);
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
