import { z } from "zod";

/** The message of a failed form rule. Apps word it in the reader's language. */
export type FieldProblem =
  | "text_unreadable"
  | "email_invalid"
  | "password_required"
  | "password_weak"
  | "password_long"
  | "display_name_length"
  | "group_name_length"
  | "code_invalid"
  | "message_length";

export const problem = (key: FieldProblem) => key;

export const countCharacters = (text: string) => Array.from(text).length;

export const firstCharacters = (text: string, count: number) => Array.from(text).slice(0, count).join("");

// PostgreSQL stores neither NUL nor half of a surrogate pair. With the u flag, whole pairs do not match.
const isStorable = (text: string) => !text.includes("\0") && !/[\ud800-\udfff]/u.test(text);

export const storableText = () => z.string().refine(isStorable, problem("text_unreadable"));

export function boundedText({ min, max }: { min: number; max: number }, lengthProblem: FieldProblem) {
  return storableText()
    .trim()
    .refine((text) => countCharacters(text) >= min && countCharacters(text) <= max, lengthProblem)
    .meta({ description: `${min} to ${max} characters, after trimming` });
}

/** A name: one line, with each run of spaces as one. */
export function boundedName(length: { min: number; max: number }, lengthProblem: FieldProblem) {
  return z
    .string()
    .overwrite((name) => name.replace(/\s+/g, " "))
    .pipe(boundedText(length, lengthProblem))
    .refine((name) => !/\p{Cc}/u.test(name), problem("text_unreadable"));
}

export const timeSchema = z.iso.datetime({ offset: true });

/** A counter or cursor: it fits PostgreSQL's integer. */
export const counterSchema = z.int32().min(0);

/** The same in a query string. */
export const counterParameter = (range: z.ZodInt32 = counterSchema) =>
  z.string().regex(/^\d+$/, "must be a whole number").transform(Number).pipe(range);
