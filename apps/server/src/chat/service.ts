import { type GroupId, type MessageId, type NewMessage, Refusal, type Role, type UserId } from "@pushtalk/protocol";
import { and, eq, sql } from "drizzle-orm";
import { addressToMembers } from "../announcements/recipients";
import type { Context } from "../context";
import { isDatabaseOutage, isUniqueViolation } from "../db/errors";
import { adminsOnly, notFound } from "../errors";
import { findMembership, isMembership } from "../groups/queries";
import { groups, memberships } from "../groups/tables";
import { spend } from "../rate-limit";
import { rooms } from "../realtime/rooms";
import { contentOf } from "./content";
import { appendMessage } from "./counter";
import { publishMessage } from "./publish";
import { readMessage, readMessages, toMessage } from "./queries";
import { messages } from "./tables";

export interface Sender {
  groupId: GroupId;
  userId: UserId;
  displayName: string;
  role: Role;
}

async function write(
  { db, clock, steady }: Context,
  { groupId, userId, role, displayName }: Sender,
  draft: NewMessage,
) {
  const { clientId, kind, replyToId, needsAck, pinForSec } = draft;
  if (kind === "announcement" && role !== "admin") throw adminsOnly();
  if (kind !== "announcement" && (needsAck || pinForSec))
    throw new Refusal("invalid", "Only an announcement is pinned or acknowledged.");
  if (replyToId && (await readMessage(db, groupId, replyToId)).kind === "system") {
    throw new Refusal("invalid", "A system line cannot be replied to.");
  }

  const now = clock.now();
  const content = await contentOf(db, groupId, draft.body);
  const values = { ...content, groupId, senderId: userId, clientId, kind, replyToId, createdAt: new Date(now) };
  const row =
    kind === "text"
      ? await appendMessage(db, values)
      : await db.transaction(async (tx) => {
          const expiresAt = pinForSec ? new Date(now + pinForSec * 1000) : null;
          const announcement = await appendMessage(tx, { ...values, needsAck, pinned: true, expiresAt });
          await addressToMembers(tx, announcement, steady.now());
          return announcement;
        });
  // A quote is read after the commit: an edit just before it would otherwise never reach this message.
  return replyToId
    ? readMessage(db, groupId, row.id)
    : toMessage(row, { senderName: displayName, subjectName: null, quoted: null });
}

const REMEMBERED_MESSAGES = 20_000;

function notePublished({ publishedHere }: Context, id: MessageId) {
  if (publishedHere.size >= REMEMBERED_MESSAGES) publishedHere.clear();
  publishedHere.add(id);
}

/** A repeat of a sender's `clientId` gets the message that is already stored, even if it would be refused by now. */
export async function sendMessage(context: Context, sender: Sender, draft: NewMessage) {
  await spend(context, "messagesPerUser", sender.userId);
  try {
    const message = await write(context, sender, draft);
    publishMessage(context, message);
    notePublished(context, message.id);
    return message;
  } catch (error) {
    if (isDatabaseOutage(error)) throw error;
    if (!isUniqueViolation(error) && !(error instanceof Refusal)) {
      // The group or the account may have been deleted since the socket's rights were read.
      throw (await findMembership(context.db, sender.groupId, sender.userId)) ? error : notFound("group");
    }
    const where = and(eq(messages.senderId, sender.userId), eq(messages.clientId, draft.clientId));
    const [stored] = await readMessages(context.db, { where });
    if (!stored) throw error;
    if (stored.groupId !== sender.groupId) throw new Refusal("invalid", "That clientId was used in another group.");
    // Whoever committed it may have died, or lost the database's answer, before telling the group.
    if (!context.publishedHere.has(stored.id)) context.io.to(rooms.group(stored.groupId)).emit("resync");
    notePublished(context, stored.id);
    return stored;
  }
}

/** The position only moves forward, and never past what has been written. */
export async function markRead({ db, io }: Context, groupId: GroupId, userId: UserId, seq: number) {
  const written = sql`(select ${groups.rev} from ${groups} where ${groups.id} = ${groupId})`;
  const [position] = await db
    .update(memberships)
    .set({ readSeq: sql`greatest(${memberships.readSeq}, least(${seq}, ${written}))` })
    .where(isMembership(groupId, userId))
    .returning({ groupId: memberships.groupId, readSeq: memberships.readSeq });
  if (position) io.to(rooms.user(userId)).emit("msg.read", position);
}
