import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { Text } from "./Text";
import { themedStyles } from "./theme";
import { radius, size, space } from "./tokens";

const visibleMs = 3500;
/** This keeps a toast above the tab bar and the controls that sit on it. */
const bottomOffset = 136;

const useToast = create<{ toast?: { message: string } }>(() => ({}));

/** Confirms something briefly. What the user must act on belongs in a `Notice`. */
export function showToast(message: string) {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: undefined }), visibleMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { bottom: bottom + bottomOffset }]}>
      <View role="alert" style={styles.toast}>
        <Text variant="label" color="onFill" centered>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: { position: "absolute", left: space.lg, right: space.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: size.column,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.capsule,
    backgroundColor: colors.toast,
  },
}));
