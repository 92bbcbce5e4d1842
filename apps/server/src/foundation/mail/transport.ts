import { mkdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTransport } from "nodemailer";
import type { Context } from "../context";
import { isLoopback } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  link: string;
}

type SendMail = (mail: Mail, signal: AbortSignal) => Promise<unknown>;

/**
 * The waits of RFC 5321, 4.5.3.2. The longest is for the answer to a mail's end: by then the server has the mail, so
 * giving up early would send it twice.
 */
const GREETING_TIMEOUT_MS = 5 * 60_000;
const REPLY_TIMEOUT_MS = 10 * 60_000;

/** Nodemailer reads its options from the address, where the operator's own take precedence. */
export function withSafeDefaults(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const defaults = {
    // Links are as good as passwords, so they leave this machine only encrypted.
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: GREETING_TIMEOUT_MS,
    greetingTimeout: GREETING_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults))
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Given as plain text, an address would be parsed as a list of recipients. */
const messageOf = ({ to, subject, text }: Mail) => ({ to: { name: "", address: to }, subject, text });

/** Sends through SMTP, or else writes `.eml` files and prints their links. */
export function createMailTransport({ settings, clock, log }: Context<"settings" | "clock" | "log">): SendMail {
  const defaults = { from: settings.mailFrom };
  if (settings.smtpUrl) {
    const smtp = createTransport(withSafeDefaults(settings.smtpUrl), defaults);
    return (mail, signal) => smtp.sendMail({ ...messageOf(mail), signal });
  }

  const folder = join(settings.dataDir, "mail");
  const composer = createTransport({ streamTransport: true, buffer: true }, defaults);
  return async (mail) => {
    const { message } = await composer.sendMail(messageOf(mail));
    const path = join(folder, `${clock.now()}-${crypto.randomUUID()}`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // The file is renamed once it is whole, so that a reader never sees half a mail.
    await writeFile(path, message);
    await rename(path, `${path}.eml`);
    if (log.isLevelEnabled("info")) console.log(`Mail to ${mail.to}: ${mail.link}`);
  };
}
