import pLimit from "p-limit";
import type { Storage } from "../ports";

/**
 * Collects a migration's changes in memory, to be saved afterwards in the same order. An account can then open with all
 * of its data even on a device that is too full to save them.
 */
export function stageChanges(storage: Storage) {
  /** A null value is a removal. */
  const unsaved: { key: string; value: string | null }[] = [];
  const unreadKeys = new Set<string>();
  const oneAtATime = pLimit(1);

  const save = () =>
    oneAtATime(async () => {
      for (let change = unsaved[0]; change; change = unsaved[0]) {
        await (change.value === null ? storage.remove(change.key) : storage.set(change.key, change.value));
        unsaved.shift();
      }
    });

  async function get(key: string) {
    const change = unsaved.filter((other) => other.key === key).at(-1);
    return change ? change.value : storage.get(key);
  }

  // Keys that wait for their removal are listed too, so that a logout finds them.
  const keys = async () => [...new Set([...unsaved.map(({ key }) => key), ...(await storage.keys())])];

  const forMigration: Storage = {
    keys,
    get: (key) =>
      get(key).catch((error: unknown) => {
        unreadKeys.add(key);
        throw error;
      }),
    set: async (key, value) => void unsaved.push({ key, value }),
    async remove(key) {
      // What the device failed to read has not been copied, so it stays for the next start.
      if (!unreadKeys.has(key)) unsaved.push({ key, value: null });
    },
  };

  /** Nothing new is written before the migration is saved, since it could overwrite what has yet to be moved. */
  const whileUnsaved: Storage = {
    keys,
    get,
    set: (key, value) => save().then(() => storage.set(key, value)),
    async remove(key) {
      await oneAtATime(async () => {
        await storage.remove(key);
        unsaved.splice(0, unsaved.length, ...unsaved.filter((change) => change.key !== key));
      });
      // The removal may have made room. If it has not, the next write tries again.
      await save().catch(() => {});
    },
  };

  return { forMigration, whileUnsaved, save, hasReadFailed: () => unreadKeys.size > 0 };
}
