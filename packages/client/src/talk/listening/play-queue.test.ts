import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { chooseNext } from "./play-queue";

const QUIET = {
  talks: [],
  currentId: undefined,
  activeGroupId: "here",
  broadcast: false,
  silenced: false,
  paused: "nothing",
  link: "online",
};

const talk = (id, spokenAt, more) => ({
  id,
  spokenAt,
  kind: "group",
  groupId: "here",
  requested: false,
  begun: false,
  ready: true,
  awaitsEarlier: false,
  ...more,
});

function choose(state) {
  const choice = chooseNext({ ...QUIET, ...state });
  return choice.id ?? choice;
}

const early = (more) => talk("early", 1, more);
const later = (more) => talk("later", 2, more);
const emergency = { kind: "emergency" };
const playingEarly = { currentId: "early" };

// prettier-ignore
test.each([
  ["an empty queue", [], {}, "nothing"],
  ["the order spoken", [later(), early()], {}, "early"],
  ["a talk that has begun finishes", [early(), later({ begun: true })], { currentId: "later" }, "later"],
  ["also before a direct talk", [early({ begun: true }), later({ kind: "direct" })], playingEarly, "early"],
  ["an emergency interrupts", [early({ begun: true }), later(emergency)], playingEarly, "later"],
  ["but not another emergency", [early(emergency), later(emergency)], { currentId: "later" }, "later"],
  ["what was interrupted goes on first", [early({ kind: "direct" }), later({ begun: true })], {}, "later"],
  ["direct before an announcement", [early({ kind: "announcement" }), later({ kind: "direct" })], {}, "later"],
  ["an announcement before the active group", [early(), later({ kind: "announcement" })], {}, "later"],
  ["the active group before others", [early({ groupId: "north" }), later()], {}, "later"],
  ["other groups in the order spoken", [later({ groupId: "north" }), early({ groupId: "south" })], {}, "early"],
  ["audio on its way keeps its turn", [early({ ready: false }), later()], {}, "early"],
  ["also offline", [early({ ready: false }), later()], { link: "offline" }, "early"],
  ["where a replay may go first", [early({ ready: false }), later({ requested: true })], { link: "offline" }, "later"],
  ["nothing begins until the missed talks are known", [later()], { link: "catchingUp" }, "nothing"],
  ["but what has begun goes on", [later({ begun: true })], { link: "catchingUp" }, "later"],
  ["and an emergency does not wait", [later(emergency)], { link: "catchingUp" }, "later"],
  ["a talk waits for its speaker's earlier one", [early({ awaitsEarlier: true }), later()], {}, "later"],
  ["a call goes before a waiting replay", [early({ requested: true }), later()], {}, "later"],
  ["a replay that has begun finishes", [early({ requested: true, begun: true }), later()], playingEarly, "early"],
  ["a replayed emergency interrupts nothing", [early(), later({ ...emergency, requested: true })], playingEarly, "early"],
  ["a broadcast plays when nothing waits", [], { broadcast: true }, "broadcast"],
  ["other talk plays in its place", [early({ groupId: "north" })], { broadcast: true }, "early"],
  ["the user speaks", [early(emergency)], { silenced: true, broadcast: true }, "nothing"],
  ["a pause", [early({ begun: true })], { paused: "everything", broadcast: true }, "nothing"],
  ["an emergency sounds through it", [early(), later(emergency)], { paused: "everything" }, "later"],
  ["a paused replay lets a call in", [early({ requested: true, begun: true }), later()], { ...playingEarly, paused: "replays" }, "later"],
])("%s", (_rule, talks, state, expected) => {
  expect(choose({ talks, ...state })).toBe(expected);
});

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      spoken: fc.record({
        kind: fc.constantFrom("group", "group", "direct", "announcement", "emergency"),
        groupId: fc.constantFrom("here", "north", "south"),
        packetsLeft: fc.integer({ min: 1, max: 4 }),
        ready: fc.boolean(),
      }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ arrives: fc.nat() }) },
  { weight: 6, arbitrary: fc.constant({}) },
  fc.record({ change: fc.record({ silenced: fc.boolean() }) }),
  fc.record({ change: fc.record({ paused: fc.constantFrom("nothing", "replays", "everything") }) }),
  fc.record({ change: fc.record({ link: fc.constantFrom("online", "catchingUp", "offline") }) }),
  fc.record({ change: fc.record({ broadcast: fc.boolean() }) }),
);

test("on any walk every talk plays whole, each line in the order spoken, and only an emergency breaks in", async () => {
  const walk = (steps) => {
    const state = { ...QUIET, talks: [] };
    const spoken = [];
    const played = [];

    function playOnePacket() {
      const choice = chooseNext(state);
      expect(chooseNext({ ...state, talks: state.talks.toReversed() })).toBe(choice);
      if (typeof choice === "string") return;
      expect(state.silenced).toBe(false);
      if (choice.kind !== "emergency")
        expect(state.talks.filter(({ begun }) => begun && choice.begun === false)).toEqual([]);
      state.currentId = choice.id;
      if (!choice.ready) return;
      choice.begun = true;
      played.push(choice.id);
      if (--choice.packetsLeft === 0) state.talks = state.talks.filter((other) => other !== choice);
    }

    for (const step of steps) {
      if (step.spoken) {
        const next = talk(spoken.length, spoken.length, step.spoken);
        spoken.push({ ...next });
        state.talks.push(next);
      }
      if (step.arrives !== undefined && state.talks.length > 0)
        state.talks[step.arrives % state.talks.length].ready = true;
      Object.assign(state, step.change);
      playOnePacket();
    }
    Object.assign(state, { silenced: false, paused: "nothing", link: "online" });
    for (const waiting of state.talks) waiting.ready = true;
    for (let turn = 0; turn < 4 * spoken.length; turn++) playOnePacket();

    const lineOf = ({ kind, groupId }) => (kind === "group" ? groupId : kind);
    for (const line of ["here", "north", "south", "direct", "announcement"]) {
      const expected = spoken
        .filter((one) => lineOf(one) === line)
        .flatMap((one) => Array(one.packetsLeft).fill(one.id));
      expect(played.filter((id) => lineOf(spoken[id]) === line)).toEqual(expected);
    }
    expect(played.length).toBe(spoken.reduce((sum, { packetsLeft }) => sum + packetsLeft, 0));
  };
  await fc.assert(fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 120 }), walk), {
    seed: 13,
    numRuns: 500,
  });
});
