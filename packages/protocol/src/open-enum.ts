import { z } from "zod";

/** A value that a later release has added. It is kept as it came, so that an updated app can show it. */
export type UnknownValue = string & z.$brand<"UnknownValue">;

/**
 * For what a server sends. The server may be newer than its reader, so any text passes, and the type makes the reader
 * handle the values that it does not know. The OpenAPI document lists the known ones.
 */
export function openEnum<Known extends string>({ options }: { options: Known[] }) {
  return z.string().meta({ enum: options }) as unknown as z.ZodType<Known | UnknownValue, Known | UnknownValue>;
}

export const isKnown = <Known extends string>({ options }: { options: Known[] }, value: unknown): value is Known =>
  options.includes(value as Known);
