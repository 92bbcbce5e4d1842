import { type Group, staleAt } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useFormat } from "@/i18n/useFormat";
import { useNow } from "@/platform/useNow";
import type { MemberMarker } from "./canvas/types";

const TICK_MS = 1_000;
const HIDDEN_TICK_MS = 3_600_000;
/** Ages go up in steps, so that a marker is not drawn anew every second. */
const AGE_STEP_MS = 10_000;

/** Returns the fixes to show. The user's own is hidden as soon as they stop sharing, even offline. */
export function useShownFixes(group: Group) {
  const { location, userId } = useAccount();
  const fixes = useStore(location.positions.store, (byGroup) => byGroup[group.id]) ?? [];
  return fixes.filter((fix) => group.sharingLocation || fix.userId !== userId);
}

/** Returns the group's markers. Their ages follow the server's clock, since the device's may be wrong. */
export function useMarkers(group: Group, onScreen: boolean): MemberMarker[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, connection, userId: ownId } = useAccount();
  const known = useStore(members.store, (byGroup) => byGroup[group.id]);
  const now = useNow(connection.serverTime.now, onScreen ? TICK_MS : HIDDEN_TICK_MS);
  const names = new Map(known?.map(({ userId, displayName }) => [userId, displayName]));
  const justNow = t("location.justNow");

  return useShownFixes(group).flatMap((fix) => {
    const { userId, lat, lng, headingDeg } = fix;
    const name = names.get(userId);
    if (!name) return [];
    const ageMs = Math.floor((now - Date.parse(fix.recordedAt)) / AGE_STEP_MS) * AGE_STEP_MS;
    return {
      userId,
      lat,
      lng,
      headingDeg: headingDeg && Math.round(headingDeg),
      name: userId === ownId ? t("groups.you", { name }) : name,
      age: ageMs > 0 ? format.age(now - ageMs, now) : justNow,
      stale: now > staleAt(fix, group.gpsIntervalSec),
    };
  });
}
