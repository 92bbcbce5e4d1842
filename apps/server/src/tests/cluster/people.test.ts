import { expect, test } from "bun:test";
import { call, PASSWORD } from "@pushtalk/testing/people";
import { say } from "@pushtalk/testing/sockets";
import { until } from "@pushtalk/testing/wait";
import { RATES } from "../../foundation/rate-limit";
import { twoNodesForFile } from "./two-nodes.fixture";

const nodes = twoNodesForFile();

const countsAt = (socket, counts) => until(() => Bun.deepEquals(socket.all("presence").at(-1), counts));

test("presence counts each person once, on whichever nodes their devices are", async () => {
  const { group, ani, budi, citra } = await nodes.splitCrew();
  const budisTablet = await nodes.on(nodes.east, budi, group.id);
  await ani.ask("broadcast.start", { sessionId: crypto.randomUUID() });
  for (const device of [budi, budisTablet, citra]) await device.ask("broadcast.listen", { on: true });
  for (const device of [ani, budi]) await countsAt(device, { onlineCount: 3, listenerCount: 2 });

  for (const { socket } of [budi, citra]) socket.close();
  await countsAt(ani, { onlineCount: 2, listenerCount: 1 });
  const { members } = await citra.must("GET", `/groups/${group.id}/members`);
  const online = members.filter((member) => member.online).map(({ displayName }) => displayName);
  expect(online.sort()).toEqual(["Ani", "Budi"]);
});

test("a node that stops cleanly takes its people out of the count at once", async () => {
  const { group, ani } = await nodes.splitCrew();
  await nodes.west.restart();
  const { groups } = await ani.must("GET", "/groups");
  expect(groups).toMatchObject([{ id: group.id, onlineCount: 1 }]);
});

test("guesses at a password are counted across nodes", async () => {
  const { ani } = await nodes.splitCrew();
  const guess = (node) => call(node.url, "POST", "/auth/login", { email: ani.email, password: `not ${PASSWORD}` });
  const { count } = RATES.passwordGuesses;
  const answers = await Promise.all(
    Array.from({ length: count + 4 }, (_, n) => guess(n % 2 ? nodes.east : nodes.west)),
  );
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(4);
});

test("each reminder goes out once, though both nodes look for it at the same moment", async () => {
  const { ani, budi } = await nodes.splitCrew();
  await say(ani, "Evacuate hall B", { kind: "announcement", needsAck: true });
  for (let count = 1; count <= 3; count++) {
    await nodes.advanceClocks(5 * 60_000);
    await until(() => budi.all("reminder").length >= count);
  }
  const { id } = await say(ani, "All clear");
  await budi.got("msg", (message) => message.id === id);
  expect(budi.all("reminder")).toHaveLength(3);
});

test("logging out on one node closes that login's socket on the other", async () => {
  const { group, budi } = await nodes.splitCrew();
  await call(nodes.east.url, "POST", "/auth/logout", undefined, budi.token);
  await until(() => budi.socket.disconnected);
  await expect(budi.connect(group.id)).rejects.toMatchObject({ data: { code: "unauthorized" } });
});

test("a node that was cut off from Redis learns of a removal, and tells its devices to catch up", async () => {
  const { group, ani, budi, citra } = await nodes.splitCrew();
  nodes.westToRedis.cut();
  await until(async () => !(await call(nodes.west.url, "GET", "/health")).body.liveStore);
  await ani.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  nodes.westToRedis.restore();
  await until(() => citra.all("resync").length > 0);

  await say(ani, "The gate code is 4711");
  await citra.got("msg", ({ body }) => body.includes("4711"));
  await budi.drained();
  expect(budi.all("msg")).toEqual([]);
});
