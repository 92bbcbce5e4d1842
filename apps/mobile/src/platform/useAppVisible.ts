import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

export const isAppVisible = () => AppState.currentState !== "background";

export function useAppVisible() {
  return useSyncExternalStore(subscribe, isAppVisible);
}
