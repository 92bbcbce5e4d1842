import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `active` is true on the focused screen, Android's back button runs the handler instead of leaving the screen.
 */
export function useBackButton(active: boolean, goBack: () => void) {
  const focused = useIsFocused();
  const onBack = useEffectEvent(goBack);

  useEffect(() => {
    if (!active || !focused || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, focused]);
}
