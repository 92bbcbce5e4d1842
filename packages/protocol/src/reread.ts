import { fromByteArray, toByteArray } from "base64-js";
import { applyDelta, createDelta } from "fossil-delta";
import { z } from "zod";

/** An HTTP answer that has this header can be read again over the socket, by its path and this tag. */
export const ANSWER_TAG_HEADER = "Answer-Tag";
export const READS_PER_REREAD = 32;

export const rereadSchema = z.object({
  /** Each is a path, and the tag of the answer that the device holds. */
  reads: z.array(z.tuple([z.string().max(200), z.string().max(50)])).max(READS_PER_REREAD),
});

/** `fetch` means that only the HTTP call can give the answer, or its refusal. */
export type RereadAnswer = "same" | "fetch" | { tag: string; delta: string };

const bytesOf = (text: string) => new TextEncoder().encode(text);

/** A delta is the base64 of Fossil's delta format, between two texts in UTF-8. */
export const deltaBetween = (before: string, after: string) =>
  fromByteArray(createDelta(bytesOf(before), bytesOf(after)));

/** Throws if the result does not match the delta's checksum. */
export const withDelta = (before: string, delta: string) =>
  new TextDecoder().decode(applyDelta(bytesOf(before), toByteArray(delta)));
