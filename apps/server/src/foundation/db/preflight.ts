import { sql } from "drizzle-orm";
import type { Database } from "./database";
import { OWNERSHIP_ADVICE } from "./errors";
import { queryRows } from "./rows";

/** SQL_ASCII converts nothing, so it keeps UTF-8 as it comes. Any other encoding lacks most characters. */
const SUPPORTED_ENCODINGS = ["UTF8", "SQL_ASCII"];

/** Refuses at the start a database that would otherwise fail at some later request. */
export async function refuseIfUnusable(db: Database) {
  const [database] = await queryRows<{ encoding: string }>(
    db,
    sql`select current_setting('server_encoding') as encoding`,
  );
  if (database && !SUPPORTED_ENCODINGS.includes(database.encoding)) {
    throw new Error(
      `The database's encoding is ${database.encoding}, which cannot hold emoji and many scripts. ` +
        "Make a new one with: createdb --encoding=UTF8 --locale=C --template=template0. " +
        "If this one has data, back it up and restore it there.",
    );
  }
  // Another database user may have made our tables, as in a restore. They belong to whoever ran the migrations.
  const [lacking] = await queryRows<{ name: string; right: string }>(
    db,
    sql`
      select relname::text as name, "right" from pg_class, unnest(array['select', 'insert', 'update', 'delete']) as "right"
      where relkind = 'r' and relnamespace = 'public'::regnamespace and not has_table_privilege(oid, "right")
        and relowner in (select relowner from pg_class where relname = '__drizzle_migrations')
      order by relname limit 1`,
  );
  if (lacking)
    throw new Error(`The database user lacks ${lacking.right} on the table ${lacking.name}. ${OWNERSHIP_ADVICE}`);
}
