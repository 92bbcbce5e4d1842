import type { Clock } from "@pushtalk/protocol";
import { desc, lt } from "drizzle-orm";
import type { Database } from "../db/database";
import type { Log } from "../log";
import { repeat } from "../timers";
import type { SteadyClock } from "./steady-clock";
import { clockReadings } from "./tables";

const SAVE_PAUSE_MS = 30_000;

interface Parts {
  db: Database;
  clock: Clock;
  steady: SteadyClock;
}

/** Use it for a node that starts alone. Only the wall clock can tell how long the server was down. */
export async function resumeSteadyClock({ db, clock, steady }: Parts) {
  const [last] = await db.select().from(clockReadings).orderBy(desc(clockReadings.steadyAt)).limit(1);
  steady.catchUp(last ? last.steadyAt + Math.max(0, clock.now() - last.wallAt.getTime()) : clock.now());
}

export async function saveClockReading({ db, clock, steady }: Parts) {
  const steadyAt = steady.now();
  await db
    .insert(clockReadings)
    .values({ steadyAt, wallAt: new Date(clock.now()) })
    .onConflictDoNothing();
  await db.delete(clockReadings).where(lt(clockReadings.steadyAt, steadyAt));
}

export const startSavingClockReadings = (parts: Parts & { log: Log }) =>
  repeat(parts, "save clock reading", SAVE_PAUSE_MS, () => saveClockReading(parts));
