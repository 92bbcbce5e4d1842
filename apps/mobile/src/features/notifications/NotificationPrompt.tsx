import AsyncStorage from "@react-native-async-storage/async-storage";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { openSystemSettings } from "@/platform/systemSettings";
import { Button, Notice, space } from "@/ui";
import { askForNotifications, useNotificationPermission } from "./useNotificationPermission";

export const usePromptChoice = create(
  persist(() => ({ dismissed: false }), {
    name: "pushtalk.notificationPrompt",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/**
 * This shows while notifications are not allowed. The one on Profile cannot be dismissed, so the user can always find
 * it.
 */
export function NotificationPrompt({ dismissible = false }: { dismissible?: boolean }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const { dismissed } = usePromptChoice();
  if (!permission || permission === "granted" || (dismissible && dismissed)) return null;

  const canAsk = permission === "undetermined";
  const blocked = openSystemSettings ? "blockedOnPhone" : "blockedInBrowser";
  const enable = canAsk ? () => void askForNotifications() : openSystemSettings;
  return (
    <View style={styles.frame}>
      <Notice icon={canAsk ? Bell : BellOff} message={t(`notifications.${canAsk ? "offer" : blocked}`)}>
        {(enable || dismissible) && (
          <View style={styles.buttons}>
            {enable && (
              <Button
                label={t(`notifications.${canAsk ? "turnOn" : "openSettings"}`)}
                style={styles.button}
                onPress={enable}
              />
            )}
            {dismissible && (
              <Button
                label={t("notifications.notNow")}
                variant="outline"
                style={styles.button}
                onPress={() => usePromptChoice.setState({ dismissed: true })}
              />
            )}
          </View>
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
