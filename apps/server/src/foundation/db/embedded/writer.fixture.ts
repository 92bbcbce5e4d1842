// A process for tests to kill: writes notes forever, and prints each id once it is committed.
import { openDatabase } from "../database";
import { notes } from "../scratch.fixture";

const [dataDir = "", migrationsFolder] = process.argv.slice(2);
const { db } = await openDatabase({ kind: "embedded", dataDir }, migrationsFolder);
for (let id = await db.$count(notes); ; id++) {
  await db.insert(notes).values({ id });
  console.log(String(id));
}
