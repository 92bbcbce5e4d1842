import type { GroupId, MessagePage } from "@pushtalk/protocol";
import { and, asc, desc, eq, gt, isNull, lt, lte, or, type SQL, sql } from "drizzle-orm";
import { type Core } from "../context";
import { toPage } from "../db/columns";
import type { Database } from "../db/database";
import type { GroupRow } from "../groups/tables";
import { readMessages } from "./queries";
import { messages } from "./tables";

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

const MOST_PINS = 1_000;

export function readPins({ db, clock }: Core, groupId: GroupId) {
  const unexpired = or(isNull(messages.expiresAt), gt(messages.expiresAt, new Date(clock.now())));
  const where = and(eq(messages.groupId, groupId), sql`${messages.pinned}`, unexpired);
  // Not by `seq`, whose index the planner would walk through the whole history.
  return readMessages(db, { where, orderBy: desc(messages.createdAt), limit: MOST_PINS });
}
