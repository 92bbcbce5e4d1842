import type { GroupId, MessageId, Receipt, UserId, WaitingAnnouncement } from "@pushtalk/protocol";
import { defineEvent } from "../foundation/events";

export const receiptChanged = defineEvent<{ groupId: GroupId; messageId: MessageId; receipt: Receipt }>(
  "receiptChanged",
);
export const recipientsReminded = defineEvent<{ userIds: UserId[]; announcement: WaitingAnnouncement }>(
  "recipientsReminded",
);
