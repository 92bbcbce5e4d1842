import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import { isJoinLinkWaiting } from "@/features/groups/useJoinLinks";
import type { StackRoutes } from "./routes";

/** Lets the browser's Back and Forward move between screens. They share one address, so a reload starts at the first. */
export const browserHistory: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  getStateFromPath: () => undefined,
  // A join link stays in the address until it is used, to outlast a reload.
  getPathFromState: () => location.pathname + (isJoinLinkWaiting() ? location.search : ""),
};
