import { createKeyedMutex } from "@pushtalk/protocol";
import { z } from "zod";
import type { Ports, Storage } from "../ports";

/**
 * For a cached list, in which an item that cannot be read costs only itself. Fields that this release does not know
 * stay on the others, for the release that does.
 */
export const readableItems = <Item extends object>(schema: z.ZodType<Item>) =>
  z.array(z.unknown()).transform((items) =>
    items.flatMap((item): Item[] => {
      const { success, data } = schema.safeParse(item);
      return success ? [{ ...(item as object), ...data }] : [];
    }),
  );

export type JsonStorage = ReturnType<typeof createJsonStorage>;

/** Stores JSON under a prefix of a storage. Writes to a key keep their order. */
export function createJsonStorage(storage: Storage, prefix: string, reportFailure: Ports["reportFailure"]) {
  const withLock = createKeyedMutex<string>();
  const touched = new Set<string>();
  let wiped = false;

  const report = (error: unknown) => reportFailure("storage", error);

  /** Gives undefined if the item is missing or unreadable. */
  async function read<Schema extends z.ZodType>(name: string, schema: Schema): Promise<z.output<Schema> | undefined> {
    try {
      const text = await withLock(name, () => storage.get(prefix + name));
      return text === null ? undefined : schema.parse(JSON.parse(text));
    } catch (error) {
      report(error);
      return undefined;
    }
  }

  async function names(folder: string) {
    const keys = await storage.keys();
    return keys.filter((key) => key.startsWith(prefix + folder)).map((key) => key.slice(prefix.length));
  }

  /** Rejects if the device cannot store it. */
  async function write(name: string, value: unknown) {
    if (wiped) return;
    touched.add(name);
    await withLock(name, () => storage.set(prefix + name, JSON.stringify(value)));
  }

  function remove(name: string) {
    touched.delete(name);
    return withLock(name, () => storage.remove(prefix + name)).catch(report);
  }

  return {
    read,
    write,
    remove,
    names,

    async readFolder<Schema extends z.ZodType>(folder: string, schema: Schema) {
      const values = await Promise.all((await names(folder)).map((name) => read(name, schema)));
      return values.filter((value) => value !== undefined) as z.output<Schema>[];
    },

    /** Nobody waits for it, so a failure is only reported. */
    writeInBackground: (name: string, value: unknown) => void write(name, value).catch(report),

    /** Removes the items and ignores all later writes, so that work still under way cannot bring one back. */
    async wipe(isKept: (name: string) => boolean = () => false) {
      wiped = true;
      const all = new Set([...touched, ...(await names(""))]);
      await Promise.all([...all].filter((name) => !isKept(name)).map(remove));
    },
  };
}
