import {
  type Alarm,
  type AudioPacket,
  createAlarm,
  createTurns,
  type GroupId,
  type TalkEnding,
  type TalkEndReason,
} from "@pushtalk/protocol";
import { appendSystemLine } from "../chat/counter";
import { publishMessage } from "../chat/publish";
import type { Core } from "../context";
import { activeGroupsHere, rooms } from "../realtime/rooms";
import type { DeviceSocket } from "../realtime/types";
import { inBackground, repeat } from "../timers";
import {
  deadlineOf,
  type Floor,
  type FloorEffect,
  type FloorEvent,
  FREE_FLOOR,
  type LiveTalk,
  stepFloor,
  type TalkMarks,
} from "./floor";
import type { HeldAudio } from "./held-audio";
import { describeLiveTalk, recordTalk } from "./talk-log";

/** How long an idle floor remembers its last talks. */
const FLOOR_LIFE_MS = 60 * 60_000;
/** How long a talk's id stays tied to its group: past the longest broadcast. */
const CLAIM_LIFE_MS = 3 * 60 * 60_000;
const ORPHAN_CHECK_PAUSE_MS = 3_000;

export type Floors = ReturnType<typeof createFloors>;

/** Applies the floor's rules through the shared store, and carries out their effects. Nothing here waits on the database. */
export function createFloors(core: Core, heldAudio: HeldAudio) {
  const { io, store, clock, steady } = core;
  // Audio may follow a start at once, and must not overtake it.
  const inTurn = createTurns<GroupId>();
  const alarms = new Map<GroupId, Alarm>();

  function relay(groupId: GroupId, talk: LiveTalk, packet: AudioPacket) {
    const audience = talk.mode === "broadcast" ? rooms.listeners(groupId) : rooms.channel(groupId);
    io.to(audience)
      .except(rooms.user(talk.speakerId))
      .emit("ptt.frame", { sessionId: talk.sessionId, ...packet, at: steady.now() + talk.wallOffsetMs });
    if (talk.mode === "ptt") heldAudio.hold(groupId, talk.sessionId, packet);
  }

  function raiseAlarm(groupId: GroupId, talk: LiveTalk) {
    io.to(rooms.group(groupId)).except(rooms.user(talk.speakerId)).emit("emergency", describeLiveTalk(groupId, talk));
    const written = appendSystemLine(core, groupId, { key: "emergency", actorId: talk.speakerId });
    void inBackground(
      core,
      "note emergency",
      written.then((line) => publishMessage(core, line)),
    );
  }

  function announce(groupId: GroupId, floor: Floor, effects: FloorEffect[]) {
    let ended: TalkEnding | undefined;
    let changed = false;
    for (const effect of effects) {
      if (effect.type === "relay") continue;
      changed = true;
      recordTalk(core, groupId, effect.talk);
      if (effect.type === "started" && effect.talk.emergency) raiseAlarm(groupId, effect.talk);
      if (effect.type === "ended") {
        const { sessionId, reason, durationMs, mode } = effect.talk;
        ended = { sessionId, reason, durationMs };
        // Listeners stay through an emergency, for when the broadcast goes on.
        if (mode === "broadcast" && reason !== "preempted") io.socketsLeave(rooms.listeners(groupId));
      }
    }
    if (!changed) return;
    io.to(rooms.channel(groupId)).emit("talk.state", {
      session: floor.talk && describeLiveTalk(groupId, floor.talk),
      ended,
    });
  }

  // Audio only moves the deadline later, so a pending alarm is left alone and sets itself again.
  function watch(groupId: GroupId, { talk }: Floor, restart: boolean) {
    const alarm = alarms.get(groupId) ?? createAlarm(clock);
    if (!talk) {
      alarm.clear();
      alarms.delete(groupId);
    } else if (restart || !alarm.pending) {
      alarms.set(groupId, alarm);
      alarm.set(
        deadlineOf(talk).at - steady.now(),
        () => void inBackground(core, "free floor", apply(groupId, { type: "tick" })),
      );
    }
  }

  async function step(groupId: GroupId, event: FloorEvent, packet?: AudioPacket) {
    const outcome = await store.update(`floor:${groupId}`, FLOOR_LIFE_MS, (floor: Floor = FREE_FLOOR) =>
      stepFloor(floor, event, steady.now()),
    );
    for (const effect of outcome.effects) if (effect.type === "relay" && packet) relay(groupId, effect.talk, packet);
    announce(groupId, outcome.state, outcome.effects);
    watch(groupId, outcome.state, event.type === "start");
    return outcome;
  }

  /** Ties a talk's id to its first group and login, so that audio cannot be passed off as another's. */
  async function claim(groupId: GroupId, { sessionId, loginId }: Extract<FloorEvent, { type: "start" }>) {
    const claimant = `${groupId}:${loginId}`;
    const { state } = await store.update(`talk:${sessionId}`, CLAIM_LIFE_MS, (first: string = claimant) => ({
      state: first,
    }));
    return state === claimant;
  }

  function apply(groupId: GroupId, event: FloorEvent, packet?: AudioPacket) {
    return inTurn(groupId, async () => {
      if (event.type === "start" && !(await claim(groupId, event))) return { type: "not_yours" } as const;
      return (await step(groupId, event, packet)).answer;
    });
  }

  const tellState = (groupId: GroupId, audience: Pick<DeviceSocket, "emit">) =>
    inTurn(groupId, async () => {
      const { talk } = (await step(groupId, { type: "tick" })).state;
      audience.emit("talk.state", { session: talk && describeLiveTalk(groupId, talk) });
    });

  const current = async (groupId: GroupId) => (await store.read<Floor>(`floor:${groupId}`))?.talk ?? null;

  // The node that watches a talk may die, or its alarm may find the store away. Listeners must still be told of the end.
  repeat(core, "end orphaned talks", ORPHAN_CHECK_PAUSE_MS, async () => {
    for (const groupId of activeGroupsHere(io)) {
      const talk = alarms.get(groupId)?.pending ? null : await current(groupId);
      if (talk && deadlineOf(talk).at <= steady.now()) await apply(groupId, { type: "tick" });
    }
  });

  return {
    apply,
    current,

    /** Ends the group's talk if it has all the given marks. Should that fail, silence ends it soon after. */
    evict: (groupId: GroupId, reason: TalkEndReason, only: TalkMarks) =>
      inBackground(core, "evict speaker", apply(groupId, { type: "evict", reason, only })),

    /** Tells the group's sockets on every node who is talking, in case they missed a change. */
    restate: (groupId: GroupId) => tellState(groupId, io.to(rooms.channel(groupId))),

    /** Tells a new socket who is talking. */
    async greet(socket: DeviceSocket) {
      const groupId = socket.data.activeGroupId;
      if (!groupId) return void socket.emit("talk.state", { session: null });
      await tellState(groupId, socket);
    },

    /** After the sockets have closed: relays what is still queued, and leaves the held audio with the other nodes. */
    async handOver() {
      await Promise.all([...alarms.keys()].map((groupId) => apply(groupId, { type: "tick" })));
      await heldAudio.handOver();
    },
  };
}
