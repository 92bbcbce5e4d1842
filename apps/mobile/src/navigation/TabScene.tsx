import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

/** In a browser the other tabs only lie behind the open one, where the Tab key would still reach them. */
export function TabScene({ children }: { children: ReactNode }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }) as ViewStyle,
});
