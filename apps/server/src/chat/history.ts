import type { MessagePage } from "@pushtalk/protocol";
import { and, asc, desc, eq, gt, lt, lte, type SQL } from "drizzle-orm";
import { toPage } from "../foundation/db/columns";
import type { Database } from "../foundation/db/database";
import type { GroupRow } from "../memberships/tables";
import { readMessages } from "../messages/queries";
import { messages } from "../messages/tables";

/** The group is read before its messages, so a page is never older than the `rev` that it carries. */
export type GroupAtRev = Pick<GroupRow, "id" | "rev">;

async function readPage(db: Database, group: GroupAtRev, limit: number, orderBy: SQL, ...range: (SQL | undefined)[]) {
  const where = and(eq(messages.groupId, group.id), ...range);
  const { rows, hasMore } = toPage(await readMessages(db, { where, orderBy, limit: limit + 1 }), limit);
  return { messages: rows, hasMore, rev: group.rev } satisfies MessagePage;
}

export async function pageBefore(db: Database, group: GroupAtRev, limit: number, seq?: number) {
  const page = await readPage(
    db,
    group,
    limit,
    desc(messages.seq),
    seq === undefined ? undefined : lt(messages.seq, seq),
  );
  page.messages.reverse();
  return page;
}

export const pageAfter = (db: Database, group: GroupAtRev, limit: number, seq: number) =>
  readPage(db, group, limit, asc(messages.seq), gt(messages.seq, seq));

export const changesSince = (db: Database, group: GroupAtRev, limit: number, rev: number) =>
  readPage(db, group, limit, asc(messages.rev), gt(messages.rev, rev), lte(messages.rev, group.rev));
