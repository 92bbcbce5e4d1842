import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { watchLocationPermission } from "@/platform/locator";
import { openSystemSettings } from "@/platform/systemSettings";
import { Button, Notice, space } from "@/ui";

/** What the location permission keeps from working, and the way to mend it. The system asks only after a press here. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { groups, location } = useAccount();
  const { tracker } = location;
  const permission = useStore(tracker.store, (state) => state.permission);
  const shares = useStore(groups.store, ({ list }) => list.some((group) => group.sharingLocation));
  const [askedForAlways, setAskedForAlways] = useState(false);

  useEffect(() => watchLocationPermission(() => void tracker.checkPermission()), [tracker]);

  if (!permission || permission === "always" || (!shares && permission !== "denied")) return null;

  const toSettings = openSystemSettings && { label: t("location.openSettings"), onPress: openSystemSettings };
  const askForAlways = {
    label: t("location.allowAlways"),
    // The system may have stopped asking, which leaves its settings.
    onPress: () => void tracker.requestPermission().then(() => setAskedForAlways(true)),
  };
  const where = toSettings ? "OnPhone" : "InBrowser";
  const { message, action } = {
    undetermined: {
      message: t("location.offer"),
      action: { label: t("location.allow"), onPress: () => void tracker.requestPermission() },
    },
    foreground: {
      message: t(`location.foreground${where}`),
      action: toSettings && (askedForAlways ? toSettings : askForAlways),
    },
    denied: { message: t(`location.denied${where}`), action: toSettings },
  }[permission];

  return (
    <View style={styles.frame}>
      <Notice tone={permission === "denied" ? "warning" : "info"} message={message}>
        {action && <Button {...action} style={styles.button} />}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.sm },
  button: { paddingVertical: space.sm },
});
