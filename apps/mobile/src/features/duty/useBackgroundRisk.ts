import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { useAppVisible } from "@/platform/useAppVisible";
import { useOnDuty } from "./useOnDuty";

/** Returns the reason why this phone may stop playing talk while its screen is off, if there is one. */
export function useBackgroundRisk() {
  const { groups, location } = useAccount();
  const onDuty = useOnDuty();
  const visible = useAppVisible();
  const permission = useStore(location.tracker.store, (state) => state.permission);
  const sharing = useStore(groups.store, ({ list }) => list.some((group) => group.sharingLocation));
  const [optimised, setOptimised] = useState(false);

  // This is checked each time that the app returns to the foreground, since the user may have changed the setting.
  useEffect(() => {
    if (Platform.OS === "android" && visible) void isBatteryOptimizationEnabledAsync().then(setOptimised);
  }, [visible]);

  if (!onDuty) return undefined;
  if (optimised) return "battery";
  const tracked = sharing && permission === "always";
  return Platform.OS === "ios" && permission && !tracked ? "suspends" : undefined;
}
