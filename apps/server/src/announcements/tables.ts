import type { MessageId, UserId } from "@pushtalk/protocol";
import { sql } from "drizzle-orm";
import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { time } from "../foundation/db/columns";
import { messages } from "../messages/tables";

const announcement = () =>
  uuid()
    .$type<MessageId>()
    .notNull()
    .references(() => messages.id, { onDelete: "cascade" });

/** One for each person who was a member when the announcement was sent. It stays when they go, so no tally changes. */
export const receipts = pgTable(
  "receipts",
  {
    messageId: announcement(),
    /** Not a foreign key, since the receipt outlives the account. */
    userId: uuid().$type<UserId>().notNull(),
    deliveredAt: time(),
    acknowledgedAt: time(),
    remindedAt: time(),
    /** When nothing more was owed: at delivery, or at the acknowledgement if one was asked for, or at withdrawal. */
    settledAt: time(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index().on(table.userId, table.acknowledgedAt),
    index()
      .on(table.userId)
      .where(sql`${table.settledAt} is null`),
  ],
);
