import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { size } from "./tokens";

/** Fills a screen up to a readable width, and shrinks so that its last child sits on top of the keyboard. */
export function KeyboardDock({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.dock}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, width: "100%", maxWidth: size.wideColumn, alignSelf: "center" },
});
