import { expect, test } from "bun:test";
import { PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";
import { sql } from "drizzle-orm";
import { beginTalk, fetchAudio, listed, sendFrames, seqsFrom, wholeTalk } from "./talk.fixture";

const server = serverForFile();
const crew = () => connectedCrew(server);

async function revsToldTo(device) {
  await device.drained();
  const changes = device.events.filter(({ name }) => name === "talk.changed" || name === "talk.rev");
  return changes.map(({ payload }) => payload.rev ?? payload.talk.rev);
}

async function join(group, name) {
  const person = await registerPerson(server, name);
  await person.must("POST", "/groups/join", { code: group.code });
  return { ...person, ...(await person.connect(group.id)) };
}

async function listAll({ ask }, cursor) {
  const pages = [];
  for (let since = cursor; pages.at(-1)?.hasMore !== false; since = pages.at(-1).rev)
    pages.push(await ask("talk.list", { since }));
  return pages;
}

test("every number is told once and in order, and only the speaker is told who heard", async () => {
  const { ani, budi, citra } = await crew();
  const [anisTablet, budisTablet] = [await ani.connect(), await budi.connect()];
  const sessionId = await beginTalk(ani, 2);
  await budi.got("talk.changed");
  await ani.ask("ptt.stop", { sessionId });
  await Promise.all([budi, citra].map(({ ask }) => ask("talk.heard", { sessionId, playedMs: 200 })));
  await budi.ask("talk.heard", { sessionId, playedMs: 200 });

  for (const device of [ani, anisTablet, budi, citra]) expect(await revsToldTo(device)).toEqual([1, 2, 3]);
  expect(await revsToldTo(budisTablet)).toEqual([]);
  expect(await budisTablet.got("talk.played")).toEqual({ sessionId, playedMs: 200 });
  expect(budi.all("talk.changed").map(({ talk }) => talk)).toMatchObject([
    { endedAt: null, complete: false, spooled: true },
    { durationMs: 200, packetCount: 2, complete: true, spooled: true },
  ]);
  expect(JSON.stringify(budi.all("talk.changed"))).not.toContain(citra.id);
  const { talk } = anisTablet.all("talk.changed").at(-1);
  expect([talk.heardBy.toSorted(), talk.recipientCount]).toEqual([[budi.id, citra.id].toSorted(), 2]);

  expect(await listed(ani, sessionId)).toEqual(talk);
  expect(await listed(budi, sessionId)).toEqual({ ...talk, heardBy: [budi.id], recipientCount: undefined });
  expect(await budi.ask("talk.list", { since: 3 })).toEqual({ ok: true, talks: [], rev: 3, hasMore: false });
  expect((await budi.ask("talk.list", { since: 90 })).rev).toBe(3);
});

test("a talk is listed with its true length while it is on the air, and straight after its end", async () => {
  const { ani, budi } = await crew();
  const sessionId = await beginTalk(ani, 3);
  expect(await listed(budi, sessionId)).toMatchObject({ endedAt: null, durationMs: 300, packetCount: 3 });
  await sendFrames(ani, sessionId, [3]);
  const [, talk] = await Promise.all([ani.ask("ptt.stop", { sessionId }), listed(ani, sessionId)]);
  expect(talk).toMatchObject({ endedAt: expect.any(String), durationMs: 400 });
});

test("only a recipient who has played all of a talk has heard it, even if they say so before its end or days later", async () => {
  const { group, ani, budi, citra } = await crew();
  const sessionId = await beginTalk(ani, 2);
  const dewi = await join(group, "Dewi");
  await Promise.all([
    budi.ask("talk.heard", { sessionId, playedMs: 300 }),
    citra.ask("talk.heard", { sessionId }),
    ...[ani, dewi].map(({ ask }) => ask("talk.heard", { sessionId, playedMs: 300 })),
  ]);
  expect((await listed(ani, sessionId)).heardBy).toEqual([]);
  await sendFrames(ani, sessionId, [2]);
  await ani.ask("ptt.stop", { sessionId });
  expect(await listed(ani, sessionId)).toMatchObject({ heardBy: [budi.id], recipientCount: 2 });
  expect((await ani.got("talk.heard")).heardBy).toEqual([budi.id]);

  server.clock.advance(3 * 24 * 3_600_000);
  await citra.ask("talk.heard", { sessionId, playedMs: 300 });
  expect((await ani.must("GET", `/groups/${group.id}/talks`)).talks[0].listenerCount).toBe(2);
});

test("any part of a broadcast counts as heard, and none of it is spooled", async () => {
  const { ani, budi } = await crew();
  const sessionId = await beginTalk(ani, 3, {}, "broadcast");
  await ani.ask("broadcast.stop", { sessionId });
  await budi.ask("talk.heard", { sessionId, playedMs: 20 });
  expect(await listed(ani, sessionId)).toMatchObject({ heardBy: [budi.id], spooled: false, complete: true });
  expect((await fetchAudio(budi, sessionId)).error.code).toBe("not_found");
});

test("the list comes in small pages, covers a day, and without a cursor only the newest 500 changes", async () => {
  const { group, ani, budi } = await crew();
  const now = server.context.steady.now();
  await server.context.db.execute(sql`
    insert into talks (id, group_id, rev, speaker_id, mode, emergency, quality, duration_ms, started_at, ended_at,
      end_reason, steady_started_at)
    select gen_random_uuid(), ${group.id}, rev, ${ani.id}, 'ptt', false, 'low', 100, now(), now(), 'released',
      ${now}::bigint - case when rev <= 10 or rev = 600 then 86400000 else 0 end
    from generate_series(1, 600) as rev`);
  await server.context.db.execute(sql`update groups set talk_rev = 600 where id = ${group.id}`);

  const revsIn = (pages) => pages.flatMap(({ talks }) => talks.map(({ rev }) => rev));
  const pages = await listAll(budi, 0);
  expect([revsIn(pages), pages[0].talks.length, pages.at(-1).rev]).toEqual([seqsFrom(11, 589), 30, 600]);
  expect(revsIn(await listAll(budi))).toEqual(seqsFrom(100, 500));
});

test("a speaker who deletes their account loses their name and audio, and listeners are told to look again", async () => {
  const { budi, citra } = await crew();
  const [ended, live] = [await wholeTalk(budi, 1), await beginTalk(budi, 1)];
  const { rev } = await citra.ask("talk.list", {});
  await budi.must("DELETE", "/me", { password: PASSWORD });
  await until(() => citra.all("resync").length);

  const nameless = { speakerId: null, speakerName: null, spooled: false, complete: true };
  const { talks } = await citra.ask("talk.list", { since: rev });
  expect(talks).toMatchObject([ended, live].map((id) => ({ id, ...nameless })));
  expect((await fetchAudio(citra, ended)).error.code).toBe("not_found");
});
