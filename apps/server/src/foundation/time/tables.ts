import { pgTable } from "drizzle-orm/pg-core";
import { steadyTime, time } from "../db/columns";

/** The latest reading of both clocks, from which the steady one goes on after a restart. */
export const clockReadings = pgTable("clock_readings", {
  steadyAt: steadyTime().primaryKey(),
  wallAt: time().notNull(),
});
