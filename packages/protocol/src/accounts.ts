import { z } from "zod";
import { userIdSchema } from "./ids";
import { ACCOUNT_LIMITS } from "./limits";
import { openEnum } from "./open-enum";
import { boundedName, countCharacters, problem, storableText, timeSchema, withoutInvisible } from "./text";

export const languageSchema = z.enum(["en", "id"]);

/**
 * Matches RFC 5321's mailbox without its quoted form and address literals, so an address can never be read as two
 * recipients. `=?` is refused too, because it begins an encoded word, which some mail systems decode into another
 * address.
 */
const EMAIL =
  /^(?!.*=\?)[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;

export const emailSchema = z
  .string()
  .overwrite(withoutInvisible)
  .trim()
  .toLowerCase()
  .max(ACCOUNT_LIMITS.emailLength, { message: problem("email_invalid"), abort: true })
  .regex(EMAIL, problem("email_invalid"));

/** This stands in for the name of someone whose account is gone. */
export const DELETED_USER_NAME: Record<Language, string> = { en: "Deleted user", id: "Pengguna terhapus" };

const plainLettersOf = (name: string) =>
  withoutInvisible(name)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

const isReserved = (name: string) =>
  Object.values(DELETED_USER_NAME).some((reserved) => plainLettersOf(reserved) === plainLettersOf(name));

const displayNameSchema = boundedName(ACCOUNT_LIMITS.displayName, "display_name_length").refine(
  (name) => !isReserved(name),
  problem("display_name_reserved"),
);

// Keyboards differ in how they compose accents, and the same password must work on each.
const passwordText = () =>
  storableText()
    .normalize("NFC")
    .refine((password) => countCharacters(password) <= ACCOUNT_LIMITS.password.max, problem("password_long"));

const typedPasswordSchema = passwordText().min(1, problem("password_required"));

export const newPasswordSchema = passwordText()
  .refine(
    (password) =>
      countCharacters(password) >= ACCOUNT_LIMITS.password.min && /\p{L}/u.test(password) && /\d/.test(password),
    problem("password_weak"),
  )
  .describe("At least 8 characters, with a letter and a digit");

export const userSchema = z
  .object({
    id: userIdSchema,
    email: z.string(),
    displayName: z.string(),
    emailVerified: z.boolean(),
    language: openEnum(languageSchema),
    batterySaver: z.boolean(),
    pushToken: z.string().nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: "User" });

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  language: languageSchema.default("en"),
});

export const credentialsSchema = z.object({ email: emailSchema, password: typedPasswordSchema });

export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    language: languageSchema,
    batterySaver: z.boolean(),
    pushToken: storableText().max(512).nullable(),
  })
  .partial();

export type Language = z.infer<typeof languageSchema>;
export type User = z.infer<typeof userSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
