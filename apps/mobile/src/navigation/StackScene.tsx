import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { TalkDock } from "@/features/talk/TalkDock";

/** A screen that covers the tabs must show an open microphone too. */
export function StackScene({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView edges={["bottom"]} style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <TalkDock />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
