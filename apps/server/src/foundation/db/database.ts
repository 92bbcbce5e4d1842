import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import { openEmbedded } from "./embedded/open";
import { MIGRATIONS_FOLDER } from "./format";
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

/** Connects, and applies the migrations that the database still lacks. With no folder it leaves the database as it is. */
export function openDatabase(
  location: DatabaseLocation,
  migrationsFolder: string | null = MIGRATIONS_FOLDER,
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
