import { z } from "zod";
import { clientIdSchema, groupIdSchema, messageIdSchema, userIdSchema } from "./ids";
import { CHAT_LIMITS } from "./limits";
import { boundedText, firstCharacters, timeSchema } from "./text";

export const messageBodySchema = boundedText(CHAT_LIMITS.body, "message_length");

export const messageEditSchema = z.object({ body: messageBodySchema });

const systemKeySchema = z.enum([
  "joined",
  "left",
  "removed",
  "promoted",
  "demoted",
  "renamed",
  "gps_interval",
  "audio_quality",
  "emergency_allowed",
  "emergency_disallowed",
  "emergency",
]);

/** The message's sender is who did it, and the subject is to whom. */
const systemLineSchema = z.object({
  key: systemKeySchema,
  value: z.string().nullable(),
  subjectId: userIdSchema.nullable(),
  subjectName: z.string().nullable(),
});

export const quoteSchema = z.object({
  id: messageIdSchema,
  seq: z.int(),
  rev: z.int(),
  senderId: userIdSchema.nullable(),
  senderName: z.string().nullable(),
  body: z.string().describe("The beginning of the original; empty once that is deleted"),
});

export const messageSchema = z
  .object({
    id: messageIdSchema,
    groupId: groupIdSchema,
    seq: z.int().describe("The group's counter when it was written"),
    rev: z.int().describe("The group's counter at its last change"),
    clientId: clientIdSchema,
    senderId: userIdSchema.nullable(),
    senderName: z.string().nullable(),
    kind: z.enum(["text", "announcement", "system"]),
    body: z.string().describe("Empty once deleted. In a system line, its key"),
    system: systemLineSchema.nullable(),
    replyToId: messageIdSchema.nullable(),
    replyTo: quoteSchema.nullable(),
    mentions: z.array(userIdSchema),
    needsAck: z.boolean(),
    pinned: z.boolean().describe("Until an admin unpins it; ignore it once `expiresAt` has passed"),
    expiresAt: timeSchema.nullable(),
    createdAt: timeSchema,
    editedAt: timeSchema.nullable(),
    deletedAt: timeSchema.nullable(),
  })
  .meta({ id: "Message" });

export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
  rev: z.int().describe("The group's counter: the page reflects every change up to it"),
});

export const newMessageSchema = z.object({
  clientId: clientIdSchema,
  groupId: groupIdSchema.optional(),
  body: messageBodySchema,
  kind: z.enum(["text", "announcement"]).default("text"),
  replyToId: messageIdSchema.nullish(),
  needsAck: z.boolean().default(false),
  /** How long an announcement stays pinned. A span, since the sender's clock may be wrong. */
  pinForSec: z
    .int()
    .min(1)
    .max(366 * 24 * 3600)
    .nullish(),
});

export type Message = z.infer<typeof messageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type SystemKey = z.infer<typeof systemKeySchema>;

export function quoteOf({ id, seq, rev, senderId, senderName, body }: Quote): Quote {
  return { id, seq, rev, senderId, senderName, body: firstCharacters(body, CHAT_LIMITS.quoteLength) };
}
