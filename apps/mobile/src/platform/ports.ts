import type { Ports } from "@pushtalk/client";
import { systemClock } from "@pushtalk/protocol";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { audioPorts } from "./audio";
import { reportFailure } from "./crashReports";
import { locator } from "./locator";
import { notifier } from "./notifier";
import { secrets } from "./secrets";
import { storage } from "./storage";

export const ports: Ports = {
  clock: systemClock,
  newUuid: randomUUID,
  storage,
  secrets,
  audio: audioPorts,
  locator,
  notifier,
  throttlesFailedSockets: Platform.OS === "web",
  reportFailure,
};
