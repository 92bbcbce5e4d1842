import { Database as SqliteFile, SQLiteError } from "bun:sqlite";
import { mkdirSync } from "node:fs";
import { join, resolve } from "node:path";

export class DataDirInUse extends Error {}

function openLockFile(dataDir: string) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return new SqliteFile(join(dataDir, "db.lock"));
  } catch (cause) {
    throw new Error(
      `DATA_DIR must be a folder that this user can write to. ${resolve(dataDir)} is not. (${String(cause)})`,
    );
  }
}

/**
 * Two servers on one folder would lose rows. SQLite is here only for its file lock, which the
 * system releases when the process dies. Returns the function that unlocks.
 */
export function lockDataDir(dataDir: string): () => void {
  const file = openLockFile(dataDir);
  try {
    file.run("pragma journal_mode = off; begin exclusive");
  } catch (error) {
    file.close();
    if (!(error instanceof SQLiteError && error.code === "SQLITE_BUSY")) throw error;
    throw new DataDirInUse(`Another Push Talk server is using ${resolve(dataDir)}. Stop it, or set another DATA_DIR.`);
  }
  return () => file.close();
}
