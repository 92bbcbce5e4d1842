import { createTurns } from "@pushtalk/protocol";
import { eq, inArray, lte } from "drizzle-orm";
import { issueLink } from "../accounts/links";
import { type LinkPurpose, mailedLinks, users } from "../accounts/tables";
import type { Core } from "../context";
import type { Database } from "../db/database";
import { inBackground, repeat } from "../timers";
import { writeLetter } from "./letters";
import { mailJobs } from "./tables";
import { createMailTransport } from "./transport";

const CHECK_PAUSE_MS = 5_000;
const LONGEST_RETRY_MS = 5 * 60_000;
/** If the node that took a job dies, another takes it after this long. */
const CLAIM_MS = 2 * 60_000;
const LINK_SWEEP_PAUSE_MS = 60 * 60_000;

export async function queueMail(db: Database, purpose: LinkPurpose, email: string, now: Date) {
  await db.insert(mailJobs).values({ purpose, email, dueAt: now });
}

/** A 5xx answer to the recipient will not change. Any other failure may be an outage or a wrong setting. */
function isRecipientRefused(error: unknown) {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && responseCode >= 550;
}

export type MailQueue = ReturnType<typeof createMailQueue>;

/** Sends queued mail and retries it through outages and restarts. */
export function createMailQueue(core: Core, publicUrl: string) {
  const { db, clock, log } = core;
  const send = createMailTransport(core);
  const inTurn = createTurns<"send">();
  const after = (delayMs: number) => new Date(clock.now() + delayMs);
  let closed = false;

  async function claimNext() {
    const next = db
      .select({ id: mailJobs.id })
      .from(mailJobs)
      .where(lte(mailJobs.dueAt, after(0)))
      .orderBy(mailJobs.dueAt)
      .limit(1)
      .for("update", { skipLocked: true });
    const [job] = await db
      .update(mailJobs)
      .set({ dueAt: after(CLAIM_MS) })
      .where(inArray(mailJobs.id, next))
      .returning();
    return job;
  }

  async function deliver({ id, email, purpose, failures }: typeof mailJobs.$inferSelect) {
    try {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (user) {
        const link = publicUrl + (await issueLink(core, user.id, purpose));
        await send({ to: email, link, ...writeLetter(user.language, purpose, link) });
      }
    } catch (error) {
      log.warn({ error, failures }, "mail not sent");
      if (!isRecipientRefused(error)) {
        const dueAt = after(Math.min(CHECK_PAUSE_MS * 2 ** failures, LONGEST_RETRY_MS));
        await db
          .update(mailJobs)
          .set({ dueAt, failures: failures + 1 })
          .where(eq(mailJobs.id, id));
        return;
      }
    }
    await db.delete(mailJobs).where(eq(mailJobs.id, id));
  }

  const sendDue = () =>
    inTurn("send", async () => {
      for (let job; !closed && (job = await claimNext());) await deliver(job);
    });

  repeat(core, "send mail", CHECK_PAUSE_MS, sendDue);
  repeat(core, "sweep links", LINK_SWEEP_PAUSE_MS, async () =>
    db.delete(mailedLinks).where(lte(mailedLinks.expiresAt, after(0))),
  );

  return {
    sendSoon: () => void inBackground(core, "send mail", sendDue()),
    /** Lets the mail in hand finish. */
    close() {
      closed = true;
      return inTurn("send", () => {});
    },
  };
}
