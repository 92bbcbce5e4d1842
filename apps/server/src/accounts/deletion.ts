import { type GroupId, Refusal, type UserId } from "@pushtalk/protocol";
import { eq, sql } from "drizzle-orm";
import { appendSystemLine } from "../chat/counter";
import type { Context } from "../context";
import type { Database } from "../db/database";
import { queryRows } from "../db/rows";
import { lockGroupRow, lockUser } from "../groups/change";
import { memberGone, refuseIfLastAdmin } from "../groups/members";
import { findMembership, groupIdsOf } from "../groups/queries";
import { groups, memberships } from "../groups/tables";
import { rooms } from "../realtime/rooms";
import { checkCredentials } from "./service";
import { type UserRow, users } from "./tables";

/** Takes the user out of every message under new numbers, so that caches drop the name too. Gives the groups touched. */
async function anonymiseMessages(tx: Database, userId: UserId) {
  const touched = await queryRows<{ id: GroupId }>(
    tx,
    sql`
      with named as (
        select id, group_id, row_number() over (partition by group_id order by seq) as place
        from messages where sender_id = ${userId} or subject_id = ${userId}
      ), counted as (
        update groups set rev = rev + places
        from (select group_id, max(place) as places from named group by group_id) as needed
        where id = group_id returning id, rev - places as old_rev
      ), changed as (
        update messages set rev = old_rev + place, sender_id = nullif(sender_id, ${userId}), subject_id = nullif(subject_id, ${userId})
        from named join counted on counted.id = named.group_id where messages.id = named.id
      )
      select id from counted`,
  );
  return touched.map(({ id }) => id);
}

/** A group with nobody else goes with the account. Any other must keep an admin. */
async function leaveForGood(context: Context, tx: Database, groupId: GroupId, userId: UserId) {
  await lockGroupRow(tx, groupId);
  const found = await findMembership(tx, groupId, userId);
  if (!found) return;
  if ((await tx.$count(memberships, eq(memberships.groupId, groupId))) === 1) {
    await tx.delete(groups).where(eq(groups.id, groupId));
  } else {
    await refuseIfLastAdmin(tx, found.membership);
    await appendSystemLine({ ...context, db: tx }, groupId, { key: "left", actorId: userId });
  }
}

export async function deleteAccount(
  context: Context,
  { id: userId, email }: UserRow,
  password: string,
  address: string,
) {
  // Not `unauthorized`, which would log the device out.
  if (!(await checkCredentials(context, { email, password }, address)))
    throw new Refusal("forbidden", "Wrong password.");
  const { joined, touched } = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const joined = await groupIdsOf(tx, userId);
    for (const groupId of joined) await leaveForGood(context, tx, groupId, userId);
    const touched = await anonymiseMessages(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    return { joined, touched };
  });
  await context.access.changed({ userId });
  for (const groupId of joined) await memberGone(context, groupId, userId);
  for (const groupId of touched) context.io.to(rooms.group(groupId)).emit("resync");
}
