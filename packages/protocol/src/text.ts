import { z } from "zod";

/** The message of a failed form rule. Apps word it in the reader's language. */
export type FieldProblem =
  | "text_unreadable"
  | "text_invisible"
  | "email_invalid"
  | "password_required"
  | "password_weak"
  | "password_long"
  | "display_name_length"
  | "display_name_reserved"
  | "group_name_length"
  | "code_invalid"
  | "message_length";

export const problem = (key: FieldProblem) => key;

export const countCharacters = (text: string) => Array.from(text).length;

export const firstCharacters = (text: string, count: number) => Array.from(text).slice(0, count).join("");

// PostgreSQL stores neither NUL nor half of a surrogate pair. With the u flag, whole pairs do not match.
const isStorable = (text: string) => !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);

export const storableText = () => z.string().refine(isStorable, problem("text_unreadable"));

/**
 * Characters that draw nothing: zero-width spaces, joiners, variation selectors, Hangul fillers and their kin. Unicode
 * files the last three as symbols: the blank Braille cell, the placeholder for a lost object, and the null notehead.
 */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800\ufffc\u{1d159}]/gu;

/** For measuring and comparing. Stored text keeps them, since emoji and many scripts are shaped by them. */
export const withoutInvisible = (text: string) => text.replace(INVISIBLE, "");

/** An accent shows only on something else. */
const showsSomething = (text: string) => /[^\s\p{Cc}\p{M}]/u.test(withoutInvisible(text));

export function boundedText({ min, max }: { min: number; max: number }, lengthProblem: FieldProblem) {
  const fits = (text: string) => countCharacters(text) <= max && countCharacters(withoutInvisible(text).trim()) >= min;
  return storableText()
    .trim()
    .refine((text) => text === "" || showsSomething(text), { message: problem("text_invisible"), abort: true })
    .refine(fits, lengthProblem)
    .meta({ description: `${min} to ${max} characters, after trimming; invisible ones alone are refused` });
}

/** These can turn a name around, and with it the rest of the sentence that it stands in. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** A name: one line, with each run of spaces as one. */
export function boundedName(length: { min: number; max: number }, lengthProblem: FieldProblem) {
  return z
    .string()
    .overwrite((name) => name.replace(DIRECTION_CONTROLS, "").replace(/\s+/g, " "))
    .pipe(boundedText(length, lengthProblem))
    .refine((name) => !/\p{Cc}/u.test(name), problem("text_unreadable"));
}

export const timeSchema = z.iso.datetime({ offset: true });

/** Optional, because a device may have stored the record before servers gave it. */
export const steadyTimeSchema = z
  .int()
  .optional()
  .describe("The same moment in ms on the server's steady clock, which keeps its order when the date is changed");

/** A counter or cursor: it fits PostgreSQL's integer. */
export const counterSchema = z.int32().min(0);

/** The same in a query string. */
export const counterParameter = (range: z.ZodInt32 = counterSchema) =>
  z.string().regex(/^\d+$/, "must be a whole number").transform(Number).pipe(range);
