import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useOnDuty } from "@/features/duty/useOnDuty";
import { showToast } from "@/ui";

export function useSharing() {
  const { t } = useTranslation();
  const { groups, location, connection } = useAccount();
  const onDuty = useOnDuty();
  const permission = useStore(location.tracker.store, (state) => state.permission);
  const { reporter, isStopUnsent } = useStore(location.reporter.store);
  const isOffline = useStore(connection.store, ({ status }) => status === "offline");
  const isFromOtherDevice = reporter === "other";
  return {
    tracker: location.tracker,
    permission,
    onDuty,
    isFromOtherDevice,
    mayReport: onDuty && (permission === "always" || permission === "foreground"),
    /** The switch may show as off only if no other device places the marker. */
    blocked: permission === "denied" && !isFromOtherDevice,
    isMarkerLeftBehind: isStopUnsent && isOffline && !isFromOtherDevice,
    count: useStore(groups.store, ({ list }) => list.filter((each) => each.sharingLocation).length),
    warnUnless: (serverKnows: boolean) => serverKnows || showToast(t("location.hiddenOnceOnline")),
  };
}
