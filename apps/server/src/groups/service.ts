import { randomInt } from "node:crypto";
import { CODE_ALPHABET, GROUP_LIMITS, type GroupId, type NewGroup, Refusal, type UserId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import { users } from "../accounts/tables";
import type { Context } from "../context";
import { theRow } from "../db/columns";
import type { Database } from "../db/database";
import { notFound, notSignedIn } from "../errors";
import { rooms } from "../realtime/rooms";
import { findMembership, readGroup } from "./queries";
import { groups, memberships } from "./tables";

export async function unusedCode(db: Database): Promise<string> {
  const code = Array.from(
    { length: GROUP_LIMITS.codeLength },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
  return (await db.$count(groups, eq(groups.code, code))) === 0 ? code : unusedCode(db);
}

/** Makes a user's joins take turns. Always lock the user before any group, or two requests can deadlock. */
export async function lockUser(tx: Database, userId: UserId) {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw notSignedIn();
}

async function refuseIfInTooMany(tx: Database, userId: UserId) {
  if ((await tx.$count(memberships, eq(memberships.userId, userId))) >= GROUP_LIMITS.groupsPerUser) {
    throw new Refusal("group_limit", `You can be in at most ${GROUP_LIMITS.groupsPerUser} groups.`);
  }
}

/** Gives the user's sockets their new rights, and tells the group and the user. */
export async function membershipChanged({ access, io }: Context, groupId: GroupId, userId: UserId) {
  await access.changed({ userId });
  io.to(rooms.user(userId)).emit("group.changed", { groupId });
  io.to(rooms.channel(groupId)).emit("members.changed", { groupId });
}

export async function createGroup(context: Context, userId: UserId, settings: NewGroup) {
  const now = new Date(context.clock.now());
  const groupId = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    await refuseIfInTooMany(tx, userId);
    const values = { ...settings, code: await unusedCode(tx), createdBy: userId, createdAt: now };
    const { id } = theRow(await tx.insert(groups).values(values).returning());
    await tx.insert(memberships).values({ groupId: id, userId, role: "admin", joinedAt: now });
    return id;
  });
  await membershipChanged(context, groupId, userId);
  return readGroup(context, userId, groupId);
}

export async function joinGroup(context: Context, userId: UserId, code: string) {
  const groupId = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [group] = await tx.select().from(groups).where(eq(groups.code, code)).for("no key update");
    if (!group) throw notFound("code");
    if (await findMembership(tx, group.id, userId)) return group.id;
    await refuseIfInTooMany(tx, userId);
    if ((await tx.$count(memberships, eq(memberships.groupId, group.id))) >= GROUP_LIMITS.membersPerGroup) {
      throw new Refusal("group_full", `A group can have at most ${GROUP_LIMITS.membersPerGroup} members.`);
    }
    const joinedAt = new Date(context.clock.now());
    await tx.insert(memberships).values({ groupId: group.id, userId, role: "member", readSeq: group.rev, joinedAt });
    return group.id;
  });
  await membershipChanged(context, groupId, userId);
  return readGroup(context, userId, groupId);
}
