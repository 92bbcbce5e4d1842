import { expect, test } from "bun:test";
import { call } from "@pushtalk/testing/people";
import { serverForFile } from "@pushtalk/testing/suite";
import { version } from "../../package.json";

const server = serverForFile();

test("anyone can ask which release and protocol a server has", async () => {
  expect(await call(server.url, "GET", "/server-info")).toMatchObject({ status: 200, body: { version, protocol: 2 } });
});
