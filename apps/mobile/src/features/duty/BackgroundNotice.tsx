import AsyncStorage from "@react-native-async-storage/async-storage";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { Button, Notice, space } from "@/ui";
import { useBackgroundRisk } from "./useBackgroundRisk";

const useChoice = create(
  persist(() => ({ dismissed: false }), {
    name: "pushtalk.pocketNotice",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// Some makers' phones have no battery optimisation list, and keep that setting on the app's own settings page.
const openBatterySettings = () =>
  void Linking.sendIntent("android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS").catch(() => Linking.openSettings());

/** Warns that the system may stop the app while the screen is off. The notice on Profile cannot be dismissed. */
export function BackgroundNotice({ dismissible = false }: { dismissible?: boolean }) {
  const { t } = useTranslation();
  const risk = useBackgroundRisk();
  const { dismissed } = useChoice();
  if (!risk || (dismissible && dismissed)) return null;
  return (
    <View style={styles.frame}>
      <Notice tone="warning" message={t(`duty.${risk}`)}>
        {risk === "battery" && <Button label={t("duty.openBattery")} onPress={openBatterySettings} />}
        {dismissible && (
          <Button
            label={t("duty.understood")}
            variant="outline"
            onPress={() => useChoice.setState({ dismissed: true })}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: space.md } });
