import { type GroupId, type Message, type NewMessage, type Role, type UserId } from "@pushtalk/protocol";
import { and, eq, sql } from "drizzle-orm";
import type { Context, Core } from "../context";
import { isUniqueViolation } from "../db/errors";
import { theRow } from "../db/columns";
import { adminsOnly } from "../errors";
import { isMembership } from "../groups/queries";
import { groups, memberships } from "../groups/tables";
import { spend } from "../rate-limit";
import { rooms } from "../realtime/rooms";
import { appendMessage } from "./counter";
import { readMessages, toMessage } from "./queries";
import { messages } from "./tables";

export interface Sender {
  groupId: GroupId;
  userId: UserId;
  displayName: string;
  role: Role;
}

/** Call only after the commit. */
export function publishMessage({ io }: Pick<Core, "io">, message: Message) {
  io.to(rooms.group(message.groupId)).emit("msg", message);
}

export async function sendMessage(context: Context, sender: Sender, { clientId, body, kind }: NewMessage) {
  const { db, clock } = context;
  if (kind === "announcement" && sender.role !== "admin") throw adminsOnly();
  await spend(context, "messagesPerUser", sender.userId);
  try {
    const values = { groupId: sender.groupId, senderId: sender.userId, clientId, body, kind };
    const row = await appendMessage(db, { ...values, createdAt: new Date(clock.now()) });
    const message = toMessage(row, { senderName: sender.displayName, subjectName: null, quoted: null });
    publishMessage(context, message);
    return message;
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const where = and(eq(messages.senderId, sender.userId), eq(messages.clientId, clientId));
    return theRow(await readMessages(db, { where }));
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
