import { expect, test } from "bun:test";
import { actAs, call, PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import {
  beginTalk,
  fetchAudio,
  listed,
  packetsOf,
  sendFrames,
  seqsFrom,
  steadyNowOf,
  upload,
  wholeTalk,
} from "./talk.fixture";

const server = serverForFile();
const newId = () => crypto.randomUUID();
const stored = (storedSeq) => ({ ok: true, storedSeq });
const codeOf = async (answer) => (await answer).error?.code ?? "ok";
const agoMs = async (device, ms) => ({ steadyStartedAt: (await steadyNowOf(device)) - ms });

/** They have been members for a while, so that they can have spoken earlier. */
async function crew() {
  const made = await connectedCrew(server);
  server.clock.advance(120_000);
  return made;
}

async function silencedTalk(speaker, packetCount) {
  const sessionId = await beginTalk(speaker, packetCount);
  server.clock.advance(10_000);
  return sessionId;
}

test("the rest of a talk that silence ended reaches its recipients, and who heard only the start no longer counts", async () => {
  const { group, ani, budi } = await crew();
  const sessionId = await silencedTalk(ani, 3);
  await budi.ask("talk.heard", { sessionId, playedMs: 300 });
  expect(await listed(ani, sessionId)).toMatchObject({ durationMs: 300, complete: false, heardBy: [budi.id] });
  const newcomer = await registerPerson(server, "Dewi");
  await newcomer.must("POST", "/groups/join", { code: group.code });
  const dewi = await newcomer.connect(group.id);

  expect(await upload(ani, sessionId, [2, 3, 4], { packetCount: 7 })).toEqual(stored(5));
  const change = await budi.got("talk.changed", ({ packets }) => packets);
  expect(change).toMatchObject({ talk: { durationMs: 500, packetCount: 5, complete: false } });
  expect(change.packets).toEqual(packetsOf([3, 4]));
  expect(await dewi.got("talk.changed")).toEqual({ talk: change.talk });
  await ani.got("talk.heard", ({ heardBy }) => heardBy.length === 0);

  for (let repeat = 0; repeat < 2; repeat++)
    expect(await upload(ani, sessionId, [5, 6], { packetCount: 7 })).toEqual(stored(7));
  expect(await listed(ani, sessionId)).toMatchObject({
    durationMs: 700,
    complete: true,
    heardBy: [],
    rev: change.talk.rev + 1,
  });
  expect((await fetchAudio(budi, sessionId)).packets).toEqual(packetsOf(seqsFrom(0, 7)));
  await dewi.drained();
  expect(dewi.all("talk.changed").flatMap(({ packets }) => packets ?? [])).toEqual([]);
});

test("a stale start neither takes the floor nor is busy, and its talk goes up beside the one on the air", async () => {
  const { ani, budi, citra } = await crew();
  const [sessionId, follows, when] = [newId(), newId(), await agoMs(ani, 3_000)];
  expect(await codeOf(ani.ask("ptt.start", { sessionId, ...when }))).toBe("late");
  const live = await beginTalk(budi, 1, await agoMs(budi, 1_000));
  for (const emergency of [false, true])
    expect(await codeOf(ani.ask("ptt.start", { sessionId, emergency, ...when }))).toBe("late");

  expect(await upload(ani, sessionId, [0, 1], { ...when, follows, packetCount: 2 })).toEqual(stored(2));
  expect(await listed(citra, sessionId)).toMatchObject({ ...when, follows, durationMs: 200, complete: true });
  expect(citra.all("talk.state").flatMap(({ session }) => session?.id ?? [])).toEqual([live]);
});

test("a start is stale by the audio that it is for, and never while its talk has the floor", async () => {
  const { ani } = await crew();
  const [sessionId, when] = [newId(), await agoMs(ani, 10_000)];
  expect(await codeOf(ani.ask("ptt.start", { sessionId, fromSeq: 50, ...when }))).toBe("late");
  expect(await ani.ask("ptt.start", { sessionId, fromSeq: 90, ...when })).toEqual({ ok: true, nextSeq: 90 });
  expect(await ani.ask("ptt.start", { sessionId, ...when })).toEqual({ ok: true, nextSeq: 90 });
});

test("a talk that was refused at once cannot be uploaded, but one that lost the floor can", async () => {
  const { group, ani, budi } = await crew();
  const [refused, resumed, emergency] = [newId(), newId(), newId()];
  const holder = await beginTalk(budi, 1);
  expect(await codeOf(ani.ask("ptt.start", { sessionId: refused }))).toBe("busy");
  expect(await codeOf(ani.ask("ptt.start", { sessionId: resumed, fromSeq: 1 }))).toBe("busy");
  expect(await codeOf(ani.ask("ptt.start", { sessionId: emergency, emergency: true }))).toBe("forbidden");
  await budi.ask("ptt.stop", { sessionId: holder });
  await ani.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
  const codes = [refused, resumed, emergency].map((id) => codeOf(upload(ani, id, [0])));
  expect(await Promise.all(codes)).toEqual(["busy", "ok", "forbidden"]);
});

test.each(["released", "cut_off", "preempted"])(
  "a talk that ended as %s is mended but not lengthened",
  async (reason) => {
    const { group, ani, budi, citra } = await crew();
    await ani.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
    const sessionId = await beginTalk(budi, 1);
    await sendFrames(budi, sessionId, [2]);
    if (reason === "preempted") await beginTalk(ani, 0, { emergency: true });
    else await (reason === "released" ? budi : ani).ask("ptt.stop", { sessionId });

    expect(await upload(budi, sessionId, [], { packetCount: 5 })).toEqual(stored(1));
    expect((await upload(budi, sessionId, [1, 2, 3, 4])).error).toMatchObject({ code: "ended", reason, nextSeq: 3 });
    expect((await fetchAudio(citra, sessionId)).packets).toEqual(packetsOf([0, 1, 2]));
    expect(await listed(citra, sessionId)).toMatchObject({ durationMs: 300, packetCount: 3, complete: true });
  },
);

test("late audio ends at 60 s too", async () => {
  const { ani } = await crew();
  const [sessionId, when] = [newId(), await agoMs(ani, 100_000)];
  for (let seq = 0; seq < 590; seq += 10) await upload(ani, sessionId, seqsFrom(seq, 10), when);
  const { error } = await upload(ani, sessionId, seqsFrom(590, 20), when);
  expect(error).toMatchObject({ code: "ended", reason: "time_limit", nextSeq: 600 });
  expect(await listed(ani, sessionId)).toMatchObject({ durationMs: 60_000, packetCount: 600 });
});

test("a speaker who was removed cannot finish a talk, even after joining again", async () => {
  const { group, ani, budi } = await crew();
  const sessionId = await silencedTalk(budi, 1);
  await budi.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  expect(await codeOf(upload(budi, sessionId, [1], { groupId: group.id }))).toBe("not_found");
  await budi.must("POST", "/groups/join", { code: group.code });
  expect(await codeOf(upload(budi, sessionId, [1], { groupId: group.id }))).toBe("forbidden");
  expect((await listed(ani, sessionId)).durationMs).toBe(100);
});

test("late audio waits for a broadcast to end, unless it is an emergency", async () => {
  const { group, ani, budi } = await crew();
  await ani.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
  const sessionId = newId();
  const broadcast = await beginTalk(ani, 1, {}, "broadcast");
  expect((await upload(budi, sessionId, [0])).error).toMatchObject({ code: "rate_limited", retryAfterSec: 5 });
  expect(await listed(ani, sessionId)).toBeUndefined();
  expect(await upload(budi, newId(), [0], { emergency: true })).toEqual(stored(1));
  expect(await codeOf(upload(ani, broadcast, [0]))).toBe("invalid");
  await ani.ask("broadcast.stop", { sessionId: broadcast });
  expect(await upload(budi, sessionId, [0])).toEqual(stored(1));
});

test("audio cannot lie in the future, before its speaker joined, or over a day back", async () => {
  const { ani } = await crew();
  const tryAt = async (ms) => codeOf(upload(ani, newId(), [0], await agoMs(ani, ms)));
  expect([await tryAt(-10_000), await tryAt(200_000), await tryAt(100_000)]).toEqual(["invalid", "forbidden", "ok"]);
  server.clock.advance(25 * 3_600_000);
  expect([await tryAt(24 * 3_600_000), await tryAt(23 * 3_600_000)]).toEqual(["late", "ok"]);
});

test("a speaker's talks cannot add up to more than the time that has passed, and wait until they do not", async () => {
  const { ani } = await crew();
  const [earlier, later] = [await agoMs(ani, 10_000), await agoMs(ani, 5_000)];
  const send = (when, sessionId = newId()) => upload(ani, sessionId, seqsFrom(0, 50), when);
  for (let count = 0; count < 3; count++) expect(await send(earlier)).toEqual(stored(50));
  const sessionId = newId();
  const { error } = await send(later, sessionId);
  expect(error.code).toBe("rate_limited");
  server.clock.advance(error.retryAfterSec * 1_000);
  expect(await send(later, sessionId)).toEqual(stored(50));
});

test("a late emergency leaves its line, and is a plain talk without the switch or past the rate limit", async () => {
  const { group, ani, budi, citra } = await crew();
  async function isEmergency() {
    const sessionId = newId();
    for (const seq of [0, 1]) await upload(budi, sessionId, [seq], { emergency: true });
    return (await listed(citra, sessionId)).emergency;
  }
  const flags = [await isEmergency()];
  await ani.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
  for (let count = 0; count < 4; count++) flags.push(await isEmergency());
  expect(flags).toEqual([false, true, true, true, false]);
  expect(citra.all("emergency").map(({ speakerName }) => speakerName)).toEqual(["Budi", "Budi", "Budi"]);
  expect(citra.all("msg").filter(({ system }) => system?.key === "emergency")).toHaveLength(3);

  const sessionId = newId();
  expect(await codeOf(budi.ask("ptt.start", { sessionId, emergency: true }))).toBe("rate_limited");
  expect(await codeOf(upload(budi, sessionId, [0]))).toBe("forbidden");
});

test("a count at or below what is stored cancels the rest, and stores nothing of a talk that was never seen", async () => {
  const { ani } = await crew();
  const [sessionId, unseen] = [await silencedTalk(ani, 3), newId()];
  expect(await upload(ani, sessionId, [], { packetCount: 0 })).toEqual(stored(3));
  expect(await listed(ani, sessionId)).toMatchObject({ complete: true, durationMs: 300 });
  expect(await codeOf(upload(ani, sessionId, [3]))).toBe("ended");
  for (const seqs of [[], [0]]) expect(await upload(ani, unseen, seqs, { packetCount: 0 })).toEqual(stored(0));
  expect(await listed(ani, unseen)).toBeUndefined();
});

test("a talk on the air is mended without a change, and gives up the floor once its speaker has let go", async () => {
  const { ani, budi } = await crew();
  const sessionId = await beginTalk(ani, 1);
  await sendFrames(ani, sessionId, [2]);
  expect(await upload(ani, sessionId, [1, 2, 3])).toEqual(stored(3));
  expect(await codeOf(upload(ani, sessionId, [3]))).toBe("rate_limited");
  expect(await listed(budi, sessionId)).toMatchObject({ rev: 1, endedAt: null, packetCount: 3 });

  expect(await upload(ani, sessionId, [3], { packetCount: 4 })).toEqual(stored(4));
  expect(await listed(budi, sessionId)).toMatchObject({ complete: true, durationMs: 400 });
  await wholeTalk(budi, 0);
});

test("a speaker is told of a gap in what was relayed, and the talk's length comes to include what mended it", async () => {
  const { ani, budi } = await crew();
  const sessionId = await beginTalk(ani, 1);
  await sendFrames(ani, sessionId, [3, 4]);
  expect(await ani.ask("ptt.start", { sessionId })).toEqual({ ok: true, nextSeq: 5, repairSeq: 3 });
  await upload(ani, sessionId, [1, 2]);
  await ani.ask("ptt.stop", { sessionId });
  expect(await upload(ani, sessionId, [], { packetCount: 5 })).toEqual(stored(5));
  expect(await listed(budi, sessionId)).toMatchObject({ durationMs: 500, packetCount: 5 });
});

test("a flood of uploads is refused", async () => {
  const { ani } = await crew();
  const probe = { sessionId: newId(), steadyStartedAt: 0, fromSeq: 0, payloads: ["not audio"] };
  const codes = await Promise.all(seqsFrom(0, 1_900).map(() => codeOf(ani.ask("talk.upload", probe))));
  expect([codes[1_199], codes.includes("rate_limited")]).toEqual(["invalid", true]);
});

test("only the speaker's account uploads to a talk, from any of its logins, and only well-formed audio", async () => {
  const [{ group, ani, budi }, other] = await Promise.all([crew(), crew()]);
  const sessionId = await silencedTalk(ani, 1);
  expect([await codeOf(upload(budi, sessionId, [1])), await codeOf(upload(other.ani, sessionId, [1]))]).toEqual([
    "forbidden",
    "forbidden",
  ]);
  expect(await codeOf(upload(ani, sessionId, [1], { payloads: ["AAAA"] }))).toBe("invalid");
  const login = await call(server.url, "POST", "/auth/login", { email: ani.email, password: PASSWORD });
  expect(await upload(await actAs(server, login.body).connect(group.id), sessionId, [1])).toEqual(stored(2));
});
