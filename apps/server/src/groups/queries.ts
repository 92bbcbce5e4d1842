import { CHAT_LIMITS, type Group, type GroupId, type Member, type UserId } from "@pushtalk/protocol";
import { and, asc, eq, sql } from "drizzle-orm";
import { users } from "../accounts/tables";
import { readMessages } from "../chat/queries";
import { messages } from "../chat/tables";
import type { Context } from "../context";
import { isAnyOf } from "../db/columns";
import type { Database } from "../db/database";
import { notFound } from "../errors";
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

/** In the order in which several groups are locked. */
export async function groupIdsOf(db: Database, userId: UserId) {
  const joined = await db.select().from(memberships).where(eq(memberships.userId, userId)).orderBy(memberships.groupId);
  return joined.map(({ groupId }) => groupId);
}

/** For a select from `memberships`. */
const unreadCount = sql<number>`(
  select count(*)::int from (
    select 1 from ${messages}
    where ${messages.groupId} = ${memberships.groupId} and ${messages.seq} > ${memberships.readSeq}
      and ${messages.kind} <> 'system' and ${messages.deletedAt} is null
      and ${messages.senderId} is distinct from ${memberships.userId}
    order by ${messages.seq} desc limit ${CHAT_LIMITS.unreadCount}
  ) as unread
)`;

const lastMessageId = sql<string | null>`(
  select ${messages.id} from ${messages}
  where ${messages.groupId} = ${memberships.groupId} and ${messages.deletedAt} is null
  order by ${messages.seq} desc limit 1
)`;

export async function listGroups({ db, presence }: Context, userId: UserId, only?: GroupId): Promise<Group[]> {
  const rows = await db
    .select({ group: groups, membership: memberships, unreadCount, lastMessageId })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(only ? isMembership(only, userId) : eq(memberships.userId, userId))
    .orderBy(asc(memberships.joinedAt), asc(groups.id));
  const lastIds = rows.flatMap((row) => row.lastMessageId ?? []);
  const lastMessages = await readMessages(db, { where: isAnyOf(messages.id, lastIds) });

  return Promise.all(
    rows.map(
      async ({
        group: { clientId: _clientId, ...group },
        membership: { groupId, userId: _, sharingSince: _since, joinedAt, ...own },
        unreadCount,
      }) => ({
        ...group,
        ...own,
        code: own.role === "admin" ? group.code : null,
        createdAt: group.createdAt.toISOString(),
        joinedAt: joinedAt.toISOString(),
        onlineCount: (await presence.onlineIn(groupId)).size,
        unreadCount,
        lastMessage: lastMessages.find((message) => message.groupId === groupId) ?? null,
      }),
    ),
  );
}

export async function readGroup(context: Context, userId: UserId, groupId: GroupId) {
  const [group] = await listGroups(context, userId, groupId);
  if (!group) throw notFound("group");
  return group;
}

export function readMemberRows(db: Database, groupId: GroupId) {
  return db
    .select({ membership: memberships, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(asc(memberships.joinedAt), asc(users.id));
}

export async function listMembers({ db, presence }: Context, groupId: GroupId): Promise<Member[]> {
  const [rows, online] = await Promise.all([readMemberRows(db, groupId), presence.onlineIn(groupId)]);
  return rows.map(({ membership: { readSeq: _, sharingSince: _since, joinedAt, ...membership }, displayName }) => ({
    ...membership,
    displayName,
    joinedAt: joinedAt.toISOString(),
    online: online.has(membership.userId),
  }));
}
