import { StyleSheet, View } from "react-native";
import { Button, Notice, space } from "@/ui";

export interface LoadAction {
  run: () => void;
  busy: boolean;
  error: string | undefined;
}

/** Marks the edge of a list that has more pages. They load automatically until one fails. */
export function LoadMore({ label, action }: { label: string; action: LoadAction }) {
  return (
    <View style={styles.edge}>
      {!!action.error && <Notice tone="error" message={action.error} />}
      <Button label={label} variant="link" busy={action.busy} onPress={action.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
