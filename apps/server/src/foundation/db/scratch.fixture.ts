import { mkdirSync, mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { integer, pgTable, text, timestamp } from "drizzle-orm/pg-core";

/** A table for the database's own tests, so that they depend on no feature. */
export const notes = pgTable("notes", {
  id: integer().primaryKey(),
  bodyText: text(),
  writtenAt: timestamp({ withTimezone: true }),
});

/** A new folder that holds the one migration that creates `notes`. */
export function createScratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "push-talk-db-"));
  mkdirSync(join(folder, "meta"));
  writeFileSync(join(folder, "meta/_journal.json"), JSON.stringify({ entries: [{ tag: "notes", when: 1 }] }));
  writeFileSync(
    join(folder, "notes.sql"),
    "create table notes (id integer primary key, body_text text, written_at timestamptz)",
  );
  return folder;
}
