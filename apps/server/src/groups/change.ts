import type { GroupId, Message, UserId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import { users } from "../accounts/tables";
import { appendSystemLine, type SystemLine } from "../chat/counter";
import { publishMessage } from "../chat/publish";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { adminsOnly, notFound, notSignedIn } from "../errors";
import { rooms } from "../realtime/rooms";
import { findMembership } from "./queries";
import { groups } from "./tables";

export interface Change {
  tx: Database;
  /** Leaves a line in the group's chat, which is sent out after the commit. */
  note(groupId: GroupId, line: SystemLine): Promise<void>;
}

/** Runs a change of groups or members in one transaction. `afterCommit` runs before its chat lines go out. */
export async function commitChange<Result>(
  context: Context,
  work: (change: Change) => Promise<Result>,
  afterCommit: (result: Result) => Promise<unknown>,
) {
  const lines: Message[] = [];
  const result = await context.db.transaction((tx) =>
    work({
      tx,
      note: async (groupId, line) => void lines.push(await appendSystemLine({ ...context, db: tx }, groupId, line)),
    }),
  );
  await afterCommit(result);
  for (const line of lines) publishMessage(context, line);
  return result;
}

/** Makes a user's joins take turns. Always lock the user before any group, or two requests can deadlock. */
export async function lockUser(tx: Database, userId: UserId) {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw notSignedIn();
}

/** Makes a group's changes take turns. */
export async function lockGroupRow(tx: Database, groupId: GroupId) {
  await tx.select({ id: groups.id }).from(groups).where(eq(groups.id, groupId)).for("no key update");
}

/** Locks the group, and checks the actor's rights again, since the change before may have taken them. */
export async function lockGroup(tx: Database, groupId: GroupId, actorId: UserId, needs: "member" | "admin") {
  await lockGroupRow(tx, groupId);
  const found = await findMembership(tx, groupId, actorId);
  if (!found) throw notFound("group");
  if (needs === "admin" && found.membership.role !== "admin") throw adminsOnly();
  return found;
}

/** Gives the user's sockets their new rights, and tells the user and the group. */
export async function membershipChanged({ access, io }: Context, groupId: GroupId, userId: UserId) {
  await access.changed({ userId });
  io.to(rooms.user(userId)).emit("group.changed", { groupId });
  io.to([rooms.channel(groupId), rooms.roster(groupId)]).emit("members.changed", { groupId });
}
