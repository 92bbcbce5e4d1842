import { expect, onTestFinished, setDefaultTimeout, spyOn, test } from "bun:test";
import { newPostgresDatabase, newRedisDatabase, startTestServer } from "@pushtalk/testing/server";
import { until } from "@pushtalk/testing/wait";
import { sql } from "drizzle-orm";
import { queuedJobs } from "../foundation/jobs/tables";
import { registerAddress, startMailServer } from "../foundation/mail/smtp.fixture";
import { withSafeDefaults } from "../foundation/mail/transport";

setDefaultTimeout(120_000);
const MINUTE_MS = 60_000;

async function serve({ SMTP_URL }, { durable = false, ...env } = {}) {
  const server = await startTestServer({ durable, env: { SMTP_URL, ...env } });
  onTestFinished(server.stop);
  return server;
}

const jobsOf = async (server) =>
  (await server.context.db.select().from(queuedJobs)).map(({ payload, ...job }) => ({ ...job, ...payload }));
const untilEmpty = (server) =>
  until(async () => {
    server.clock.advance(5_000);
    return (await jobsOf(server)).length === 0;
  });

/** It confirms the mail for slow@example.com only when told to. */
async function startSlowMailServer() {
  const { promise, resolve } = Promise.withResolvers();
  const smtp = await startMailServer({ atEnd: (to) => (to === "slow@example.com" ? promise : undefined) });
  return { ...smtp, confirm: () => resolve() };
}

test("a refusal of the mail is final, while one of our settings is retried until it is mended", async () => {
  let relays = false;
  const tried = [];
  const smtp = await startMailServer({
    atRecipient(to) {
      tried.push(to);
      if (to.startsWith("syntax")) return "501 5.1.3 Bad address";
      if (to.startsWith("relay") && !relays) return "554 5.7.1 Relay access denied";
    },
    atEnd: (to) => (to.startsWith("spam") ? "554 5.7.1 Rejected as spam" : undefined),
  });
  const server = await serve(smtp);
  for (const name of ["syntax", "spam", "relay"]) await registerAddress(server, `${name}@example.com`);
  await until(async () => (await jobsOf(server)).every(({ failures }) => failures > 0));
  expect(await jobsOf(server)).toMatchObject([{ email: "relay@example.com" }]);
  relays = true;
  await untilEmpty(server);
  expect(smtp.copiesFor("relay@example.com")).toBe(1);
  expect(tried.filter((to) => !to.startsWith("relay"))).toHaveLength(2);
});

test("after a day of failures a mail is given up, with a log line", async () => {
  const server = await serve(await startMailServer({ atRecipient: () => "451 4.3.0 Later, ani@example.com" }));
  const errors = spyOn(server.context.log, "error");
  await registerAddress(server, "ani@example.com");
  await until(async () => (await jobsOf(server))[0].failures === 1);
  server.clock.advance(1_435 * MINUTE_MS);
  await until(async () => (await jobsOf(server))[0].failures === 2);
  server.clock.advance(5 * MINUTE_MS);
  await untilEmpty(server);
  const facts = { purpose: "verify", reason: "expired", smtp: { command: "RCPT TO", code: 451, status: "4.3.0" } };
  expect(errors.mock.calls).toEqual([[expect.objectContaining(facts), "mail given up"]]);
});

test("the wait for a confirmation is the 10 minutes of RFC 5321, unless the operator sets another", () => {
  const waitOf = (url) => new URL(withSafeDefaults(url)).searchParams.get("socketTimeout");
  expect([waitOf("smtp://localhost"), waitOf("smtp://localhost?socketTimeout=9")]).toEqual(["600000", "9"]);
});

test("a mail that is slow to be confirmed holds up no other, and no node sends it again", async () => {
  const smtp = await startSlowMailServer();
  const shared = { DATABASE_URL: await newPostgresDatabase(), REDIS_URL: await newRedisDatabase() };
  const nodes = [await serve(smtp, shared)];
  await registerAddress(nodes[0], "slow@example.com");
  await until(() => smtp.copiesFor("slow@example.com"));
  if (shared.DATABASE_URL) nodes.push(await serve(smtp, shared));

  for (let minute = 0; minute < 10; minute++) {
    for (const [index, node] of nodes.entries()) {
      node.clock.advance(MINUTE_MS);
      const email = `other${minute}.${index}@example.com`;
      await registerAddress(node, email);
      await until(() => smtp.copiesFor(email));
    }
    const { dueAt } = (await jobsOf(nodes[0])).find(({ email }) => email === "slow@example.com");
    expect(dueAt).toBeGreaterThan(nodes[0].context.steady.now());
  }
  smtp.confirm();
  await untilEmpty(nodes[0]);
  expect([smtp.copiesFor("slow@example.com"), smtp.mails.length]).toEqual([1, 1 + 10 * nodes.length]);
});

test("a sent mail is not sent again because the database could not note it at once", async () => {
  const smtp = await startSlowMailServer();
  const server = await serve(smtp);
  const { db, log } = server.context;
  const errors = spyOn(log, "error");
  await registerAddress(server, "slow@example.com");
  await until(() => smtp.copiesFor("slow@example.com"));
  await db.execute(sql`alter table jobs rename to away`);
  smtp.confirm();
  await until(() => errors.mock.calls.length > 0);
  server.clock.advance(10 * MINUTE_MS);
  await db.execute(sql`alter table away rename to jobs`);
  await untilEmpty(server);
  expect(smtp.copiesFor("slow@example.com")).toBe(1);
});

test("a stop does not wait for a mail server that never confirms, and the mail is kept", async () => {
  const smtp = await startSlowMailServer();
  const server = await serve(smtp, { durable: true });
  await registerAddress(server, "slow@example.com");
  await until(() => smtp.copiesFor("slow@example.com"));
  await server.restart();
  expect(await jobsOf(server)).toMatchObject([{ email: "slow@example.com", failures: 1 }]);
  smtp.confirm();
  await untilEmpty(server);
});

test("an address with any of the allowed signs is one recipient, in the envelope and in the header", async () => {
  const smtp = await startMailServer();
  const server = await serve(smtp);
  const emails = ["r&d@example.com", "o'neil@example.com", "'ani'@example.com", "!#$%&'*+/?=^_`{|}~-@example.com"];
  for (const email of emails) expect((await registerAddress(server, email)).status).toBe(200);
  await untilEmpty(server);
  expect(smtp.mails.map(({ to, recipients }) => [to, ...recipients].join(" ")).sort()).toEqual(
    emails.map((email) => `${email} ${email}`).sort(),
  );
});
