import { createWriteStream } from "node:fs";
import { link, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { formatOf } from "../db/format";
import { queryRows } from "../db/rows";

/** A backup is gzipped JSON, one of these to a line: the head, the rows, and an end that shows it is whole. */
export type BackupLine = { pushTalkBackup: 1; format: number } | { table: string; rows: unknown[] } | { end: true };

const ROWS_PER_LINE = 2_000;

/** From the catalogue, so that it suits any format. Each table comes after those that it refers to. */
async function tablesInOrder(tx: Database) {
  const rows = await queryRows<{ name: string }>(
    tx,
    sql`
      with recursive placed(id, depth) as (
        select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
        union select conrelid, depth + 1 from pg_constraint join placed on confrelid = id where contype = 'f' and conrelid <> id
      )
      select relname::text as name from placed join pg_class on oid = id group by relname order by max(depth), relname`,
  );
  return rows.map(({ name }) => name);
}

async function* linesOf(tx: Database) {
  const format = await formatOf(tx);
  if (format === 0) throw new Error("There is no Push Talk data here. Check DATA_DIR and DATABASE_URL.");
  yield `${JSON.stringify({ pushTalkBackup: 1, format } satisfies BackupLine)}\n`;
  for (const table of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare backup no scroll cursor for select row_to_json(t)::text as json from ${sql.identifier(table)} as t`,
    );
    for (
      let rows;
      (rows = await queryRows<{ json: string }>(tx, sql.raw(`fetch ${ROWS_PER_LINE} from backup`))).length > 0;
    ) {
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await tx.execute(sql`close backup`);
  }
  yield `${JSON.stringify({ end: true } satisfies BackupLine)}\n`;
}

/** One consistent snapshot. The file appears only once it is whole and on disk, and never replaces another. */
export async function writeBackup(db: Database, path: string) {
  const unfinished = `${path}.${crypto.randomUUID()}.part`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(linesOf(tx), createGzip({ level: 3 }), createWriteStream(unfinished, { mode: 0o600, flush: true })),
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
    await link(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
}
