import { expect, onTestFinished, test } from "bun:test";
import { makeCertificate } from "@pushtalk/testing/certificate";
import { mailsTo } from "@pushtalk/testing/mailbox";
import { PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { startTestServer } from "@pushtalk/testing/server";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";

const server = serverForFile({ env: { TRUSTED_PROXIES: "127.0.0.1", PUBLIC_URL: "http://localhost:1234" } });

const post = (target, path, json, headers) =>
  fetch(target.url + path, {
    method: "POST",
    body: JSON.stringify(json),
    headers: { "Content-Type": "application/json", ...headers },
  });
const from = (address) => ({ "X-Forwarded-For": address });

test("with a certificate it serves HTTPS and WSS, and no plain HTTP", async () => {
  const { env, ca } = makeCertificate();
  const secure = await startTestServer({ env });
  onTestFinished(secure.stop);
  const { host } = new URL(secure.url);
  expect((await fetch(`https://${host}/health`, { tls: { ca } })).headers.get("Strict-Transport-Security")).toContain(
    "max-age",
  );
  const socket = new WebSocket(`wss://${host}/socket.io/?EIO=4&transport=websocket`, { tls: { ca } });
  expect(await new Promise((resolve) => (socket.onmessage = ({ data }) => resolve(data)))).toContain("pingInterval");
  socket.close();
  expect(
    await fetch(`http://${host}/health`).then(
      () => "served",
      () => "refused",
    ),
  ).toBe("refused");
});

test.each(["/health", "/nothing", "/me", "/auth/verify?token=x", "/docs"])(
  "%s carries the security headers",
  async (path) => {
    const { headers } = await fetch(server.url + path);
    expect(headers.get("Content-Security-Policy")).toMatch(
      /^default-src 'self'; script-src (?![^;]*'unsafe-).*frame-ancestors 'none'/,
    );
    expect([headers.get("X-Content-Type-Options"), headers.get("Referrer-Policy")]).toEqual([
      "nosniff",
      "strict-origin",
    ]);
  },
);

test("a mailed link comes from PUBLIC_URL, whatever the request says", async () => {
  const email = "host@example.com";
  await post(
    server,
    "/auth/register",
    { displayName: "Ani", email, password: PASSWORD },
    { Host: "other.example", "X-Forwarded-Host": "other.example" },
  );
  const { link } = await until(async () => (await mailsTo(server, email))[0]);
  expect(link).toStartWith("http://localhost:1234/auth/verify?token=");
});

async function guess(target, email, addressOf) {
  const statuses = [];
  for (let count = 0; count < 12; count++)
    statuses.push((await post(target, "/auth/login", { email, password: "guess 123" }, from(addressOf(count)))).status);
  return statuses;
}
const TEN_THEN_REFUSED = [...Array(10).fill(401), 429, 429];

test("guessing at a password is stopped, and does not lock its owner out", async () => {
  const ani = await registerPerson(server, "Ani");
  expect(await guess(server, ani.email, () => "198.51.100.7")).toEqual(TEN_THEN_REFUSED);
  expect(
    (await post(server, "/auth/login", { email: ani.email, password: PASSWORD }, from("203.0.113.9"))).status,
  ).toBe(200);
  expect((await ani.call("GET", "/me")).status).toBe(200);
});

test("without a configured proxy, a forwarded address is not believed", async () => {
  const direct = await startTestServer();
  onTestFinished(direct.stop);
  expect(await guess(direct, "ani@example.com", (count) => `198.51.100.${count}`)).toEqual(TEN_THEN_REFUSED);
});

test("a crew of 200 registers and logs in from one address", async () => {
  const crew = Array.from({ length: 200 }, (_, n) => ({
    displayName: "Crew",
    email: `crew${n}@example.com`,
    password: PASSWORD,
  }));
  for (const path of ["/auth/register", "/auth/login"]) {
    const replies = await Promise.all(crew.map((form) => post(server, path, form, from("192.0.2.1"))));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  }
}, 180_000);

test("past the limits on sockets and events comes a clear refusal, and an oversized event closes only its socket", async () => {
  const ani = await registerPerson(server, "Ani");
  const sockets = [];
  for (let count = 0; count < 30; count++) sockets.push(await ani.connect());
  expect((await ani.connect().catch((error) => error.data)).code).toBe("rate_limited");

  const replies = await Promise.all(Array.from({ length: 4_000 }, () => sockets[0].drained()));
  expect(replies.findIndex(({ ok }) => !ok)).toBeGreaterThanOrEqual(2_000);
  expect(replies.at(-1).error.code).toBe("rate_limited");
  sockets[1].socket.emit("time", "x".repeat(100_000));
  await until(() => !sockets[1].socket.connected);
  expect((await sockets[2].drained()).ok).toBe(true);
});
