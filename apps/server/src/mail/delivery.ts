import { eq } from "drizzle-orm";
import { issueLink } from "../accounts/links";
import { users } from "../accounts/tables";
import type { Core } from "../context";
import { nextStepAfter, smtpReplyOf } from "./failures";
import { writeLetter } from "./letters";
import type { MailJob } from "./tables";
import { createMailTransport } from "./transport";

/** How a try at a job ended: nothing is left to do, or it is to be tried again. */
export type Outcome = "finished" | { retryInMs: number };

/** Gives the function that tries once to send a job's mail. It never throws. */
export function createMailDelivery(core: Core, publicUrl: string) {
  const { db, steady, log } = core;
  const send = createMailTransport(core);

  return async ({ id, email, purpose, failures, queuedAt }: MailJob, signal: AbortSignal): Promise<Outcome> => {
    try {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (!user) return "finished";
      const link = publicUrl + (await issueLink(core, user.id, purpose));
      await send({ to: email, link, ...writeLetter(user.language, purpose, link) }, signal);
      return "finished";
    } catch (error) {
      const facts = { job: id, purpose, failures, smtp: smtpReplyOf(error) };
      log.warn({ ...facts, error }, "mail not sent");
      const next = nextStepAfter(error, { failures, ageMs: steady.now() - queuedAt.getTime() });
      if ("retryInMs" in next) return next;
      log.error({ ...facts, reason: next.giveUp }, "mail given up");
      return "finished";
    }
  };
}
