import type { GroupId, UserId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import type { Database } from "../foundation/db/database";
import { adminsOnly, notFound } from "../foundation/errors";
import { findMembership } from "./queries";
import { groups } from "./tables";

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
