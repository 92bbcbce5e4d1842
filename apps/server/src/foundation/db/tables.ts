import { pgSchema } from "drizzle-orm/pg-core";

/** A backup holds the tables of the `public` schema, and so none of this one. */
export const notBackedUp = pgSchema("not_backed_up");
