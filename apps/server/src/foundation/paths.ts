import { closeSync, existsSync, fsyncSync, openSync } from "node:fs";
import { homedir } from "node:os";
import { join, resolve } from "node:path";

/**
 * The full form of a path that someone typed. A leading `~` is the home folder, as in a shell, unless the path
 * exists as written: data in a folder that is really named `~` must not be left behind.
 */
export function resolveTypedPath(typed: string, from = "") {
  const asWritten = resolve(from, typed);
  if (!typed.startsWith("~") || existsSync(asWritten)) return asWritten;
  if (typed === "~" || typed.startsWith("~/")) return join(homedir(), typed.slice(1));
  throw new Error(`Only ~/ stands for a home folder. Write ${typed} as a full path, or begin it with ./`);
}

/** Flushes a file's content, or a folder's entries, to the disk. */
export function syncPath(path: string) {
  const descriptor = openSync(path, "r");
  try {
    fsyncSync(descriptor);
  } catch (error) {
    // Some network disks cannot sync a folder, and say so with this code.
    if ((error as NodeJS.ErrnoException).code !== "EINVAL") throw error;
  } finally {
    closeSync(descriptor);
  }
}
