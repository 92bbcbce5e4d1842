import { type Fix, type GroupId, type NewFix, toIsoTime, type UserId } from "@pushtalk/protocol";
import { sql } from "drizzle-orm";
import { createBatches } from "../batches";
import type { Core } from "../context";
import { queryRows } from "../db/rows";
import { rooms } from "../realtime/rooms";

const GATHER_MS = 500;

const keyOf = ({ groupId, userId }: Pick<Fix, "groupId" | "userId">) => `${groupId} ${userId}`;

/** By the server's clock, and never in the future, where it would outlast every real fix. */
function trueTimeOf(recordedAt: string, sentAt: string | undefined, now: number) {
  const clockErrorMs = sentAt ? Date.parse(sentAt) - now : 0;
  const corrected = Date.parse(recordedAt) - clockErrorMs;
  return toIsoTime(Math.max(0, Math.min(corrected, now)));
}

export type FixWriter = ReturnType<typeof createFixWriter>;

/** Stores and relays fixes. They are written together, since a commit for each would cost more than all of voice. */
export function createFixWriter({ db, io, clock }: Core) {
  // The lock on the membership keeps a fix from slipping in behind "sharing off".
  async function write(reported: Fix[]) {
    const oldestFirst = reported.toSorted((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
    const fixes = new Map(oldestFirst.map((fix) => [keyOf(fix), fix]));
    const stored = await queryRows<Pick<Fix, "groupId" | "userId">>(
      db,
      sql`
        insert into fixes (group_id, user_id, lat, lng, accuracy_m, heading_deg, speed_mps, battery_pct, recorded_at)
        select fix.* from json_to_recordset(${JSON.stringify([...fixes.values()])}::text::json) as fix(
          "groupId" uuid, "userId" uuid, lat float8, lng float8,
          "accuracyM" float8, "headingDeg" float8, "speedMps" float8, "batteryPct" int, "recordedAt" timestamptz
        )
        join memberships on group_id = "groupId" and user_id = "userId"
        where sharing_location and (sharing_since is null or "recordedAt" >= sharing_since)
        order by "groupId", "userId" for share of memberships
        on conflict (group_id, user_id) do update set
          lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, heading_deg = excluded.heading_deg,
          speed_mps = excluded.speed_mps, battery_pct = excluded.battery_pct, recorded_at = excluded.recorded_at
        where excluded.recorded_at > fixes.recorded_at
        returning group_id as "groupId", user_id as "userId"`,
    );
    for (const row of stored) {
      const fix = fixes.get(keyOf(row));
      if (fix) io.to(rooms.map(fix.groupId)).emit("fix", fix);
    }
  }

  const add = createBatches(clock, GATHER_MS, write);

  return {
    /** Settles after the commit. A fix that is older than the stored one, or is not being shared, is dropped. */
    report: (userId: UserId, groupId: GroupId, fix: NewFix, sentAt?: string) =>
      add({ ...fix, userId, groupId, recordedAt: trueTimeOf(fix.recordedAt, sentAt, clock.now()) }),
  };
}
