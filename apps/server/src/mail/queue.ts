import { createTurns } from "@pushtalk/protocol";
import { and, eq, getTableColumns, lte, not } from "drizzle-orm";
import { type LinkPurpose, mailedLinks } from "../accounts/tables";
import type { Core } from "../context";
import { isAnyOf } from "../db/columns";
import type { Database } from "../db/database";
import { answeredWithin, inBackground, repeat } from "../timers";
import { createMailDelivery, type Outcome } from "./delivery";
import { type MailJob, mailJobs } from "./tables";

const CHECK_PAUSE_MS = 5_000;
/** A node renews its claims at every check. If it dies, another takes its jobs after this long. */
const CLAIM_MS = 2 * 60_000;
/** On each node. Mail servers commonly allow a client 20 connections or more. */
const JOBS_AT_ONCE = 10;
const STOP_PATIENCE_MS = 3_000;
const LINK_SWEEP_PAUSE_MS = 60 * 60_000;

export async function queueMail(db: Database, purpose: LinkPurpose, email: string, steadyNow: number) {
  const now = new Date(steadyNow);
  await db.insert(mailJobs).values({ purpose, email, queuedAt: now, dueAt: now });
}

export type MailQueue = ReturnType<typeof createMailQueue>;

/** Runs queued jobs, each on one node at a time, and keeps them through outages and restarts. */
export function createMailQueue(core: Core, publicUrl: string) {
  const { db, steady } = core;
  const deliver = createMailDelivery(core, publicUrl);
  const inTurn = createTurns<"check">();
  const after = (delayMs: number) => new Date(steady.now() + delayMs);
  /** A job stays here until its outcome is stored, so a database outage does not make it run again. */
  const claimed = new Map<string, { job: MailJob; ended: Promise<void>; outcome?: Outcome }>();
  const isClaimedHere = () => isAnyOf(mailJobs.id, [...claimed.keys()]);
  const cutOff = new AbortController();
  let closed = false;
  let checkIsWaiting = false;

  async function storeOutcomes() {
    for (const [id, { job, outcome }] of claimed) {
      if (!outcome) continue;
      if (outcome === "finished") await db.delete(mailJobs).where(eq(mailJobs.id, id));
      else {
        const retry = { dueAt: after(outcome.retryInMs), failures: job.failures + 1 };
        await db.update(mailJobs).set(retry).where(eq(mailJobs.id, id));
      }
      claimed.delete(id);
    }
  }

  function claimDue(count: number) {
    const due = db.$with("due").as(
      db
        .select({ id: mailJobs.id })
        .from(mailJobs)
        .where(and(lte(mailJobs.dueAt, after(0)), not(isClaimedHere())))
        .orderBy(mailJobs.dueAt)
        .limit(count)
        .for("update", { skipLocked: true }),
    );
    return db
      .with(due)
      .update(mailJobs)
      .set({ dueAt: after(CLAIM_MS) })
      .from(due)
      .where(eq(mailJobs.id, due.id))
      .returning(getTableColumns(mailJobs));
  }

  function start(job: MailJob) {
    const ended = deliver(job, cutOff.signal).then((outcome) => {
      claimed.set(job.id, { job, ended, outcome });
      checkSoon();
    });
    claimed.set(job.id, { job, ended });
  }

  const check = () =>
    inTurn("check", async () => {
      checkIsWaiting = false;
      await storeOutcomes();
      if (claimed.size > 0)
        await db
          .update(mailJobs)
          .set({ dueAt: after(CLAIM_MS) })
          .where(isClaimedHere());
      if (!closed) (await claimDue(JOBS_AT_ONCE - claimed.size)).forEach(start);
    });

  function checkSoon() {
    if (checkIsWaiting) return;
    checkIsWaiting = true;
    void inBackground(core, "send mail", check());
  }

  repeat(core, "send mail", CHECK_PAUSE_MS, check);
  repeat(core, "sweep links", LINK_SWEEP_PAUSE_MS, async () =>
    db.delete(mailedLinks).where(lte(mailedLinks.expiresAt, after(0))),
  );

  return {
    sendSoon: checkSoon,
    /** Gives the jobs under way a moment to end. The rest are cut off, and go back in the queue. */
    async close() {
      closed = true;
      await inTurn("check", () => {});
      const allEnded = Promise.all([...claimed.values()].map(({ ended }) => ended));
      await answeredWithin(STOP_PATIENCE_MS, allEnded).catch(() => cutOff.abort());
      await allEnded;
      await inTurn("check", () => {});
    },
  };
}
