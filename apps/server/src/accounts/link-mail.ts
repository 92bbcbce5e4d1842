import { eq, lte } from "drizzle-orm";
import type { Context } from "../foundation/context";
import { defineJob } from "../foundation/jobs/queue";
import { nextStepAfter, smtpReplyOf } from "../foundation/mail/failures";
import { createMailTransport } from "../foundation/mail/transport";
import { repeat } from "../foundation/timers";
import { issueLink } from "./links";
import { mailTextOf } from "./mail-texts";
import { type LinkPurpose, mailedLinks, users } from "./tables";

/** The link is made at sending, so that no usable token waits in the queue. */
export const linkMailJob = defineJob<{ purpose: LinkPurpose; email: string }>("link mail");

/** Mail servers commonly allow a client 20 connections or more. */
const MAILS_AT_ONCE = 10;
const LINK_SWEEP_PAUSE_MS = 60 * 60_000;

/** Sends the verification and reset mails that are queued, and deletes links that have expired. */
export function startLinkMailer(
  context: Context<"settings" | "db" | "clock" | "steady" | "log" | "jobs">,
  publicUrl: () => string,
) {
  const { db, steady, log, jobs } = context;
  const send = createMailTransport(context);

  jobs.handle(linkMailJob, {
    concurrency: MAILS_AT_ONCE,
    async run({ id, payload: { email, purpose }, failures, queuedAt, signal }) {
      try {
        const [user] = await db.select().from(users).where(eq(users.email, email));
        if (!user) return "finished";
        const link = publicUrl() + (await issueLink(context, user.id, purpose));
        await send({ to: email, link, ...mailTextOf(user.language, purpose, link) }, signal);
        return "finished";
      } catch (error) {
        const facts = { job: id, purpose, failures, smtp: smtpReplyOf(error) };
        log.warn({ ...facts, error }, "mail not sent");
        const next = nextStepAfter(error, { failures, ageMs: steady.now() - queuedAt });
        if ("retryInMs" in next) return next;
        log.error({ ...facts, reason: next.giveUp }, "mail given up");
        return "finished";
      }
    },
  });

  repeat(context, "sweep links", LINK_SWEEP_PAUSE_MS, async () =>
    db.delete(mailedLinks).where(lte(mailedLinks.expiresAt, new Date(steady.now()))),
  );
}
