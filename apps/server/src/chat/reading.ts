import type { GroupId, UserId } from "@pushtalk/protocol";
import { sql } from "drizzle-orm";
import type { Context } from "../foundation/context";
import { isMembership } from "../memberships/queries";
import { groups, memberships } from "../memberships/tables";
import { messagesRead } from "./events";

/** The position only moves forward, and never past what has been written. */
export async function markRead(
  { db, events }: Context<"db" | "events">,
  groupId: GroupId,
  userId: UserId,
  seq: number,
) {
  const written = sql`(select ${groups.rev} from ${groups} where ${groups.id} = ${groupId})`;
  const [position] = await db
    .update(memberships)
    .set({ readSeq: sql`greatest(${memberships.readSeq}, least(${seq}, ${written}))` })
    .where(isMembership(groupId, userId))
    .returning({ groupId: memberships.groupId, readSeq: memberships.readSeq });
  if (position) await events.publish(messagesRead, { userId, ...position });
}
