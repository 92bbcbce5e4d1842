import type { SQL } from "drizzle-orm";
import type { Database } from "./database";

/**
 * The rows of a raw statement, which the two drivers wrap differently.
 * Columns keep their SQL names; timestamps and bigints, `count(*)` too, arrive as strings.
 * Pass a time as an ISO string: postgres-js takes no Date here.
 */
export async function queryRows<Row>(db: Database, statement: SQL): Promise<Row[]> {
  const result = (await db.execute(statement)) as Row[] | { rows: Row[] };
  return Array.isArray(result) ? [...result] : result.rows;
}
