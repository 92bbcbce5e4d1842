import { expect, onTestFinished, test } from "bun:test";
import { actAs, formCrew } from "@pushtalk/testing/people";
import { startServerProcess } from "@pushtalk/testing/server-process";
import { until } from "@pushtalk/testing/wait";
import {
  beginTalk,
  fetchAudio,
  listed,
  packetsOf,
  sendFrames,
  seqsFrom,
  upload,
  wholeTalk,
} from "../../talk/talk.fixture";
import { twoNodesForFile } from "./two-nodes.fixture";

const nodes = twoNodesForFile();

test("a listener fetches audio that the speaker's node has only just relayed", async () => {
  const { ani, budi } = await nodes.splitCrew();
  const sessionId = await beginTalk(ani, 0);
  for (const seq of seqsFrom(0, 5)) {
    await sendFrames(ani, sessionId, [seq]);
    expect((await fetchAudio(budi, sessionId, seq)).packets).toEqual(packetsOf([seq]));
  }
});

test("reports and uploads through both nodes at once leave no gap in the numbers, and lose no listener", async () => {
  const { group, ani, budi, citra } = await nodes.splitCrew();
  const citraEast = await nodes.on(nodes.east, citra, group.id);
  for (let round = 0; round < 5; round++) {
    const sessionId = await wholeTalk(ani, 2);
    const reports = [budi, citraEast].map(({ ask }) => ask("talk.heard", { sessionId, playedMs: 200 }));
    const answers = await Promise.all([...reports, upload(budi, crypto.randomUUID(), [0], { packetCount: 1 })]);
    expect(answers.filter(({ ok }) => !ok)).toEqual([]);
    expect((await listed(ani, sessionId)).heardBy.toSorted()).toEqual([budi.id, citra.id].toSorted());
  }
  const { rev } = await citra.ask("talk.list", {});
  const told = () => [...citra.all("talk.changed").map(({ talk }) => talk), ...citra.all("talk.rev")];
  await until(() => told().length >= rev);
  expect(new Set(told().map((change) => change.rev))).toEqual(new Set(seqsFrom(1, rev)));
});

test("a talk that one node refused as busy, or saw cut off, cannot be uploaded through the other", async () => {
  const { group, ani, budi } = await nodes.splitCrew();
  const [aniWest, budiEast] = [await nodes.on(nodes.west, ani, group.id), await nodes.on(nodes.east, budi, group.id)];
  const [sessionId, refused] = [await beginTalk(budi, 2), crypto.randomUUID()];
  await ani.ask("ptt.start", { sessionId: refused });
  await ani.ask("ptt.stop", { sessionId });
  expect((await upload(aniWest, refused, [0])).error.code).toBe("busy");
  expect((await upload(budiEast, sessionId, [2])).error).toMatchObject({ reason: "cut_off", nextSeq: 2 });
});

test("when a node is killed mid-talk, the other ends the talk, serves it, and takes what was lost", async () => {
  const { database } = nodes.east.context.settings;
  const doomed = await startServerProcess({ env: { DATABASE_URL: database.url, REDIS_URL: nodes.redisUrl } });
  onTestFinished(doomed.stop);
  const { group, people } = await formCrew(nodes.east, ["Ani", "Budi"]);
  const speaker = await actAs(doomed, { token: people[0].token, user: people[0] }).connect(group.id);
  const budi = await nodes.on(nodes.west, people[1], group.id);
  const sessionId = await beginTalk(speaker, 10);
  await Bun.sleep(2_000);
  await sendFrames(speaker, sessionId, seqsFrom(10, 5));
  await doomed.kill();

  const { talk } = await budi.got("talk.changed", (change) => change.talk.endedAt);
  expect(talk).toMatchObject({ durationMs: 1_500, packetCount: 15, complete: false });
  expect((await fetchAudio(budi, sessionId, 0, 10)).packets).toEqual(packetsOf(seqsFrom(0, 10)));
  const ani = await nodes.on(nodes.east, people[0], group.id);
  expect((await upload(ani, sessionId, seqsFrom(10, 10), { packetCount: 20 })).storedSeq).toBe(20);
  expect(await listed(budi, sessionId)).toMatchObject({ durationMs: 2_000, complete: true });
  expect((await fetchAudio(budi, sessionId)).packets).toEqual(packetsOf(seqsFrom(0, 20)));
});
