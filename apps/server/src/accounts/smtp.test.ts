import { expect, test } from "bun:test";
import { parseMail } from "@pushtalk/testing/mailbox";
import { call, PASSWORD } from "@pushtalk/testing/people";
import { startTestServer } from "@pushtalk/testing/server";
import { until } from "@pushtalk/testing/wait";
import { SMTPServer } from "smtp-server";
import { queuedJobs } from "../foundation/jobs/tables";

test("mail goes through SMTP in the user's language, and an outage with a restart in it loses none", async () => {
  const mails = [];
  let outage = true;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_session, answer) => answer(outage ? Object.assign(new Error("Later"), { responseCode: 421 }) : null),
    onRcptTo: ({ address }, _session, answer) =>
      answer(address.startsWith("unknown") ? new Error("No such mailbox") : null),
    onData: (stream, _session, answer) =>
      void stream.toArray().then(async (chunks) => answer(null, mails.push(await parseMail(Buffer.concat(chunks))))),
  });
  await new Promise((listening) => smtp.listen(0, "127.0.0.1", listening));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const server = await startTestServer({ durable: true, env: { SMTP_URL, PUBLIC_URL: "http://localhost:1234/" } });
  const jobs = () => server.context.db.select().from(queuedJobs);
  try {
    for (const [name, language] of [
      ["unknown", "en"],
      ["ani", "id"],
      ["budi", "en"],
    ]) {
      const form = { displayName: "<b>Buy now</b>", email: `${name}@example.com`, password: PASSWORD, language };
      expect((await call(server.url, "POST", "/auth/register", form)).status).toBe(200);
    }
    await until(async () => (await jobs()).every(({ failures }) => failures > 0));
    await server.restart();
    outage = false;
    await until(async () => {
      server.clock.advance(5_000);
      return (await jobs()).length === 0;
    });

    expect(mails.map(({ to, subject }) => `${to}: ${subject}`).sort()).toEqual([
      "ani@example.com: Verifikasi email Anda untuk Push Talk",
      "budi@example.com: Verify your email for Push Talk",
    ]);
    const { link, text } = mails.find(({ to }) => to === "ani@example.com");
    expect([new URL(link).origin, text.includes("Buy now")]).toEqual(["http://localhost:1234", false]);
    expect(await (await fetch(link.replace("http://localhost:1234", server.url))).text()).toContain(
      "sudah terverifikasi",
    );
  } finally {
    await server.stop();
    smtp.close();
  }
}, 60_000);
