import type { KeyValueStore } from "@pushtalk/client";
import { storage } from "./storage";

const prefix = "pushtalk.secret.";

/** A browser has no keychain. Its storage is at least private to this origin. */
export const secrets: KeyValueStore = {
  get: (key) => storage.get(prefix + key),
  set: (key, value) => storage.set(prefix + key, value),
  remove: (key) => storage.remove(prefix + key),
};
