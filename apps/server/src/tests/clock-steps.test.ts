import { describe, expect, test } from "bun:test";
import { packFrames } from "@pushtalk/protocol";
import { mailedLink } from "@pushtalk/testing/mailbox";
import { call, registerPerson } from "@pushtalk/testing/people";
import { connectedCrew, say } from "@pushtalk/testing/sockets";
import { serverForFile } from "@pushtalk/testing/suite";
import { sleep, until } from "@pushtalk/testing/wait";
import { resumeSteadyClock } from "../foundation/time/readings";
import { createSteadyClock } from "../foundation/time/steady-clock";

const server = serverForFile({ durable: true });
const MINUTE_MS = 60_000;
const payload = packFrames(Array.from({ length: 5 }, () => new Uint8Array(60).fill(7)));

async function speak(speaker) {
  const sessionId = crypto.randomUUID();
  expect(await speaker.ask("ptt.start", { sessionId })).toMatchObject({ ok: true });
  await speaker.ask("ptt.frame", { sessionId, seq: 0, payload });
  await speaker.ask("ptt.stop", { sessionId });
  // Two talks, or a talk and a joining, must not share a millisecond.
  await sleep(3);
  return sessionId;
}

describe.each([
  ["back an hour", -60 * MINUTE_MS],
  ["back 30 s", -30_000],
  ["forward 30 s", 30_000],
  ["forward an hour", 60 * MINUTE_MS],
])("when the server's date steps %s", (_name, stepMs) => {
  const step = () => server.clock.stepDate(stepMs);

  test("chat and HTTP are answered, and a limit that was reached lasts its usual time", async () => {
    const { ani } = await connectedCrew(server);
    const dewi = await registerPerson(server, "Dewi", { verified: false });
    const resend = () => dewi.call("POST", "/auth/verify/resend");
    await say(ani, "Before");
    await until(async () => (await resend()).status === 429);
    step();
    expect(Date.parse((await say(ani, "After")).createdAt) - server.clock.now()).toBeWithin(-5_000, 1);
    await ani.must("GET", "/groups");
    expect((await resend()).body.error?.retryAfterSec).toBeWithin(45, 61);
    server.clock.advance(MINUTE_MS);
    expect((await resend()).status).toBe(200);
  });

  test("a talk goes on, its packets keep their pace, and silence frees the floor", async () => {
    const { ani, budi } = await connectedCrew(server);
    const sessionId = crypto.randomUUID();
    await ani.ask("ptt.start", { sessionId });
    await ani.ask("ptt.frame", { sessionId, seq: 0, payload });
    step();
    await ani.ask("ptt.frame", { sessionId, seq: 1, payload });
    await budi.drained();
    const [first, second] = budi.all("ptt.frame");
    expect(second?.at - first.at).toBeWithin(0, 4_000);
    server.clock.advance(4_000);
    expect((await budi.got("talk.state", ({ ended }) => ended)).ended).toMatchObject({ reason: "silence" });
    await speak(budi);
    expect((await ani.got("ptt.frame")).at - server.clock.now()).toBeWithin(-4_000, 2);
  });

  test("presence follows someone who leaves", async () => {
    const { ani, citra } = await connectedCrew(server);
    await ani.got("presence", ({ onlineCount }) => onlineCount === 3);
    step();
    citra.socket.close();
    await until(() => ani.all("presence").at(-1).onlineCount === 2);
  });

  test("talks stay in order on every page, and are spooled for 24 hours for those who were members", async () => {
    const { group, ani, budi } = await connectedCrew(server);
    const path = `/groups/${group.id}/talks`;
    const dewi = await registerPerson(server, "Dewi");
    const first = await speak(ani);
    step();
    const second = await speak(ani);
    await dewi.must("POST", "/groups/join", { code: group.code });
    const third = await speak(ani);
    const audioFor = (person) =>
      Promise.all([first, second, third].map(async (id) => (await person.call("GET", `${path}/${id}/audio`)).status));
    expect([await audioFor(budi), await audioFor(dewi)]).toEqual([
      [200, 200, 200],
      [404, 404, 200],
    ]);

    const listed = [];
    for (let page = { hasMore: true }; page.hasMore && listed.length < 5; listed.push(...page.talks)) {
      page = await budi.must("GET", `${path}?limit=1${listed[0] ? `&before=${listed.at(-1).startedAt}` : ""}`);
    }
    expect(listed.map(({ id }) => id)).toEqual([third, second, first]);
    expect(Date.parse(listed[0].startedAt) - server.clock.now()).toBeWithin(-10_000, 2);
    server.clock.advance((24 * 60 - 1) * MINUTE_MS);
    expect(await audioFor(budi)).toEqual([200, 200, 200]);
    server.clock.advance(MINUTE_MS);
    expect(await audioFor(budi)).toEqual([404, 404, 404]);
  });

  test("a reminder, a wrong-code block and a mailed link keep their times, also across a restart", async () => {
    const { group, ani, budi } = await connectedCrew(server);
    const dewi = await registerPerson(server, "Dewi");
    const join = (code) => dewi.call("POST", "/groups/join", { code });
    for (let guess = 0; guess < 5; guess++) await join("O0O0O0");
    await call(server.url, "POST", "/auth/password/forgot", { email: budi.email });
    const link = await mailedLink(server, budi.email, "/auth/password/reset");
    await say(ani, "Evacuate hall B", { kind: "announcement", needsAck: true });
    step();
    await server.restart();
    const device = await budi.connect();

    server.clock.advance(4.5 * MINUTE_MS);
    await sleep(300);
    expect(device.all("reminder")).toEqual([]);
    expect((await join(group.code)).body.error?.retryAfterSec).toBeWithin(310, 331);
    server.clock.advance(0.6 * MINUTE_MS);
    await device.got("reminder");
    server.clock.advance(5 * MINUTE_MS);
    expect([(await join(group.code)).status, (await fetch(link)).status]).toEqual([200, 200]);
  });
});

test("the steady clock counts the time that the server was down, and never starts behind where it stopped", async () => {
  const gainOver = async (whileDown) => {
    const before = server.context.steady.now();
    await server.restart(async () => whileDown());
    return server.context.steady.now() - before;
  };
  expect(await gainOver(() => server.clock.advance(MINUTE_MS))).toBeWithin(MINUTE_MS - 2, MINUTE_MS + 20_000);
  expect(await gainOver(() => server.clock.stepDate(-60 * MINUTE_MS))).toBeWithin(0, 20_000);
});

test("the steady clock is saved as it runs, so that a crash does not lose a step", async () => {
  server.clock.stepDate(-60 * MINUTE_MS);
  server.clock.advance(30_000);
  await until(async () => {
    const steady = createSteadyClock(server.clock);
    await resumeSteadyClock({ ...server.context, steady });
    return Math.abs(steady.now() - server.context.steady.now()) < 100;
  });
});
