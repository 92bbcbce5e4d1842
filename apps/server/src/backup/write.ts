import { createWriteStream } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { sql } from "drizzle-orm";
import type { Database } from "../foundation/db/database";
import { formatOf } from "../foundation/db/format";
import { queryRows } from "../foundation/db/rows";
import { syncPath } from "../foundation/paths";
import { type BackupLine, readBackupRows } from "./file";

const ROWS_PER_LINE = 2_000;

/** The tables come from PostgreSQL's catalogue, so that this suits any format. Each follows those that it refers to. */
async function tablesInOrder(tx: Database) {
  const rows = await queryRows<{ name: string }>(
    tx,
    sql`
      with recursive placed(id, depth) as (
        select oid, 0 from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
        union select conrelid, depth + 1 from pg_constraint join placed on confrelid = id 
          where contype = 'f' and conrelid <> id and connamespace = 'public'::regnamespace
      )
      select relname::text as name from placed join pg_class on oid = id group by relname order by max(depth), relname`,
  );
  return rows.map(({ name }) => name);
}

async function* linesOf(tx: Database, written: { rowCount: number }) {
  const format = await formatOf(tx);
  if (format === 0) throw new Error("There is no Push Talk data here. Check DATA_DIR and DATABASE_URL.");
  // A database may be set to round its floating-point numbers.
  await tx.execute(sql`set local extra_float_digits = 3`);
  yield `${JSON.stringify({ pushTalkBackup: 1, format } satisfies BackupLine)}\n`;
  for (const table of await tablesInOrder(tx)) {
    await tx.execute(
      sql`declare backup no scroll cursor for select row_to_json(t)::text as json from ${sql.identifier(table)} as t`,
    );
    for (
      let rows;
      (rows = await queryRows<{ json: string }>(tx, sql.raw(`fetch ${ROWS_PER_LINE} from backup`))).length > 0;
    ) {
      written.rowCount += rows.length;
      yield `{"table":${JSON.stringify(table)},"rows":[${rows.map(({ json }) => json).join()}]}\n`;
    }
    await tx.execute(sql`close backup`);
  }
  yield `${JSON.stringify({ end: true } satisfies BackupLine)}\n`;
}

/** Checks the new file with the same reader that a restore uses. */
async function readBack(path: string, writtenRowCount: number) {
  try {
    let rowCount = 0;
    for await (const line of readBackupRows(path)) rowCount += line.rowCount;
    if (rowCount !== writtenRowCount) throw new Error(`It has ${rowCount} of ${writtenRowCount} rows.`);
  } catch (cause) {
    throw new Error("The backup could not be read back whole, so it was not kept. Check the disk.", { cause });
  }
}

/**
 * A rename would overwrite a file, so an empty file reserves the name first. Some disks have no hard links to do it
 * with.
 */
async function moveToFreeName(from: string, to: string) {
  await writeFile(to, "", { flag: "wx", mode: 0o600 });
  try {
    await rename(from, to);
  } catch (error) {
    await rm(to);
    throw error;
  }
  syncPath(dirname(to));
}

/** Writes one consistent snapshot. The file gets its name only after it has been synced and read back whole. */
export async function writeBackup(db: Database, path: string) {
  const unfinished = `${path}.${crypto.randomUUID()}.part`;
  const written = { rowCount: 0 };
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          linesOf(tx, written),
          createGzip({ level: 3 }),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
    await readBack(unfinished, written.rowCount);
    await moveToFreeName(unfinished, path);
  } finally {
    await rm(unfinished, { force: true });
  }
}
