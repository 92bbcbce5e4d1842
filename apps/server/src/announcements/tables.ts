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

/** Each person who was a member at sending has one. It stays when they leave, so that the tally does not change. */
export const receipts = pgTable(
  "receipts",
  {
    messageId: announcement(),
    /** It is not a foreign key, since the receipt outlives the account. */
    userId: uuid().$type<UserId>().notNull(),
    deliveredAt: time(),
    acknowledgedAt: time(),
    remindedAt: time(),
    /** When the server stopped waiting: at delivery, at the acknowledgement if one was asked for, or at withdrawal. */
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
