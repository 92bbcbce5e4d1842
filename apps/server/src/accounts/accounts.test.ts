import { expect, test } from "bun:test";
import { mailedLink, mailsTo } from "@pushtalk/testing/mailbox";
import { call, connectSocket, PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { eq } from "drizzle-orm";
import { logins, mailedLinks, users } from "./tables";

const server = serverForFile();
const post = (path, json) => call(server.url, "POST", path, json);
const form = (more) => ({
  displayName: "Ani",
  email: `${crypto.randomUUID()}@example.com`,
  password: PASSWORD,
  ...more,
});

test("the mailed link verifies the address, and is harmless to open twice", async () => {
  const ani = await registerPerson(server, "Ani", { verified: false });
  expect((await ani.call("POST", "/groups/join", { code: "ABCDEF" })).code).toBe("unverified");
  const link = await mailedLink(server, ani.email);
  expect([(await fetch(link)).status, (await fetch(link)).status, (await fetch(`${link}x`)).status]).toEqual([
    200, 200, 400,
  ]);
  expect((await ani.must("GET", "/me")).emailVerified).toBe(true);
});

test("an email works in any letter case and with stray spaces", async () => {
  expect((await post("/auth/register", form({ email: "  Sri.Dewi@Example.COM " }))).body.user.email).toBe(
    "sri.dewi@example.com",
  );
  expect((await post("/auth/login", { email: "SRI.DEWI@example.com\n", password: PASSWORD })).status).toBe(200);
  expect(await post("/auth/register", form({ email: "sri.dewi@example.com" }))).toMatchObject({
    status: 409,
    code: "email_taken",
  });
});

test.each([
  ["password", "short1", "password_weak"],
  ["password", "only letters", "password_weak"],
  ["password", "1234567890", "password_weak"],
  ["displayName", " A ", "display_name_length"],
  ["displayName", "😀".repeat(41), "display_name_length"],
  ["displayName", "nul\0", "text_unreadable"],
  ["displayName", "half \ud83d", "text_unreadable"],
  ["displayName", "\u200b\u3164", "text_invisible"],
  ["displayName", "Deleted user", "display_name_reserved"],
  ["email", "ani@", "email_invalid"],
  ["email", "ani@example.com\r\nBcc: x@example.com", "email_invalid"],
])("registering with the %s %j names the problem", async (field, value, problem) => {
  const { status, body } = await post("/auth/register", form({ [field]: value }));
  expect([status, body.error.fields]).toEqual([400, { [field]: problem }]);
});

test("someone who took a name before it was refused still logs in, and changes their settings", async () => {
  for (const displayName of ["Deleted user", "\u200b\u3164"]) {
    const ani = await registerPerson(server, "Ani");
    await server.context.db.update(users).set({ displayName }).where(eq(users.email, ani.email));
    expect((await post("/auth/login", { email: ani.email, password: PASSWORD })).body.user).toMatchObject({
      displayName,
    });
    expect((await ani.call("PATCH", "/me", { language: "id" })).status).toBe(200);
  }
});

test("a name's length counts characters, not bytes", async () => {
  expect((await post("/auth/register", form({ displayName: "😀".repeat(40) }))).status).toBe(200);
});

test("a wrong password and an unknown address get the same answer", async () => {
  const { email } = await registerPerson(server, "Ani");
  const wrong = await post("/auth/login", { email, password: "wrong 12345" });
  expect(wrong.status).toBe(401);
  expect(await post("/auth/login", { email: "nobody@example.com", password: PASSWORD })).toEqual(wrong);
});

test("logging out ends that token and its socket, and no other", async () => {
  const ani = await registerPerson(server, "Ani");
  const { token } = (await post("/auth/login", { email: ani.email, password: PASSWORD })).body;
  const [ending, staying] = await Promise.all([ani.connect(), connectSocket(server.url, { token })]);
  await ani.must("POST", "/auth/logout");

  await until(() => !ending.socket.connected);
  expect((await ani.call("GET", "/me")).code).toBe("unauthorized");
  expect((await ani.connect().catch((error) => error.data)).code).toBe("unauthorized");
  expect((await staying.drained()).ok).toBe(true);
});

test("the database holds no password, token or link that could be used", async () => {
  const ani = await registerPerson(server, "Ani");
  const linkToken = new URL(await mailedLink(server, ani.email)).searchParams.get("token");
  const stored = JSON.stringify(
    await Promise.all([users, logins, mailedLinks].map((table) => server.context.db.select().from(table))),
  );
  for (const secret of [PASSWORD, ani.token, linkToken]) expect(stored).not.toContain(secret);
  expect(stored).toContain("$argon2id$");
});

test("the link can be mailed again once a minute", async () => {
  const ani = await registerPerson(server, "Ani", { verified: false });
  server.clock.advance(60_000);
  await ani.must("POST", "/auth/verify/resend");
  const { status, body } = await ani.call("POST", "/auth/verify/resend");
  expect(status).toBe(429);
  expect(body.error.retryAfterSec).toBeWithin(50, 61);
  server.clock.advance(60_000);
  await ani.must("POST", "/auth/verify/resend");
  await until(async () => (await mailsTo(server, ani.email)).length === 3);
});
