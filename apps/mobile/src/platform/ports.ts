import type { Ports } from "@pushtalk/client";
import { systemClock } from "@pushtalk/protocol";
import { randomUUID } from "expo-crypto";
import { audioPorts } from "./audio";
import { secrets } from "./secrets";
import { storage } from "./storage";

export const ports: Ports = {
  clock: systemClock,
  newUuid: randomUUID,
  storage,
  secrets,
  audio: audioPorts,
  reportFailure: (job, error) => console.warn(`${job} failed`, error),
};
