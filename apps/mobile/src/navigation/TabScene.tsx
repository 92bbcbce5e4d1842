import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

/** In a browser the inactive tabs stay behind the open one, so they are hidden to keep the Tab key out of them. */
export function TabScene({ children }: { children: ReactNode }) {
  return <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({ web: { visibility: "hidden" }, default: {} }) as ViewStyle,
});
