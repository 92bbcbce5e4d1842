import type { GroupId } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

export const presenceCounted = defineEvent<{ groupId: GroupId; onlineCount: number; listenerCount: number }>(
  "presenceCounted",
);
