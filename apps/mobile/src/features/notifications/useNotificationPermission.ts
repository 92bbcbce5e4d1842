import type { Permission } from "@pushtalk/client";
import { useEffect } from "react";
import { create } from "zustand";
import { tray } from "@/platform/notifier";
import { useAppVisible } from "@/platform/useAppVisible";

const useKnown = create<{ permission?: Permission }>(() => ({}));

const check = async () => useKnown.setState({ permission: await tray.permission() });

/** Call it from a press: a browser asks only then. */
export const askForNotifications = () => tray.requestPermission().then(check);

/** Checked again whenever the app comes back, perhaps from the settings. */
export function useNotificationPermission() {
  const visible = useAppVisible();
  useEffect(() => void (visible && check()), [visible]);
  return useKnown().permission;
}
