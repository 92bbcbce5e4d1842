import { expect, test } from "bun:test";
import { Refusal } from "@pushtalk/protocol";
import { createTestClock } from "@pushtalk/testing/clock";
import { seededRandom } from "@pushtalk/testing/seeded-random";
import { createUplinks } from "./uplink";

const target = { sessionId: "talk", groupId: "group" };
const settled = () => new Promise((resolve) => setImmediate(resolve));

/** Gives an uplink on a connection whose events wait in `wire` until the test passes them on. */
function openUplink(kind = "ptt") {
  const clock = createTestClock({ frozen: true });
  const listeners = {};
  const link = { clock, online: true, wire: [], outcomes: [], quickRetries: 0, confirmedSeq: 0 };
  const connection = {
    isOnline: () => link.online,
    onOpen: (listener) => (listeners.open = listener),
    on: (event, listener) => (listeners[event] = listener),
    retryQuickly: () => (link.quickRetries++, () => (link.quickRetries = 0)),
    send: (event, payload) => link.online && link.wire.push({ event, payload }),
    request: (event, payload) =>
      new Promise((resolve, reject) =>
        link.online ? link.wire.push({ event, payload, resolve, reject }) : reject(new Refusal("unavailable", "")),
      ),
  };
  const uplink = createUplinks({ connection, clock }).open(
    { ...target, kind },
    { onOutcome: (outcome) => link.outcomes.push(outcome), onConfirmed: (seq) => (link.confirmedSeq = seq) },
  );
  return Object.assign(link, {
    uplink,
    announce: (ended) => listeners["talk.state"]({ session: null, ended: { sessionId: "talk", ...ended } }),
    asked: () => link.wire.findLast(({ resolve }) => resolve),
    drop() {
      link.online = false;
      for (const { reject } of link.wire.splice(0)) reject?.(new Refusal("unavailable", ""));
    },
    reopen() {
      link.online = true;
      listeners.open();
    },
  });
}

async function grant(link) {
  link.asked().resolve({ nextSeq: 1 });
  await settled();
  link.clock.advance(500);
}

const STATES = {
  asking: async () => {},
  granted: grant,
  released: (link) => grant(link).then(link.uplink.finish),
  over: async (link) => link.uplink.abandon(),
};

const refuse = (code, more) => (link) => link.asked().reject(new Refusal(code, "", more));

// Each cell is the outcome, or else what is then sent.
// prettier-ignore
const TABLE = [
  // event                                                         asking                   granted            released               over
  ["a packet",     (link) => link.uplink.add("c"),                 ["frame",                "frame",           "frame",               ""]],
  ["the release",  (link) => link.uplink.finish(),                 ["stop",                 "stop",            "stop",                ""]],
  ["a grant",      (link) => link.asked().resolve({ nextSeq: 1 }), ["",                     "",                "",                    ""]],
  ["busy",         refuse("busy"),                                 ["refused",              "lost",            "lost",                ""]],
  ["forbidden",    refuse("forbidden"),                            ["refused",              "lost",            "lost",                ""]],
  ["late",         refuse("late"),                                 ["lost",                 "lost",            "lost",                ""]],
  ["unavailable",  refuse("unavailable"),                          ["",                     "",                "",                    ""]],
  ["ended",        refuse("ended", { reason: "silence" }),         ["ended",                "ended",           "ended",               ""]],
  ["an end",       (link) => link.announce({ durationMs: 100 }),   ["ended",                "ended",           "ended",               ""]],
  ["no answer",    (link) => link.clock.advance(5_500),            ["lost",                 "lost",            "lost",                ""]],
  ["a new socket", (link) => (link.drop(), link.reopen()),         ["start frame frame",    "start frame",     "start frame stop",    ""]],
];

test.each(TABLE)("in each state, %s", async (_name, happen, expected) => {
  const results = [];
  for (const enter of Object.values(STATES)) {
    const link = openUplink();
    link.uplink.add("a");
    link.uplink.add("b");
    await enter(link);
    const before = new Set(link.wire);
    happen(link);
    await settled();
    const sent = link.wire.filter((one) => !before.has(one)).map(({ event }) => event.replace("ptt.", ""));
    results.push([...link.outcomes.map(({ type }) => type), ...sent].join(" "));
  }
  expect(results).toEqual(expected);
});

test("on any walk of a link, the server gets no gap and no early stop, and the talk has one outcome", async () => {
  const endings = new Set();
  for (let seed = 1; seed <= 100; seed++) {
    const random = seededRandom(seed);
    const link = openUplink();
    const packetCount = 1 + Math.floor(random() * 60);
    const server = { nextSeq: 0, stopped: false };
    let spoken = 0;

    function arrive({ event, payload, resolve, reject }) {
      if (event === "ptt.start" && server.stopped)
        reject(new Refusal("ended", "", { reason: "released", nextSeq: server.nextSeq }));
      else if (event === "ptt.start") resolve({ nextSeq: server.nextSeq });
      else if (event === "ptt.stop") server.stopped = true;
      else if (payload.seq >= server.nextSeq)
        expect([seed, payload.seq, payload.payload]).toEqual([seed, server.nextSeq, `${server.nextSeq++}`]);
      if (server.stopped) expect([seed, server.nextSeq]).toEqual([seed, packetCount]);
    }

    const reopenChance = random() * 0.2;
    for (let step = 0; link.outcomes.length === 0; step++) {
      expect(step).toBeLessThan(2_000);
      if (spoken < packetCount) link.uplink.add(`${spoken++}`);
      if (step === packetCount) link.uplink.finish();
      if (link.online && random() < 0.05) link.drop();
      else if (!link.online && random() < reopenChance) link.reopen();
      link.wire.splice(0, Math.floor(random() * 6)).forEach(arrive);
      await settled();
      expect(link.confirmedSeq).toBeLessThanOrEqual(server.nextSeq);
      link.clock.advance(100);
    }
    await settled();
    expect([link.outcomes.length, link.quickRetries, link.clock.pendingTimers()]).toEqual([1, 0, 0]);
    expect(link.outcomes[0].nextSeq).toBeLessThanOrEqual(server.nextSeq);
    endings.add(link.outcomes[0].type);
  }
  expect(endings).toEqual(new Set(["ended", "lost"]));
});
