import type { Group } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/client";
import { showNotStoredToast } from "@/features/unsent/showNotStoredToast";
import { Button, space, SwitchRow } from "@/ui";
import { useSharing } from "./useSharing";

/** Shows this group's sharing switch, and how many groups can see the user in all. */
export function SharingRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const { tracker, permission, onDuty, mayReport, isFromOtherDevice, isMarkerLeftBehind, blocked, count, warnUnless } =
    useSharing();

  function hint() {
    if (count === 0) return t("location.sharingWithNone");
    if (isMarkerLeftBehind) return t("location.hiddenOnceOnline");
    if (permission && !mayReport && !isFromOtherDevice)
      return t(onDuty ? "location.notFromThisDevice" : "duty.notSending");
    return t(group.sharingLocation ? "location.sharingWith" : "location.sharingWithOthers", { count });
  }

  function share(on: boolean) {
    groups.setSwitches(group.id, { sharingLocation: on }).then((sent) => warnUnless(on || sent), showNotStoredToast);
    if (on && permission === "undetermined") void tracker.requestPermission();
  }

  return (
    <SwitchRow
      label={t("location.share")}
      hint={hint()}
      value={group.sharingLocation && !blocked}
      disabled={blocked}
      onChange={share}
      last
    />
  );
}

/** This button shows whenever this group's switch is not enough to hide the user from everyone. */
export function PauseAllButton({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { tracker, blocked, count, warnUnless } = useSharing();
  if (count <= (group.sharingLocation && !blocked ? 1 : 0)) return null;
  return (
    <Button
      label={t("location.pauseAll")}
      variant="link"
      style={{ flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.sm }}
      onPress={() => void tracker.pauseAll().then((sent) => warnUnless(sent.every(Boolean)), showNotStoredToast)}
    />
  );
}
