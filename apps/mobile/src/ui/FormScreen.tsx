import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen, type ScreenProps } from "./Screen";
import { size, space } from "./tokens";

/** This leaves room under the focused field for its error and the button that follows. */
const keyboardClearance = 96;

/** Lays a screen out as one scrolling column, and keeps the focused field above the keyboard. */
export function FormScreen({ children, ...header }: ScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen {...header}>
      <KeyboardAwareScrollView
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.page}
      >
        <View style={[styles.column, { marginBottom: bottom }]}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    gap: space.xl,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
});
