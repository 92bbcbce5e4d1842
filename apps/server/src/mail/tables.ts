import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { LinkPurpose } from "../accounts/tables";
import { time } from "../db/columns";

/** Mail still to send. Its link is made at sending, so no usable token waits here. Its times are on the steady clock. */
export const mailJobs = pgTable(
  "mail_jobs",
  {
    id: uuid().primaryKey().defaultRandom(),
    purpose: text().$type<LinkPurpose>().notNull(),
    email: text().notNull(),
    failures: integer().notNull().default(0),
    queuedAt: time().notNull().defaultNow(),
    dueAt: time().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);

export type MailJob = typeof mailJobs.$inferSelect;
