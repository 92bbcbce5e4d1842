import { expect, onTestFinished, setDefaultTimeout, test } from "bun:test";
import { newPostgresDatabase, startTestServer } from "@pushtalk/testing/server";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { beginTalk, fetchAudio, listed, packetsOf, sendFrames, seqsFrom, upload } from "./talk.fixture";

setDefaultTimeout(120_000);

const reconnect = (group, ...people) => Promise.all(people.map(({ connect }) => connect(group.id)));

test("a kill mid-talk costs only the last moment, which the speaker sends again", async () => {
  const server = await startServerProcess({ env: { DATABASE_URL: await newPostgresDatabase() } });
  onTestFinished(server.stop);
  const crew = await connectedCrew(server);
  const sessionId = await beginTalk(crew.ani, 20);
  // Nothing asks for the audio meanwhile, so only the regular write can have stored it.
  await Bun.sleep(2_500);
  await sendFrames(crew.ani, sessionId, seqsFrom(20, 5));
  await server.kill();
  await server.restart();

  const [ani, budi] = await reconnect(crew.group, crew.ani, crew.budi);
  const { storedSeq } = await upload(ani, sessionId, []);
  expect(storedSeq).toBeGreaterThanOrEqual(20);
  expect(await listed(budi, sessionId)).toMatchObject({
    endedAt: expect.any(String),
    durationMs: storedSeq * 100,
    complete: false,
    spooled: true,
  });
  expect(await upload(ani, sessionId, seqsFrom(storedSeq, 30 - storedSeq), { packetCount: 30 })).toMatchObject({
    storedSeq: 30,
  });

  // What an upload has acknowledged is on the disk.
  await server.kill();
  await server.restart();
  const [citra] = await reconnect(crew.group, crew.citra);
  expect(await listed(citra, sessionId)).toMatchObject({ durationMs: 3_000, complete: true });
  expect((await fetchAudio(citra, sessionId)).packets).toEqual(packetsOf(seqsFrom(0, 30)));
});

test("a stop loses nothing of a talk or a broadcast, and a speaker who resumes goes on with the same talk", async () => {
  const server = await startTestServer({ durable: true });
  onTestFinished(server.stop);
  const [crew, other] = await Promise.all([connectedCrew(server), connectedCrew(server)]);
  const [sessionId, broadcast] = [await beginTalk(crew.ani, 3), await beginTalk(other.ani, 4, {}, "broadcast")];
  await server.restart();

  const [ani, budi] = await reconnect(crew.group, crew.ani, crew.budi);
  expect((await fetchAudio(budi, sessionId)).packets).toEqual(packetsOf([0, 1, 2]));
  server.clock.advance(500);
  expect(await ani.ask("ptt.start", { sessionId, fromSeq: 3 })).toEqual({ ok: true, nextSeq: 3 });
  await sendFrames(ani, sessionId, [3]);
  expect(await listed(budi, sessionId)).toMatchObject({ endedAt: null, durationMs: 400 });
  await ani.ask("ptt.stop", { sessionId });
  expect(await listed(budi, sessionId)).toMatchObject({ complete: true, durationMs: 400 });
  expect((await fetchAudio(budi, sessionId)).packets).toEqual(packetsOf([0, 1, 2, 3]));

  server.clock.advance(30_000);
  const { talks } = await other.budi.must("GET", `/groups/${other.group.id}/talks`);
  expect(talks).toMatchObject([{ id: broadcast, endedAt: expect.any(String), durationMs: 400, complete: true }]);
});
