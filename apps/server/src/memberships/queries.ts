import type { GroupId, UserId } from "@pushtalk/protocol";
import { and, asc, eq } from "drizzle-orm";
import { users } from "../accounts/tables";
import type { Database } from "../foundation/db/database";
import { groups, memberships } from "./tables";

export const isMembership = (groupId: GroupId, userId: UserId) =>
  and(eq(memberships.groupId, groupId), eq(memberships.userId, userId));

export async function findMembership(db: Database, groupId: GroupId, userId: UserId) {
  const [found] = await db
    .select({ group: groups, membership: memberships })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(isMembership(groupId, userId));
  return found;
}

/** The ids are sorted, so that everyone locks several groups in the same order and none deadlocks. */
export async function groupIdsOf(db: Database, userId: UserId) {
  const joined = await db.select().from(memberships).where(eq(memberships.userId, userId)).orderBy(memberships.groupId);
  return joined.map(({ groupId }) => groupId);
}

export function readMemberRows(db: Database, groupId: GroupId) {
  return db
    .select({ membership: memberships, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(asc(memberships.joinedAt), asc(users.id));
}
