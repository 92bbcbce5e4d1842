import type { GroupId, Message } from "@pushtalk/protocol";
import type { Context } from "../foundation/context";
import type { Database } from "../foundation/db/database";
import { appendSystemLine, type SystemLine } from "../messages/counter";
import { messageWritten } from "../messages/events";

export interface Change {
  tx: Database;
  /** Leaves a line in the group's chat, which is sent out after the commit. */
  addSystemLine(groupId: GroupId, line: SystemLine): Promise<void>;
}

/**
 * Runs a change of a group or its members in one transaction. After the commit, `publishChange` says what happened, and
 * then the chat lines go out, so that they reach the right people.
 */
export async function commitChange<Result>(
  { db, clock, events }: Context<"db" | "clock" | "events">,
  work: (change: Change) => Promise<Result>,
  publishChange: (result: Result) => Promise<unknown>,
) {
  const lines: Message[] = [];
  const result = await db.transaction((tx) =>
    work({
      tx,
      addSystemLine: async (groupId, line) => void lines.push(await appendSystemLine({ db: tx, clock }, groupId, line)),
    }),
  );
  await publishChange(result);
  for (const line of lines) await events.publish(messageWritten, line);
  return result;
}
