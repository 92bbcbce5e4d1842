import { join, resolve } from "node:path";
import { z } from "zod";
import type { DatabaseLocation } from "./db/database";

const variablesSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default("data"),
  WEB_DIR: z.string().default(join(import.meta.dir, "../../mobile/dist")),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default("Push Talk <push-talk@localhost>"),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["debug", "info", "warn", "error", "silent"]))
    .default("info"),
});

export type Settings = ReturnType<typeof readSettings>;

/** Throws an error that names each wrong variable. A blank variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = variablesSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`Check these settings:\n${z.prettifyError(parsed.error)}`);
  const variables = parsed.data;
  const dataDir = resolve(variables.DATA_DIR);
  const database: DatabaseLocation = variables.DATABASE_URL
    ? { kind: "postgres", url: variables.DATABASE_URL }
    : { kind: "embedded", dataDir };
  return {
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ""),
    dataDir,
    webDir: resolve(variables.WEB_DIR),
    database: database as DatabaseLocation,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    logLevel: variables.LOG_LEVEL,
  };
}
