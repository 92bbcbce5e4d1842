import type { Permission } from "@pushtalk/client";
import { useEffect } from "react";
import { create } from "zustand";
import { tray } from "@/platform/notifier";
import { useAppVisible } from "@/platform/useAppVisible";

const usePermissionStore = create<{ permission?: Permission }>(() => ({}));

const check = async () => usePermissionStore.setState({ permission: await tray.permission() });

/** Call this from a press, because a browser shows its prompt only then. */
export const askForNotifications = () => tray.requestPermission().then(check);

/** The permission is checked on each return to the app, since the user may have changed it in the settings. */
export function useNotificationPermission() {
  const visible = useAppVisible();
  useEffect(() => void (visible && check()), [visible]);
  return usePermissionStore().permission;
}
