import { expect, onTestFinished, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { formCrew } from "@pushtalk/testing/people";
import { startTestServer } from "@pushtalk/testing/server";
import { until } from "@pushtalk/testing/wait";
import { RedisClient } from "bun";
import { twoNodesForFile } from "./two-nodes.fixture";

const nodes = twoNodesForFile();
const payload = packFrames(Array.from({ length: 5 }, () => new Uint8Array(60).fill(7)));

async function speak(speaker, seqs, sessionId = crypto.randomUUID(), mode = "ptt") {
  const granted = speaker.ask(`${mode}.start`, { sessionId });
  for (const seq of seqs) await speaker.ask("ptt.frame", { sessionId, seq, payload });
  return { sessionId, answer: await granted };
}

const endingAt = async (listener, sessionId) =>
  (await listener.got("talk.state", ({ ended }) => ended?.sessionId === sessionId)).ended.reason;

const seqsIn = (packets) => packets.map(({ seq }) => seq);

const spooledFor = async (person, group, sessionId) =>
  seqsIn((await person.must("GET", `/groups/${group.id}/talks/${sessionId}/audio`)).packets);

test("of two who press at once on different nodes, one gets the floor and only that one is heard", async () => {
  const { ani, budi, citra } = await nodes.splitCrew();
  const winners = [];
  for (let round = 0; round < 20; round++) {
    const talks = await Promise.all([speak(ani, [0, 1]), speak(budi, [0, 1])]);
    expect(talks.flatMap(({ answer }) => answer.error?.code ?? [])).toEqual(["busy"]);
    const { sessionId } = talks.find(({ answer }) => answer.ok);
    await ani.ask("ptt.stop", { sessionId });
    await endingAt(citra, sessionId);
    winners.push(sessionId, sessionId);
  }
  expect(citra.all("ptt.frame").map(({ sessionId }) => sessionId)).toEqual(winners);
});

test("a speaker who moves mid-talk goes on where they were, and either node gives the whole talk", async () => {
  const { group, ani, budi } = await nodes.splitCrew();
  const { sessionId } = await speak(ani, [0, 1, 2]);
  await budi.got("ptt.frame", ({ seq }) => seq === 2);
  const moved = await nodes.on(nodes.west, ani, group.id);
  expect((await speak(moved, [1, 2, 3, 4], sessionId)).answer).toEqual({ ok: true, nextSeq: 3 });
  await moved.ask("ptt.stop", { sessionId });
  await endingAt(budi, sessionId);
  const whole = [0, 1, 2, 3, 4];
  expect(seqsIn(budi.all("ptt.frame"))).toEqual(whole);
  expect([await spooledFor(ani, group, sessionId), await spooledFor(budi, group, sessionId)]).toEqual([whole, whole]);
});

test("a node that stops cleanly has stored all that it relayed", async () => {
  const { group, ani, budi } = await nodes.splitCrew();
  const { sessionId } = await speak(ani, [0, 1, 2]);
  await nodes.east.restart();
  expect(await spooledFor(budi, group, sessionId)).toEqual([0, 1, 2]);
});

test("a broadcast ends for everyone when its speaker and the speaker's node are both gone", async () => {
  const { group, ani, budi } = await nodes.splitCrew();
  const { database } = nodes.east.context.settings;
  const third = await startTestServer({ env: { DATABASE_URL: database.url, REDIS_URL: nodes.redisUrl } });
  const { sessionId } = await speak(await nodes.on(third, ani, group.id), [0], undefined, "broadcast");
  await third.stop();
  await nodes.advanceClocks(31_000);
  expect(await endingAt(budi, sessionId)).toBe("silence");
});

test("a node gets only the audio that it has listeners for, and Redis keeps none", async () => {
  const { group, people } = await formCrew(nodes.east, ["Ani", "Budi"]);
  const ani = await nodes.on(nodes.east, people[0], group.id);
  const { channels } = nodes.west.running;
  const { subscribe } = channels;
  const arrived = [];
  channels.subscribe = (name, listener) =>
    subscribe(name, (message) => (arrived.push(message.event), listener(message)));
  onTestFinished(() => void (channels.subscribe = subscribe));

  // A member is there, but with no active group.
  await nodes.on(nodes.west, people[1]);
  const { sessionId } = await speak(ani, [0, 1]);
  const budi = await nodes.on(nodes.west, people[1], group.id);
  await ani.got("presence", ({ onlineCount }) => onlineCount === 2);
  await speak(ani, [2], sessionId);
  await budi.got("ptt.frame");
  expect(arrived.filter((event) => event?.[0] === "ptt.frame").map(([, { seq }]) => seq)).toEqual([2]);

  const redis = new RedisClient(nodes.redisUrl);
  onTestFinished(() => redis.close());
  const stored = (await Promise.all((await redis.keys("*")).map((key) => redis.get(key)))).join();
  expect(stored).toContain(sessionId);
  expect(stored).not.toContain(payload.slice(0, 40));
});

test("a speaker who is removed through another node loses the floor at once", async () => {
  const { group, ani, budi, citra } = await nodes.splitCrew();
  const { sessionId } = await speak(budi, [0]);
  await ani.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  expect(await endingAt(citra, sessionId)).toBe("removed");
  expect((await speak(budi, [])).answer.error.code).toBe("not_found");
  await speak(ani, [0]);
  await until(() => citra.all("ptt.frame").length === 2);
  await budi.drained();
  expect(budi.all("ptt.frame")).toEqual([]);
});

test("when Redis forgets the floor and another takes it, the first speaker is heard no more", async () => {
  const { ani, budi, citra } = await nodes.splitCrew();
  const first = await speak(ani, [0]);
  const redis = new RedisClient(nodes.redisUrl);
  onTestFinished(() => redis.close());
  await redis.send("FLUSHDB", []);

  const second = await speak(budi, [0]);
  expect((await speak(ani, [1, 2], first.sessionId)).answer.error.code).toBe("busy");
  await ani.ask("ptt.stop", second);
  await endingAt(citra, second.sessionId);
  expect(citra.all("ptt.frame").map(({ sessionId }) => sessionId)).toEqual([first.sessionId, second.sessionId]);
});

test("a node whose link to Redis dies in silence makes a new one, and its listeners learn who is talking", async () => {
  const { ani, budi } = await nodes.splitCrew();
  nodes.westToRedis.dropSilently();
  const { sessionId } = await speak(ani, [0], undefined, "broadcast");
  await budi.got("talk.state", ({ session }) => session?.id === sessionId);
  await ani.ask("broadcast.stop", { sessionId });
  expect(await endingAt(budi, sessionId)).toBe("released");
});

test("a change of the floor whose answer from Redis came too late still reaches both nodes' listeners", async () => {
  const { ani, budi, group } = await nodes.splitCrew();
  const speaker = await nodes.on(nodes.west, ani, group.id);
  const { sessionId } = await speak(speaker, [0], undefined, "broadcast");
  await ani.got("talk.state", ({ session }) => session?.id === sessionId);
  nodes.westToRedis.stall("down");
  expect((await speaker.ask("broadcast.stop", { sessionId })).error.code).toBe("unavailable");
  nodes.westToRedis.restore();
  for (const listener of [ani, budi]) await until(() => listener.all("talk.state").at(-1).session === null);
});
