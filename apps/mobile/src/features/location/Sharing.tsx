import type { Group } from "@pushtalk/protocol";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useOnDuty } from "@/features/duty/useOnDuty";
import { sayNotStored } from "@/features/unsent/sayNotStored";
import { Button, showToast, space, SwitchRow } from "@/ui";

function useSharing() {
  const { t } = useTranslation();
  const { groups, location } = useAccount();
  const permission = useStore(location.tracker.store, (state) => state.permission);
  const count = useStore(groups.store, ({ list }) => list.filter((each) => each.sharingLocation).length);
  const denied = permission === "denied";
  const warnUnless = (serverKnows: boolean) => serverKnows || showToast(t("location.hiddenOnceOnline"));
  return { tracker: location.tracker, permission, denied, count, warnUnless };
}

/** The switch for this group, and how many groups see the user in all. */
export function SharingRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { groups } = useAccount();
  const { tracker, permission, denied, count, warnUnless } = useSharing();
  const onDuty = useOnDuty();

  function hint() {
    if (count === 0) return t("location.sharingWithNone");
    if (!onDuty) return t("duty.notSending");
    if (denied || permission === "undetermined") return t("location.notFromThisDevice");
    return t(group.sharingLocation ? "location.sharingWith" : "location.sharingWithOthers", { count });
  }

  function share(on: boolean) {
    groups.setSwitches(group.id, { sharingLocation: on }).then((sent) => warnUnless(on || sent), sayNotStored);
    if (on && permission === "undetermined") void tracker.requestPermission();
  }

  return (
    <SwitchRow
      label={t("location.share")}
      hint={hint()}
      value={group.sharingLocation && !denied}
      disabled={denied}
      onChange={share}
    />
  );
}

/** Shows wherever the switch alone cannot hide the user from everyone. */
export function PauseAllButton({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { tracker, denied, count, warnUnless } = useSharing();
  if (count <= (group.sharingLocation && !denied ? 1 : 0)) return null;
  return (
    <Button
      label={t("location.pauseAll")}
      variant="link"
      style={{ flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.sm }}
      onPress={() => void tracker.pauseAll().then((sent) => warnUnless(sent.every(Boolean)), sayNotStored)}
    />
  );
}
