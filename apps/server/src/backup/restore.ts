import { randomInt } from "node:crypto";
import { createReadStream } from "node:fs";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { type Database, type DatabaseLocation, openDatabase } from "../db/database";
import { formatOf, MIGRATIONS_FOLDER, readJournal, refuseIfNewer } from "../db/format";
import { queryRows } from "../db/rows";
import type { BackupLine } from "./write";

const notABackup = (cause?: unknown) =>
  new Error("That file is not a whole Push Talk backup. Nothing was restored.", { cause });

async function* linesIn(path: string): AsyncGenerator<BackupLine> {
  const text = pipeline(createReadStream(path), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input: text, crlfDelay: Infinity })) yield JSON.parse(line);
  } catch (error) {
    throw notABackup(error);
  }
}

/** Opens the database with the migrations up to the backup's format. The rest are applied at the server's next start. */
async function openAtFormat(location: DatabaseLocation, format: number) {
  const folder = await mkdtemp(join(tmpdir(), "push-talk-restore-"));
  try {
    const journal = readJournal();
    await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
    await writeFile(
      join(folder, "meta/_journal.json"),
      JSON.stringify({ ...journal, entries: journal.entries.filter(({ when }) => when <= format) }),
    );
    return await openDatabase(location, folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function refuseIfInUse(location: DatabaseLocation, backupFormat: number) {
  const { db, close } = await openDatabase(location, null);
  try {
    const format = await formatOf(db);
    if (format > backupFormat || (format > 0 && (await queryRows(db, sql`select 1 from users limit 1`)).length > 0)) {
      throw new Error("This database is in use already. Restore into a new DATA_DIR, or an empty PostgreSQL database.");
    }
  } finally {
    await close();
  }
}

async function load(tx: Database, lines: AsyncIterable<BackupLine>) {
  let whole = false;
  for await (const line of lines) {
    whole = "end" in line;
    if (!("table" in line)) continue;
    const table = sql.identifier(line.table);
    await tx.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(line.rows)}::text::json)`,
    );
  }
  if (!whole) throw notABackup();
  // Devices may hold history from after the backup. A leap in the counter makes each of them load it afresh.
  await tx.execute(sql`update groups set rev = rev + ${randomInt(1_000_000, 10_000_000)}`);
}

/** All or nothing, and only into a database that holds nobody. */
export async function restoreBackup(location: DatabaseLocation, path: string) {
  let head: BackupLine | undefined;
  for await (head of linesIn(path)) break;
  if (!head || !("pushTalkBackup" in head)) throw notABackup();
  refuseIfNewer(head.format);
  await refuseIfInUse(location, head.format);
  const { db, close } = await openAtFormat(location, head.format);
  await db
    .transaction((tx) => load(tx, linesIn(path)))
    .then(() => db.execute(sql`analyze`))
    .finally(close);
}
