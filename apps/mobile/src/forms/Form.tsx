import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { space } from "@/ui";

/** In a browser this is a real form element, which password managers need. */
export function Form({ children }: { children: ReactNode }) {
  return (
    <View role={Platform.select({ web: "form" })} style={styles.form}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
});
