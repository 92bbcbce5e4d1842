import { type Fix, type GroupId, type NewFix, toIsoTime, type UserId } from "@pushtalk/protocol";
import { sql } from "drizzle-orm";
import type { Core } from "../context";
import { queryRows } from "../db/rows";
import { rooms } from "../realtime/rooms";

const GATHER_MS = 500;
/** A smaller difference between the clocks is more likely the network's delay. */
const CLOCK_TOLERANCE_MS = 3_000;

const keyOf = ({ groupId, userId }: Pick<Fix, "groupId" | "userId">) => `${groupId} ${userId}`;

/** By the server's clock, and never in the future, where it would outlast every real fix. */
function trueTimeOf(recordedAt: string, sentAt: string | undefined, now: number) {
  const clockErrorMs = sentAt ? Date.parse(sentAt) - now : 0;
  const corrected = Date.parse(recordedAt) - (Math.abs(clockErrorMs) > CLOCK_TOLERANCE_MS ? clockErrorMs : 0);
  return toIsoTime(Math.max(0, Math.min(corrected, now)));
}

export type FixWriter = ReturnType<typeof createFixWriter>;

/** Stores and relays fixes. They are written together, since a commit for each would cost more than all of voice. */
export function createFixWriter({ db, io, clock }: Core) {
  let batch: { fixes: Map<string, Fix>; written: Promise<void> } | undefined;

  // The lock on the membership keeps a fix from slipping in behind "sharing off".
  async function write(fixes: Map<string, Fix>) {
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

  function openBatch() {
    const fixes = new Map<string, Fix>();
    const written = new Promise<void>((gathered) => clock.after(GATHER_MS, gathered)).then(() => {
      batch = undefined;
      return write(fixes);
    });
    return { fixes, written };
  }

  return {
    /** Settles after the commit. A fix that is older than the stored one, or is not being shared, is dropped. */
    report(userId: UserId, groupId: GroupId, reported: NewFix, sentAt?: string) {
      const fix = { ...reported, userId, groupId, recordedAt: trueTimeOf(reported.recordedAt, sentAt, clock.now()) };
      batch ??= openBatch();
      if (fix.recordedAt >= (batch.fixes.get(keyOf(fix))?.recordedAt ?? "")) batch.fixes.set(keyOf(fix), fix);
      return batch.written;
    },
  };
}
