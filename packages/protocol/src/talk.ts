import { z } from "zod";
import { SAMPLE_RATE } from "./audio-packet";
import { groupIdSchema, sessionIdSchema, userIdSchema } from "./ids";
import { openEnum, type UnknownValue } from "./open-enum";
import { counterSchema, steadyTimeSchema, timeSchema } from "./text";

export const audioQualitySchema = z.enum(["low", "standard", "high"]);
export type AudioQuality = z.infer<typeof audioQualitySchema>;

export const BITRATE_BPS: Record<AudioQuality, number> = { low: 12_000, standard: 24_000, high: 48_000 };

export const talkModeSchema = z.enum(["ptt", "broadcast"]);
export const talkEndReasonSchema = z.enum(["released", "time_limit", "silence", "preempted", "cut_off", "removed"]);

export const talkSchema = z
  .object({
    id: sessionIdSchema,
    groupId: groupIdSchema,
    speakerId: userIdSchema.nullable(),
    speakerName: z.string().nullable(),
    mode: openEnum(talkModeSchema),
    emergency: z.boolean(),
    quality: openEnum(audioQualitySchema),
    codec: z.literal("opus"),
    sampleRate: z.literal(SAMPLE_RATE),
    startedAt: timeSchema,
    steadyStartedAt: steadyTimeSchema,
    endedAt: timeSchema.nullable(),
    durationMs: z.int().describe("Of the audio that reached the server"),
    listenerCount: z.int().describe("How many people's devices have played it"),
    heardBy: z.array(userIdSchema).describe("Whose devices have played all that the server has of it"),
    rev: z.int().optional().describe("The group's talk counter at its last change. Absent until it is stored"),
    packetCount: z.int().optional().describe("One more than the highest `seq` that reached the server"),
    complete: z.boolean().optional().describe("No more audio will come. Otherwise its speaker may still send some"),
    spooled: z.boolean().optional().describe("False once its audio can no longer be fetched"),
    follows: sessionIdSchema
      .optional()
      .describe("An earlier talk of its speaker, which was still unsent when it began"),
    recipientCount: z
      .int()
      .optional()
      .describe("For its speaker: how many other members there were when it was spoken"),
  })
  .meta({ id: "TalkSession" });

export const audioPacketSchema = z.object({ seq: counterSchema, payload: z.string() });

export type TalkMode = z.infer<typeof talkModeSchema>;
export type TalkEndReason = z.infer<typeof talkEndReasonSchema>;
export type Talk = z.infer<typeof talkSchema>;
export type AudioPacket = z.infer<typeof audioPacketSchema>;

export interface TalkEnding {
  sessionId: Talk["id"];
  reason: TalkEndReason | UnknownValue;
  /** This is the length of the audio that the server relayed, so that a listener can tell whether it got all of it. */
  durationMs: number;
  packetCount?: number;
}
