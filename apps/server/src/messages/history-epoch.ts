import { onlyRow } from "../foundation/db/columns";
import type { Database } from "../foundation/db/database";
import { historyEpoch } from "./tables";

/** Names this database's history. Counters from one epoch mean nothing in another. */
export const readHistoryEpoch = async (db: Database) => onlyRow(await db.select().from(historyEpoch)).id;
