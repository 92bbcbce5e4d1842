import { z } from "zod";
import { type Message, messageSchema } from "./chat";
import { messageIdSchema, userIdSchema } from "./ids";
import { timeSchema } from "./text";

export const receiptSchema = z
  .object({ userId: userIdSchema, deliveredAt: timeSchema.nullable(), acknowledgedAt: timeSchema.nullable() })
  .meta({ id: "Receipt" });

export const namedReceiptSchema = receiptSchema.extend({
  displayName: z.string(),
  departure: z
    .enum(["left", "deleted"])
    .nullable()
    .describe("Null for a member. `left` includes removal. With `deleted` the account is gone, and so is its name"),
});

const waitingAnnouncementSchema = z.object({ message: messageSchema, remindedAt: timeSchema.nullable() });

export const inboxSchema = z.object({
  waiting: z
    .array(waitingAnnouncementSchema.extend({ deliveredAt: timeSchema.nullable() }))
    .describe("Not yet delivered to you, or waiting for your acknowledgement"),
  acknowledged: z.array(messageIdSchema).describe("The last ones that you acknowledged"),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type NamedReceipt = z.infer<typeof namedReceiptSchema>;
export type WaitingAnnouncement = z.infer<typeof waitingAnnouncementSchema>;
export type Inbox = z.infer<typeof inboxSchema>;

export const isPinnedAt = ({ pinned, expiresAt }: Message, now: number) =>
  pinned && (!expiresAt || Date.parse(expiresAt) > now);
