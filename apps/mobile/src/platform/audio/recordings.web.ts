import type { Storage } from "@pushtalk/client";
import { createStore, del, get, keys, set } from "idb-keyval";

const database = createStore("push-talk", "recordings");

export const recordings: Storage = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  keys: () => keys<string>(database),
};
