import { describe, expect, test } from "bun:test";
import * as fc from "fast-check";
import { deadlineOf, FREE_FLOOR, stepFloor } from "./floor";

const start = (who, sessionId, kind = "ptt") => ({
  type: "start",
  sessionId,
  loginId: `${who}'s login`,
  speakerId: who,
  speakerName: who,
  mode: kind === "broadcast" ? "broadcast" : "ptt",
  emergency: kind === "emergency",
  quality: "standard",
  fromSeq: 0,
});
const stale = (event) => ({ ...event, isStale: true });
const lateEmergency = (speakerId, sessionId) => ({ type: "lateEmergency", sessionId, speakerId });
const audio = (who, sessionId, seq) => ({ type: "audio", sessionId, loginId: `${who}'s login`, seq, frameCount: 5 });
const stop = (who, sessionId, byAdmin = false) => ({ type: "stop", sessionId, loginId: `${who}'s login`, byAdmin });
const play = (timedEvents, floor = FREE_FLOOR) =>
  timedEvents.reduce((state, [now, event]) => stepFloor(state, event, now).state, floor);
const held = (kind) =>
  play([
    [0, start("ani", "a", kind)],
    [0, audio("ani", "a", 0)],
  ]);

function summarise({ answer, effects, state }) {
  const happenings = effects.map((effect) => (effect.type === "ended" ? effect.talk.reason : effect.type));
  return [answer.type, ...happenings, state.talk?.speakerId ?? "free"].join(" ");
}

describe("every state by every event", () => {
  const states = {
    free: FREE_FLOOR,
    "just ended": play([[0, stop("ani", "a")]], held("ptt")),
    talk: held("ptt"),
    broadcast: held("broadcast"),
    emergency: held("emergency"),
  };
  const [free, nothing, busy] = ["done free", "done ani", "busy ani"];
  const whenHeld = (outcome) => [outcome, outcome, outcome];
  const budiStarts = "granted started budi";
  const table = [
    ["another's start", start("budi", "b"), [budiStarts, budiStarts, ...whenHeld(busy)]],
    ["another's broadcast", start("budi", "b", "broadcast"), [budiStarts, budiStarts, ...whenHeld(busy)]],
    [
      "another's emergency",
      start("budi", "b", "emergency"),
      [budiStarts, budiStarts, "granted preempted started budi", "granted preempted started budi", busy],
    ],
    ["the same start again", start("ani", "a"), ["granted started ani", "ended free", ...whenHeld("granted ani")]],
    [
      "the speaker's second talk",
      start("ani", "a2"),
      ["granted started ani", "granted started ani", ...whenHeld(busy)],
    ],
    [
      "another's start with the same id",
      start("budi", "a"),
      [budiStarts, "not_yours free", ...whenHeld("not_yours ani")],
    ],
    ["another's stale start", stale(start("budi", "b")), ["late free", "late free", ...whenHeld("late ani")]],
    ["a stale emergency", stale(start("budi", "b", "emergency")), ["late free", "late free", ...whenHeld("late ani")]],
    ["the same start, stale", stale(start("ani", "a")), ["late free", "ended free", ...whenHeld("granted ani")]],
    ["an emergency that comes as late audio", lateEmergency("budi", "b"), [free, free, ...whenHeld(nothing)]],
    ["the next packet", audio("ani", "a", 1), [free, free, ...whenHeld("done relay ani")]],
    ["a packet after a gap", audio("ani", "a", 5), [free, free, ...whenHeld("done relay ani")]],
    ["a repeated packet", audio("ani", "a", 0), [free, free, ...whenHeld(nothing)]],
    ["a packet far ahead of time", audio("ani", "a", 200), [free, free, ...whenHeld(nothing)]],
    ["another's packet", audio("budi", "a", 1), [free, free, ...whenHeld(nothing)]],
    ["a packet of another talk", audio("ani", "old", 1), [free, free, ...whenHeld(nothing)]],
    ["the speaker's stop", stop("ani", "a"), [free, free, ...whenHeld("done released free")]],
    ["a member's stop", stop("budi", "a"), [free, free, ...whenHeld("not_yours ani")]],
    ["an admin's stop", stop("budi", "a", true), [free, free, ...whenHeld("done cut_off free")]],
    ["a stop of another talk", stop("ani", "old", true), [free, free, ...whenHeld(nothing)]],
    [
      "the speaker's removal",
      { type: "evict", reason: "removed", only: { speakerId: "ani" } },
      [free, free, ...whenHeld("done removed free")],
    ],
    [
      "another's removal",
      { type: "evict", reason: "removed", only: { speakerId: "budi" } },
      [free, free, ...whenHeld(nothing)],
    ],
    [
      "the speaker's demotion",
      { type: "evict", reason: "cut_off", only: { speakerId: "ani", mode: "broadcast" } },
      [free, free, nothing, "done cut_off free", nothing],
    ],
    ["a tick just short of 4 s", { type: "tick" }, [free, free, ...whenHeld(nothing)], 3_999],
    ["a tick at 4 s", { type: "tick" }, [free, free, "done silence free", nothing, "done silence free"], 4_000],
    ["a tick at 30 s", { type: "tick" }, [free, free, ...whenHeld("done silence free")], 30_000],
    [
      "a start when the timer was lost",
      start("budi", "b"),
      [budiStarts, budiStarts, ...whenHeld("granted silence started budi")],
      30_000,
    ],
  ];

  test.each(table.map(([name, event, outcomes, now = 100]) => [name, event, outcomes, now]))(
    "%s",
    (_name, event, outcomes, now) => {
      expect(Object.values(states).map((floor) => summarise(stepFloor(floor, event, now)))).toEqual(outcomes);
    },
  );
});

test("a talk ends with its 600th packet, which is still relayed", () => {
  const floor = play([
    [0, start("ani", "a")],
    ...Array.from({ length: 599 }, (_, seq) => [seq * 100, audio("ani", "a", seq)]),
  ]);
  const last = stepFloor(floor, audio("ani", "a", 599), 59_900);
  expect(summarise(last)).toBe("done relay time_limit free");
  expect(stepFloor(last.state, start("ani", "a"), 60_000).answer).toEqual({
    type: "ended",
    reason: "time_limit",
    nextSeq: 600,
  });
});

test.each([
  ["ptt", 64_000, 3_000],
  ["broadcast", 7_204_000, 20_000],
])("a %s that trickles audio ends at %d ms by the server's clock", (kind, limitMs, everyMs) => {
  const trickle = Array.from({ length: Math.ceil(limitMs / everyMs) }, (_, seq) => [
    seq * everyMs,
    audio("ani", "a", seq),
  ]);
  const floor = play([[0, start("ani", "a", kind)], ...trickle]);
  expect(summarise(stepFloor(floor, { type: "tick" }, limitMs - 1))).toBe("done ani");
  expect(summarise(stepFloor(floor, { type: "tick" }, limitMs))).toBe("done time_limit free");
});

test("a talk that the server has lost goes on where it was, and keeps its cap", () => {
  const floor = play([
    [100_000, { ...start("ani", "a"), fromSeq: 598 }],
    [100_000, audio("ani", "a", 598)],
  ]);
  expect(summarise(stepFloor(floor, audio("ani", "a", 599), 100_100))).toBe("done relay time_limit free");
});

test("a fourth emergency in five minutes must wait, but only for that person", () => {
  const floor = play(
    [0, 1, 2].flatMap((n) => [
      [n, start("ani", `e${n}`, "emergency")],
      [n, stop("ani", `e${n}`)],
    ]),
  );
  expect(stepFloor(floor, start("ani", "e3", "emergency"), 1_000).answer).toEqual({ type: "wait", waitMs: 299_000 });
  expect(stepFloor(floor, start("ani", "plain"), 1_000).answer.type).toBe("granted");
  expect(stepFloor(floor, start("budi", "b", "emergency"), 1_000).answer.type).toBe("granted");
  expect(stepFloor(floor, start("ani", "e3", "emergency"), 300_000).answer.type).toBe("granted");
});

test("late emergencies share the limit with live ones, and a repeated upload counts once", () => {
  const floor = play(["e0", "e0", "e1", "e2"].map((id) => [0, lateEmergency("ani", id)]));
  const answers = [lateEmergency("ani", "e2"), lateEmergency("ani", "e3"), start("ani", "e3", "emergency")];
  expect(answers.map((event) => stepFloor(floor, event, 1_000).answer.type)).toEqual(["done", "wait", "wait"]);
});

test("on random walks there are never two speakers, and the floor is never stuck", async () => {
  const who = fc.constantFrom("ani", "budi", "citra");
  const id = fc.constantFrom("1", "2", "3", "4", "5", "6");
  const event = fc.oneof(
    fc.tuple(who, id, fc.constantFrom("ptt", "broadcast", "emergency")).map((args) => start(...args)),
    { weight: 4, arbitrary: fc.tuple(who, id, fc.nat(70)).map((args) => audio(...args)) },
    fc.tuple(who, id, fc.boolean()).map((args) => stop(...args)),
    who.map((speakerId) => ({ type: "evict", reason: "removed", only: { speakerId } })),
    fc.tuple(who, id, fc.constantFrom("ptt", "emergency")).map((args) => stale(start(...args))),
    fc.tuple(who, id).map((args) => lateEmergency(...args)),
    fc.constant({ type: "tick" }),
  );
  const walk = fc.array(fc.tuple(fc.oneof({ weight: 20, arbitrary: fc.nat(300) }, fc.nat(40_000)), event), {
    size: "large",
  });
  let relayed = 0;

  await fc.assert(
    fc.property(walk, (steps) => {
      let [floor, now, onAir, lastSeq] = [FREE_FLOOR, 0, null, -1];
      for (const [pauseMs, next] of steps) {
        now += pauseMs;
        const { state, effects } = stepFloor(floor, next, now);
        for (const { type, talk } of effects) {
          expect(onAir).toBe(type === "started" ? null : `${talk.loginId} ${talk.sessionId}`);
          if (type === "started") [onAir, lastSeq] = [`${talk.loginId} ${talk.sessionId}`, -1];
          if (type === "started") expect([next.type, next.isStale]).toEqual(["start", undefined]);
          if (type === "ended") onAir = null;
          if (type !== "relay") continue;
          expect(`${next.loginId} ${next.sessionId}`).toBe(onAir);
          expect(next.seq).toBeGreaterThan(lastSeq);
          lastSeq = next.seq;
          relayed++;
        }
        floor = state;
        if (floor.talk) expect(deadlineOf(floor.talk).at).toBeWithin(now + 1, now + 30_001);
        expect(stepFloor(floor, start("dewi", "new"), now + 30_000).answer.type).toBe("granted");
      }
    }),
    { seed: 7, numRuns: 400 },
  );
  expect(relayed).toBeGreaterThan(100);
});
