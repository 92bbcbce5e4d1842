import { StyleSheet } from "react-native";
import { Text } from "./Text";
import { space } from "./tokens";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="status" color="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
});
