import { expect, test } from "bun:test";
import { call, connectSocket, registerPerson } from "@pushtalk/testing/people";
import { serverForFile } from "@pushtalk/testing/suite";
import { version } from "../../package.json";

const server = serverForFile();

test("anyone can ask which release and protocol a server has", async () => {
  expect(await call(server.url, "GET", "/server-info")).toMatchObject({ status: 200, body: { version, protocol: 2 } });
});

test("a handshake may name an older or newer protocol, or none, but nothing else", async () => {
  const { token } = await registerPerson(server, "Ani");
  expect((await call(server.url, "GET", "/server-info")).body.minClientProtocol).toBe(1);
  for (const protocol of [undefined, 1, 2, 99]) {
    expect(await (await connectSocket(server.url, { token, protocol })).ask("time")).toMatchObject({ ok: true });
  }
  const refused = await connectSocket(server.url, { token, protocol: "two" }).catch((error) => error);
  expect(refused.data.code).toBe("invalid");
});

test("the OpenAPI document lists the known values of what a later release may add to", async () => {
  const { Message, Group, Error, TalkSession } = (await call(server.url, "GET", "/openapi.json")).body.components
    .schemas;
  expect(Message.properties.kind).toEqual({ type: "string", enum: ["text", "announcement", "system"] });
  expect(Message.properties.system.properties.key.enum).toContain("joined");
  expect(Group.properties.role.enum).toEqual(["admin", "member"]);
  expect(Group.properties.gpsIntervalSec.enum).toEqual([5, 10, 30, 60, 300]);
  expect(Error.properties.code.enum).toContain("busy");
  expect(Error.properties.reason.enum).toContain("released");
  expect(TalkSession.properties.mode.enum).toEqual(["ptt", "broadcast"]);
});
