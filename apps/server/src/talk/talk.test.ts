import { expect, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { PASSWORD, registerPerson } from "@pushtalk/testing/people";
import { connectedCrew } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { until } from "@pushtalk/testing/wait";

const server = serverForFile();
const payload = packFrames(Array.from({ length: 5 }, () => new Uint8Array(60).fill(7)));

const crew = () => connectedCrew(server);

async function speak(speaker, packetCount, { mode = "ptt", ...more } = {}) {
  const sessionId = crypto.randomUUID();
  const granted = speaker.ask(`${mode}.start`, { sessionId, ...more });
  for (let seq = 0; seq < packetCount; seq++) await speaker.ask("ptt.frame", { sessionId, seq, payload });
  return { sessionId, answer: await granted };
}

async function seqsHeardBy(listener) {
  await listener.drained();
  return listener.all("ptt.frame").map(({ seq }) => seq);
}

const endingAt = async (listener, sessionId) =>
  (await listener.got("talk.state", ({ ended }) => ended?.sessionId === sessionId)).ended;

test("the floor's audio reaches the group, but not the speaker's devices or another group", async () => {
  const [{ group, ani, budi }, other] = await Promise.all([crew(), crew()]);
  const anisTablet = await ani.connect(group.id);
  const { sessionId, answer } = await speak(ani, 3);
  expect(answer).toEqual({ ok: true, nextSeq: 0 });
  await ani.ask("ptt.stop", { sessionId });

  expect(await endingAt(budi, sessionId)).toEqual({ sessionId, reason: "released", durationMs: 300, packetCount: 3 });
  expect(budi.all("talk.state")[1].session).toMatchObject({
    id: sessionId,
    speakerName: "Ani",
    codec: "opus",
    sampleRate: 48000,
  });
  expect(budi.all("ptt.frame")[0]).toMatchObject({ sessionId, seq: 0, payload });
  expect(await Promise.all([budi, ani, anisTablet, other.ani].map(seqsHeardBy))).toEqual([[0, 1, 2], [], [], []]);
});

test("of two who press at once one gets the floor, and none of the other's audio is heard", async () => {
  const { ani, budi, citra } = await crew();
  const talks = await Promise.all([speak(ani, 2), speak(budi, 2)]);
  const [won, refused] = talks[0].answer.ok ? talks : talks.toReversed();
  expect(refused.answer.error.code).toBe("busy");
  expect(await (won === talks[0] ? budi : ani).got("ptt.busy")).toMatchObject({
    speakerName: won === talks[0] ? "Ani" : "Budi",
    mode: "ptt",
  });
  await citra.drained();
  expect(citra.all("ptt.frame").map(({ sessionId }) => sessionId)).toEqual([won.sessionId, won.sessionId]);
});

test("bad frames are dropped, and the talk goes on", async () => {
  const { ani, budi, citra } = await crew();
  const { sessionId } = await speak(ani, 1);
  const badPayloads = [
    "",
    "not base64!",
    "AAAA",
    payload.slice(0, -4),
    packFrames([new Uint8Array(3_000)]),
    packFrames(Array(6).fill(new Uint8Array(9))),
    5,
    null,
  ];
  for (const bad of badPayloads)
    expect((await ani.ask("ptt.frame", { sessionId, seq: 1, payload: bad })).error.code).toBe("invalid");
  for (const seq of [0, 590, -1, 1.5, "1"]) await ani.ask("ptt.frame", { sessionId, seq, payload });
  await budi.ask("ptt.frame", { sessionId, seq: 1, payload });
  ani.socket.emit("ptt.frame", { sessionId, seq: 1, payload });
  await ani.ask("ptt.stop", { sessionId });
  expect(await seqsHeardBy(citra)).toEqual([0, 1]);
});

test("a speaker resumes on a new socket, and learns how far a talk got once silence has ended it", async () => {
  const { group, ani, budi } = await crew();
  const { sessionId } = await speak(ani, 2);
  ani.socket.close();
  const back = await ani.connect(group.id);
  expect((await back.got("talk.state")).session.id).toBe(sessionId);
  expect(await back.ask("ptt.start", { sessionId })).toEqual({ ok: true, nextSeq: 2 });

  server.clock.advance(4_000);
  expect((await endingAt(budi, sessionId)).reason).toBe("silence");
  expect((await back.ask("ptt.start", { sessionId })).error).toMatchObject({
    code: "ended",
    reason: "silence",
    nextSeq: 2,
  });
});

test("a talk's id stays with its login and group", async () => {
  const [{ ani, budi }, other] = await Promise.all([crew(), crew()]);
  const { sessionId } = await speak(ani, 1);
  expect((await budi.ask("ptt.start", { sessionId })).error.code).toBe("forbidden");
  expect((await other.ani.ask("ptt.start", { sessionId })).error.code).toBe("forbidden");
  expect((await speak(budi, 0, { groupId: other.group.id })).answer.error.code).toBe("not_found");
});

test("a broadcast is for admins, blocks talk, and reaches and counts only the people who listen", async () => {
  const { group, ani, budi, citra } = await crew();
  expect((await speak(budi, 0, { mode: "broadcast" })).answer.error.code).toBe("forbidden");
  const budisTablet = await budi.connect(group.id);
  for (const device of [budi, budisTablet]) await device.ask("broadcast.listen", { on: true });
  const { sessionId } = await speak(ani, 2, { mode: "broadcast" });

  expect((await speak(citra, 1)).answer.error.code).toBe("busy");
  expect(await Promise.all([budi, citra].map(seqsHeardBy))).toEqual([[0, 1], []]);
  expect(await ani.got("presence", ({ listenerCount }) => listenerCount > 0)).toEqual({
    listenerCount: 1,
    onlineCount: 3,
  });
  await ani.ask("broadcast.stop", { sessionId });
  await until(() => ani.all("presence").at(-1).listenerCount === 0);
});

test("an emergency needs the group's switch, takes over, alerts other groups' screens and leaves a line", async () => {
  const { group, ani, budi, citra } = await crew();
  const citraElsewhere = await citra.connect();
  expect((await speak(budi, 0, { emergency: true })).answer.error.code).toBe("forbidden");
  await ani.must("PATCH", `/groups/${group.id}`, { allowEmergency: true });
  await citra.ask("broadcast.listen", { on: true });
  const broadcast = await speak(ani, 1, { mode: "broadcast" });

  const emergency = await speak(budi, 1, { emergency: true });
  expect((await endingAt(ani, broadcast.sessionId)).reason).toBe("preempted");
  expect(await citraElsewhere.got("emergency")).toMatchObject({ groupId: group.id, speakerName: "Budi" });
  expect((await citra.got("msg", ({ system }) => system?.key === "emergency")).senderName).toBe("Budi");
  expect((await speak(citra, 0, { emergency: true })).answer.error.code).toBe("busy");

  await budi.ask("ptt.stop", { sessionId: emergency.sessionId });
  const again = await speak(ani, 1, { mode: "broadcast" });
  expect(await citra.got("ptt.frame", ({ sessionId }) => sessionId === again.sessionId)).toMatchObject({ seq: 0 });
});

test("only an admin cuts off a speaker", async () => {
  const { ani, budi, citra } = await crew();
  const { sessionId } = await speak(budi, 1);
  expect((await citra.ask("ptt.stop", { sessionId })).error.code).toBe("forbidden");
  await ani.ask("ptt.stop", { sessionId });
  expect((await endingAt(budi, sessionId)).reason).toBe("cut_off");
});

test("a removed member loses the floor and all audio at once", async () => {
  const { group, ani, budi, citra } = await crew();
  const { sessionId } = await speak(budi, 1);
  await ani.must("DELETE", `/groups/${group.id}/members/${budi.id}`);
  expect((await endingAt(budi, sessionId)).reason).toBe("removed");

  await budi.ask("ptt.frame", { sessionId, seq: 1, payload, groupId: group.id });
  expect((await speak(ani, 1)).answer.ok).toBe(true);
  expect(await Promise.all([budi, citra].map(seqsHeardBy))).toEqual([[], [0, 0]]);
  expect((await budi.call("GET", `/groups/${group.id}/talks/${sessionId}/audio`)).status).toBe(404);
});

test("a talk is listed with who heard it, and its audio is there for those who were members", async () => {
  const { group, ani, budi, citra } = await crew();
  const { sessionId } = await speak(ani, 2);
  await ani.ask("ptt.stop", { sessionId });
  await Promise.all([budi, budi, ani].map((device) => device.ask("talk.heard", { sessionId })));
  expect((await ani.got("talk.heard", ({ heardBy }) => heardBy.length > 0)).heardBy).toEqual([budi.id]);
  const { talks } = await citra.must("GET", `/groups/${group.id}/talks`);
  expect(talks).toMatchObject([
    { id: sessionId, speakerName: "Ani", durationMs: 200, heardBy: [budi.id], listenerCount: 1 },
  ]);

  const path = `/groups/${group.id}/talks/${sessionId}/audio`;
  const newcomer = await registerPerson(server, "Dewi");
  await newcomer.must("POST", "/groups/join", { code: group.code });
  expect((await newcomer.call("GET", path)).status).toBe(404);
  expect((await citra.must("GET", path)).packets).toEqual([0, 1].map((seq) => ({ seq, payload })));
});

test("a broadcaster who logs out frees the floor at once, and logging out elsewhere does not", async () => {
  const { group, ani, budi } = await crew();
  const { token } = await ani.must("POST", "/auth/login", { email: ani.email, password: PASSWORD });
  const { sessionId } = await speak(ani, 1, { mode: "broadcast" });
  await fetch(`${server.url}/auth/logout`, { method: "POST", headers: { Authorization: `Bearer ${token}` } });
  expect(await server.running.features.talk.floors.current(group.id)).toMatchObject({ sessionId });
  await ani.must("POST", "/auth/logout");
  expect((await speak(budi, 0)).answer.ok).toBe(true);
});

test("listeners are told of a silent talk's end though the store failed at its deadline", async () => {
  const { group, ani, budi } = await crew();
  const { sessionId } = await speak(ani, 1);
  const { store } = server.context;
  const { update } = store;
  store.update = (key, ...rest) => {
    if (key !== `floor:${group.id}`) return update(key, ...rest);
    store.update = update;
    return Promise.reject(new Error("away"));
  };
  server.clock.advance(4_000);
  await until(() => store.update === update);
  server.clock.advance(3_000);
  expect((await endingAt(budi, sessionId)).reason).toBe("silence");
});

test("a talk cannot claim to resume from past its 60 s", async () => {
  const { ani } = await crew();
  expect((await speak(ani, 0, { fromSeq: 601 })).answer.error?.code).toBe("invalid");
});
