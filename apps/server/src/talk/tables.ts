import type { AudioQuality, SessionId, TalkMode, UserId } from "@pushtalk/protocol";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { author } from "../accounts/tables";
import { steadyTime, time } from "../foundation/db/columns";
import { parentGroup } from "../memberships/tables";

/** Who spoke when, and who heard. The audio is never stored. */
export const talks = pgTable(
  "talks",
  {
    id: uuid().$type<SessionId>().primaryKey(),
    groupId: parentGroup(),
    speakerId: author(),
    mode: text().$type<TalkMode>().notNull(),
    emergency: boolean().notNull(),
    quality: text().$type<AudioQuality>().notNull(),
    durationMs: integer().notNull(),
    heardBy: uuid().array().$type<UserId[]>().notNull().default([]),
    startedAt: time().notNull(),
    steadyStartedAt: steadyTime().notNull().default(0),
    endedAt: time(),
  },
  (table) => [
    index().on(table.groupId, table.startedAt),
    index().on(table.groupId, table.steadyStartedAt),
    index().on(table.speakerId),
  ],
);
