import { expect, test } from "bun:test";
import { call, connectSocket, formCrew } from "@pushtalk/testing/people";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";

const server = serverForFile();

test.each([
  ["malformed JSON", "{nope", "application/json", 400, "invalid"],
  ["no body", "", "application/json", 400, "invalid"],
  ["null", "null", "application/json", 400, "invalid"],
  ["wrong types", '{"email":5,"password":[]}', "application/json", 400, "invalid"],
  ["a form", "email=a", "application/x-www-form-urlencoded", 400, "invalid"],
  ["an oversized body", JSON.stringify({ email: "x".repeat(2_000_000) }), "application/json", 413, "too_large"],
])("%s gets a clear error", async (_name, body, type, status, code) => {
  const response = await fetch(`${server.url}/auth/login`, { method: "POST", body, headers: { "Content-Type": type } });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test("unknown paths and ids are not found, and nothing outside the web folder is served", async () => {
  const [ani] = (await formCrew(server, ["Ani"])).people;
  for (const path of [
    "/nothing",
    "/..%2f..%2fpackage.json",
    "/%00",
    "/%ff",
    `/${"a".repeat(5_000)}`,
    `/groups/${crypto.randomUUID()}/members`,
  ]) {
    expect((await ani.call("GET", path)).code).toBe("not_found");
  }
  expect((await ani.call("GET", "/groups/not-an-id/members")).code).toBe("invalid");
});

test("a refused handshake says why", async () => {
  const [{ people }, other] = await Promise.all([formCrew(server, ["Ani"]), formCrew(server, ["Budi"])]);
  const { token } = people[0];
  const refusal = (auth) => connectSocket(server.url, auth).catch((error) => error.data.code);
  const auths = [{}, { token: 5 }, { token: "wrong" }, { token, groupId: "x" }, { token, groupId: other.group.id }];
  expect(await Promise.all(auths.map(refusal))).toEqual([
    "unauthorized",
    "unauthorized",
    "unauthorized",
    "invalid",
    "not_found",
  ]);
  expect((await fetch(`${server.url}/socket.io/?EIO=4&transport=polling`)).status).toBe(403);
});

test("events work without a callback, and nonsense does no harm", async () => {
  const { ani, budi } = await connectedCrew(server);
  for (const junk of [undefined, null, 5, "text", [], { body: {} }, new Uint8Array(3)])
    ani.socket.emit("msg.send", junk);
  for (const event of ["nothing", "constructor", "__proto__"])
    expect((await ani.ask(event, {})).error.code).toBe("invalid");
  ani.socket.emit("msg.send", { clientId: crypto.randomUUID(), body: "no callback" });
  await say(ani, "callback");
  await budi.drained();
  expect(budi.all("msg").map(({ body }) => body)).toEqual(["no callback", "callback"]);
});

test("the reference describes the API, and its page loads its script from this server", async () => {
  expect(Object.keys((await call(server.url, "GET", "/openapi.json")).body.paths)).toContain("/groups/{id}/messages");
  const page = (await call(server.url, "GET", "/docs")).body;
  expect(page).not.toMatch(/https?:\/\//);
  expect((await fetch(server.url + /src="([^"]+)"/.exec(page)[1])).headers.get("Content-Type")).toContain("javascript");
});
