import type { ClientId, Message, MessageId, UserId } from "@pushtalk/protocol";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { author } from "../accounts/tables";
import { time } from "../db/columns";
import { parentGroup } from "../groups/tables";

export const messages = pgTable(
  "messages",
  {
    id: uuid().$type<MessageId>().primaryKey(),
    groupId: parentGroup(),
    seq: integer().notNull(),
    rev: integer().notNull(),
    senderId: author(),
    clientId: uuid().$type<ClientId>().notNull(),
    kind: text().$type<Message["kind"]>().notNull(),
    /** A system line keeps its key here. */
    body: text().notNull(),
    systemValue: text(),
    subjectId: author(),
    replyToId: uuid().$type<MessageId>(),
    mentions: uuid().array().$type<UserId[]>().notNull().default([]),
    needsAck: boolean().notNull().default(false),
    pinned: boolean().notNull().default(false),
    expiresAt: time(),
    createdAt: time().notNull(),
    editedAt: time(),
    deletedAt: time(),
  },
  (table) => [
    uniqueIndex().on(table.groupId, table.seq),
    uniqueIndex().on(table.groupId, table.rev),
    uniqueIndex().on(table.senderId, table.clientId),
    index()
      .on(table.subjectId)
      .where(sql`${table.subjectId} is not null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
