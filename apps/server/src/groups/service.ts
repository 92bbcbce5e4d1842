import type { GroupChange, GroupCreation, GroupId, UserId } from "@pushtalk/protocol";
import { and, eq } from "drizzle-orm";
import type { SystemLine } from "../chat/counter";
import type { Context } from "../context";
import { theRow } from "../db/columns";
import { rooms } from "../realtime/rooms";
import { commitChange, lockGroup, lockUser, membershipChanged } from "./change";
import { replaceCode, unusedCode } from "./code";
import { refuseIfInTooMany } from "./joining";
import { readGroup, readMemberRows } from "./queries";
import { type GroupRow, groups, memberships, removals } from "./tables";

/** A repeat of the user's `clientId` gets the group that it made, even if another would be refused by now. */
export async function createGroup(context: Context, userId: UserId, creation: GroupCreation) {
  const now = new Date(context.clock.now());
  const groupId = await context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [made] = creation.clientId
      ? await tx
          .select()
          .from(groups)
          .where(and(eq(groups.createdBy, userId), eq(groups.clientId, creation.clientId)))
      : [];
    if (made) return made.id;
    await refuseIfInTooMany(tx, userId);
    const values = { ...creation, code: await unusedCode(tx), createdBy: userId, createdAt: now };
    const { id } = theRow(await tx.insert(groups).values(values).returning());
    await tx
      .insert(memberships)
      .values({ groupId: id, userId, role: "admin", joinedAt: now, steadyJoinedAt: context.steady.now() });
    return id;
  });
  await membershipChanged(context, groupId, userId);
  return readGroup(context, userId, groupId);
}

async function settingsChanged({ access, io }: Context, groupId: GroupId) {
  await access.changed({ groupId });
  io.to(rooms.group(groupId)).emit("group.changed", { groupId });
}

function* linesFor(before: GroupRow, after: GroupRow): Generator<Omit<SystemLine, "actorId">> {
  if (after.name !== before.name) yield { key: "renamed", value: after.name };
  if (after.gpsIntervalSec !== before.gpsIntervalSec)
    yield { key: "gps_interval", value: String(after.gpsIntervalSec) };
  if (after.audioQuality !== before.audioQuality) yield { key: "audio_quality", value: after.audioQuality };
  if (after.allowEmergency !== before.allowEmergency)
    yield { key: after.allowEmergency ? "emergency_allowed" : "emergency_disallowed" };
}

export async function changeSettings(context: Context, actorId: UserId, groupId: GroupId, change: GroupChange) {
  await commitChange(
    context,
    async ({ tx, note }) => {
      const { group: before } = await lockGroup(tx, groupId, actorId, "admin");
      if (Object.keys(change).length === 0) return;
      const after = theRow(await tx.update(groups).set(change).where(eq(groups.id, groupId)).returning());
      for (const line of linesFor(before, after)) await note(groupId, { ...line, actorId });
    },
    () => settingsChanged(context, groupId),
  );
  return readGroup(context, actorId, groupId);
}

/** Unlike the new code that comes with a removal, this one lets removed people back in. */
export async function regenerateCode(context: Context, actorId: UserId, groupId: GroupId) {
  await context.db.transaction(async (tx) => {
    await lockGroup(tx, groupId, actorId, "admin");
    await replaceCode(tx, groupId);
    await tx.delete(removals).where(eq(removals.groupId, groupId));
  });
  await settingsChanged(context, groupId);
  return readGroup(context, actorId, groupId);
}

export async function deleteGroup(context: Context, actorId: UserId, groupId: GroupId) {
  const members = await context.db.transaction(async (tx) => {
    await lockGroup(tx, groupId, actorId, "admin");
    const members = await readMemberRows(tx, groupId);
    await tx.delete(groups).where(eq(groups.id, groupId));
    return members;
  });
  await context.floors.evict(groupId, "removed", {});
  await context.access.changed({ groupId });
  context.io.to(members.map(({ membership }) => rooms.user(membership.userId))).emit("group.changed", { groupId });
}
