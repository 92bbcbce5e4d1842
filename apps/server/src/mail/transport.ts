import { mkdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTransport } from "nodemailer";
import type { Core } from "../context";
import { isLoopback } from "../settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  link: string;
}

const SMTP_PATIENCE_MS = 20_000;

/** Nodemailer reads its options from the address, where the operator's own take precedence. */
function withSafeDefaults(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const defaults = {
    // Links are as good as passwords, so they leave this machine only encrypted.
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: SMTP_PATIENCE_MS,
    greetingTimeout: SMTP_PATIENCE_MS,
    socketTimeout: SMTP_PATIENCE_MS,
  };
  for (const [name, value] of Object.entries(defaults))
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  return url.href;
}

/** Sends through SMTP, or else writes `.eml` files and prints their links. */
export function createMailTransport({ settings, clock, log }: Core): (mail: Mail) => Promise<unknown> {
  const defaults = { from: settings.mailFrom };
  if (settings.smtpUrl) {
    const smtp = createTransport(withSafeDefaults(settings.smtpUrl), defaults);
    return ({ to, subject, text }) => smtp.sendMail({ to, subject, text });
  }

  const folder = join(settings.dataDir, "mail");
  const composer = createTransport({ streamTransport: true, buffer: true }, defaults);
  return async ({ to, subject, text, link }) => {
    const { message } = await composer.sendMail({ to, subject, text });
    const path = join(folder, `${clock.now()}-${crypto.randomUUID()}`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Renamed once whole, so that a reader never sees half a mail.
    await writeFile(path, message);
    await rename(path, `${path}.eml`);
    if (log.isLevelEnabled("info")) console.log(`Mail to ${to}: ${link}`);
  };
}
