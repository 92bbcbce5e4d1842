import type { GroupId, UserId } from "@pushtalk/protocol";
import { doublePrecision, foreignKey, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { time } from "../db/columns";
import { memberships } from "../groups/tables";

/** Only the latest of each member. Nothing that changes is indexed, so updates leave little to vacuum. */
export const fixes = pgTable(
  "fixes",
  {
    groupId: uuid().$type<GroupId>().notNull(),
    userId: uuid().$type<UserId>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision(),
    headingDeg: doublePrecision(),
    speedMps: doublePrecision(),
    batteryPct: integer(),
    recordedAt: time().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    foreignKey({
      name: "fixes_membership_fk",
      columns: [table.groupId, table.userId],
      foreignColumns: [memberships.groupId, memberships.userId],
    }).onDelete("cascade"),
  ],
);
