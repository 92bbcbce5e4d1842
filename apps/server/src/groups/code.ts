import { randomInt } from "node:crypto";
import { CODE_ALPHABET, GROUP_LIMITS, type GroupId } from "@pushtalk/protocol";
import { eq } from "drizzle-orm";
import type { Database } from "../foundation/db/database";
import { groups } from "../memberships/tables";

export async function unusedCode(db: Database): Promise<string> {
  const code = Array.from(
    { length: GROUP_LIMITS.codeLength },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join("");
  return (await db.$count(groups, eq(groups.code, code))) === 0 ? code : unusedCode(db);
}

export async function replaceCode(tx: Database, groupId: GroupId) {
  await tx
    .update(groups)
    .set({ code: await unusedCode(tx) })
    .where(eq(groups.id, groupId));
}
