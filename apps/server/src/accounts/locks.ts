import type { UserId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import type { Database } from "../foundation/db/database";
import { notSignedIn } from "../foundation/errors";
import { users } from "./tables";

/** Serialises one user's changes. Always lock the user before any group, or two requests can deadlock. */
export async function lockUser(tx: Database, userId: UserId) {
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw notSignedIn();
}
