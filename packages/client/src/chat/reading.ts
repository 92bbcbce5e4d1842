import type { GroupId } from "@pushtalk/protocol";
import type { AccountContext } from "../context";
import type { Groups } from "../groups/groups";
import type { History } from "./history";

/** Keeps the read position the same on all of a user's devices. Returns the action that moves it up to a message. */
export function followReading({ connection }: AccountContext, groups: Groups, history: History) {
  const { epoch } = groups;
  connection.on("msg.read", ({ groupId, readSeq }) =>
    epoch.whenConfirmed(() => groups.advanceReading(groupId, readSeq)),
  );

  // What was read offline reaches the server here.
  groups.onFetched((fetched) => {
    for (const { id: groupId, readSeq: serverSeq } of fetched) {
      const seq = groups.find(groupId)?.readSeq ?? 0;
      if (seq > serverSeq) connection.send("msg.read", { groupId, seq });
    }
  });

  return function markRead(groupId: GroupId, seenSeq: number) {
    // The position never passes the cursor, because a message that was not seen may still arrive in a gap there.
    const seq = Math.min(seenSeq, history.timelineOf(groupId).cursor ?? 0);
    if (seq <= (groups.find(groupId)?.readSeq ?? Infinity)) return;
    groups.advanceReading(groupId, seq);
    // It is looked up again, since by then the position may have gone with its history.
    epoch.whenConfirmed(() => connection.send("msg.read", { groupId, seq: groups.find(groupId)?.readSeq ?? 0 }));
  };
}
