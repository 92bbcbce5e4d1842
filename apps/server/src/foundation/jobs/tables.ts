import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { steadyTime } from "../db/columns";

/** Work still to do. A node claims a job by moving its `dueAt` ahead. */
export const queuedJobs = pgTable(
  "jobs",
  {
    id: uuid().primaryKey().defaultRandom(),
    type: text().notNull(),
    payload: jsonb().notNull(),
    failures: integer().notNull().default(0),
    queuedAt: steadyTime().notNull(),
    dueAt: steadyTime().notNull(),
  },
  (table) => [index().on(table.type, table.dueAt)],
);

export type JobRow = typeof queuedJobs.$inferSelect;
