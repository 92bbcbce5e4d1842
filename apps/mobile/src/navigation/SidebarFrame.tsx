import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Sidebar } from "./Sidebar";
import { useWide } from "./useWide";

/** The screens keep their place in the tree at any width, so a half-filled form outlives a resize. */
export function SidebarFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      {useWide() && <Sidebar />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  screens: { flex: 1 },
});
