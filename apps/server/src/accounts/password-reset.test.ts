import { expect, test } from "bun:test";
import { mailedLink, mailsTo } from "@pushtalk/testing/mailbox";
import { call, PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { queuedJobs } from "../foundation/jobs/tables";
import { RATES } from "../foundation/rate-limit";

const server = serverForFile();
const post = (path, json) => call(server.url, "POST", path, json);
const logIn = async ({ email }, password) => (await post("/auth/login", { email, password })).status;

async function forgetful() {
  const ani = await registerPerson(server, "Ani");
  await post("/auth/password/forgot", { email: ` ${ani.email.toUpperCase()}` });
  const link = await mailedLink(server, ani.email, "/auth/password/reset");
  return { ani, link, token: new URL(link).searchParams.get("token") };
}

test("any address gets the same answer, however often, and an inbox cannot be flooded", async () => {
  const { ani } = await forgetful();
  const emails = [...Array(6).fill(ani.email), "nobody@example.com"];
  for (const email of emails)
    expect(await post("/auth/password/forgot", { email })).toMatchObject({ status: 200, body: { ok: true } });
  await until(async () => (await server.context.db.$count(queuedJobs)) === 0);
  expect([(await mailsTo(server, ani.email)).length, await mailsTo(server, "nobody@example.com")]).toEqual([4, []]);
});

test("a link works once, even for two at a time, and ends every login", async () => {
  const { ani, link, token } = await forgetful();
  const device = await ani.connect();
  expect([
    (await fetch(link)).status,
    (await post("/auth/password/reset", { token, password: "weak" })).status,
  ]).toEqual([200, 400]);
  const resets = await Promise.all([1, 2].map(() => post("/auth/password/reset", { token, password: "new secret 1" })));
  expect(resets.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 400]);

  await until(() => !device.socket.connected);
  expect([(await ani.call("GET", "/me")).status, await logIn(ani, PASSWORD), await logIn(ani, "new secret 1")]).toEqual(
    [401, 401, 200],
  );
  expect((await fetch(link)).status).toBe(400);
});

test("wrong guesses at the old password do not lock out the new one, which has its own limit", async () => {
  const { ani, token } = await forgetful();
  const guessTooOften = async () => {
    for (let guess = 0; guess < RATES.passwordGuesses.count; guess++) expect(await logIn(ani, "wrong 123")).toBe(401);
    expect(await logIn(ani, "wrong 123")).toBe(429);
  };
  await guessTooOften();
  await post("/auth/password/reset", { token, password: "new secret 1" });
  expect(await logIn(ani, "new secret 1")).toBe(200);
  await guessTooOften();
});

test("a link expires after an hour, and a verification link resets nothing", async () => {
  const { ani, token } = await forgetful();
  const verifyToken = new URL(await mailedLink(server, ani.email)).searchParams.get("token");
  expect((await post("/auth/password/reset", { token: verifyToken, password: "new secret 1" })).status).toBe(400);
  server.clock.advance(3_600_000);
  expect((await post("/auth/password/reset", { token, password: "new secret 1" })).status).toBe(400);
});

test("the form speaks the user's language, names its problem, and keeps typed text as text", async () => {
  const { ani, token } = await forgetful();
  await ani.must("PATCH", "/me", { language: "id" });
  const submit = async (password, repeated) =>
    (
      await fetch(`${server.url}/auth/password/reset-form`, {
        method: "POST",
        body: new URLSearchParams({ token, password, repeated }),
      })
    ).text();
  const refused = await submit('"><b>secret 1', "other");
  expect(refused).toContain("tidak sama");
  expect(refused).toContain("&quot;&gt;&lt;b&gt;secret 1");
  expect(await submit("rahasia 123", "rahasia 123")).toContain("sudah diganti");
  expect(await logIn(ani, "rahasia 123")).toBe(200);
});
