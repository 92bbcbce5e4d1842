import type { Storage } from "@pushtalk/client";
import { Directory, File, Paths } from "expo-file-system";

// The cache folder is left out of the phone's cloud backups, but the system may empty it, so unsent talks stay out of it.
const cacheFolder = () => new Directory(Paths.cache, "recordings");
const unsentFolder = () => new Directory(Paths.document, "unsent-talks");
const folderOf = (key: string) => (key.startsWith("user|") ? unsentFolder() : cacheFolder());

// Names avoid percent signs, because the file API would decode them as part of a URL.
const nameOf = (key: string) => key.replace(/[^a-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
const keyOf = (name: string) =>
  name.replace(/_([0-9a-f]+)_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
const fileOf = (key: string) => new File(folderOf(key), nameOf(key));

export const recordings: Storage = {
  get: async (key) => (fileOf(key).exists ? fileOf(key).text() : null),

  async set(key, value) {
    folderOf(key).create({ idempotent: true });
    await fileOf(key).write(value);
  },

  async remove(key) {
    if (fileOf(key).exists) fileOf(key).delete();
  },

  keys: async () =>
    [cacheFolder(), unsentFolder()]
      .flatMap((folder) => (folder.exists ? folder.list() : []))
      .map(({ name }) => keyOf(name)),
};
