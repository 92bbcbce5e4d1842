import { join } from "node:path";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { openEmbedded } from "./embedded/open";
import { openPostgres } from "./postgres";

/** Either driver's database, or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>;

export type DatabaseLocation =
  | { kind: "postgres"; url: string }
  | { kind: "embedded"; dataDir: string }
  | { kind: "memory" };

export interface OpenedDatabase {
  db: Database;
  close: () => Promise<void>;
}

/** Connects, and applies the migrations that the database still lacks. */
export function openDatabase(
  location: DatabaseLocation,
  migrationsFolder = join(import.meta.dir, "../../drizzle"),
): Promise<OpenedDatabase> {
  switch (location.kind) {
    case "postgres":
      return openPostgres(location.url, migrationsFolder);
    case "embedded":
      return openEmbedded(location.dataDir, migrationsFolder);
    case "memory":
      return openEmbedded(undefined, migrationsFolder);
  }
}
