import {
  type ErrorDetail,
  type GroupId,
  Refusal,
  type SessionId,
  sessionIdSchema,
  type Talk,
} from "@pushtalk/protocol";
import { createNanoEvents } from "nanoevents";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Action, Payload } from "../../actions/kinds";
import { isFinal } from "../../actions/queue";
import { ACTIONS_FOLDER } from "../../actions/stored-actions";
import { unreachable } from "../../connection/api";
import type { Compatibility } from "../../connection/compatibility";
import type { AccountContext } from "../../context";
import type { Archive } from "../log/archive";
import { packetCountOf } from "../log/log-entry";
import { createOutgoingTalk, type OutgoingTalk, sentMsOf } from "./outgoing-talk";
import type { TabClaims } from "./tab-claims";
import type { UnsentAudio } from "./unsent-audio";
import { createUploader } from "./upload";

/** One of the user's talks, of which listeners lack a part. */
export interface UnsentTalk extends Pick<Payload<"talk">, "sessionId" | "groupId" | "emergency" | "spokenAt"> {
  spokenMs: number;
  sentMs: number;
  status: "recording" | "waiting" | "failed";
}

interface UnsentParts {
  audio: UnsentAudio;
  archive: Archive;
  claims: TabClaims;
  compatibility: Compatibility;
}

/** A talk's audio stays in memory after it has gone out, until this many later ones have. The archive takes it from there. */
const REMEMBERED_TALKS = 3;

export type UnsentTalks = Awaited<ReturnType<typeof openUnsentTalks>>;

/** Keeps each of the user's talks in the action queue, from its go-ahead tone until the server has stored all of it. */
export async function openUnsentTalks(context: AccountContext, { audio, archive, claims, compatibility }: UnsentParts) {
  const { actions, connection, clock, ports, userData } = context;
  const store = createStore<{ talks: UnsentTalk[] }>(() => ({ talks: [] }));
  const events = createNanoEvents<{ recovered(talk: OutgoingTalk): void }>();
  const talks = new Map<SessionId, OutgoingTalk>();
  const uploader = createUploader(context, () => [...talks.values()].some(({ store }) => store.getState().onFloor));
  const queue = actions.register("talk", deliver);
  const endings = actions.register("talkEnd", (header) => uploader.endAsItIs(header));
  /** This run of the app has recorded these, and holds the claim of each until it has a result. */
  const spokenHere = new Set<SessionId>();
  let remembered: OutgoingTalk[] = [];

  const takesUploads = () => compatibility.store.getState().outdated !== "server";
  const actionOf = (id: SessionId) => queue.list().find(({ payload }) => payload.sessionId === id);
  const find = (id: SessionId) => talks.get(id) ?? remembered.find(({ header }) => header.sessionId === id);

  function progressOf({ header, store: state }: OutgoingTalk) {
    const { spokenMs } = state.getState();
    const listedMs = archive.find(header.sessionId)?.talk.durationMs ?? 0;
    return { spokenMs, sentMs: Math.min(spokenMs, Math.max(sentMsOf(state.getState()), listedMs)) };
  }

  function wentOutWhole(talk: OutgoingTalk) {
    const { sentMs, spokenMs } = progressOf(talk);
    return talk.store.getState().source !== "recording" && sentMs === spokenMs;
  }

  function show() {
    const shown = queue.list().flatMap(({ payload: { sessionId, groupId, emergency, spokenAt }, status }) => {
      const talk = talks.get(sessionId);
      if (!talk) return [];
      const { delayed, source } = talk.store.getState();
      if (status !== "failed" && (!delayed || wentOutWhole(talk))) return [];
      const phase = status === "failed" ? status : source === "recording" ? source : "waiting";
      return [{ sessionId, groupId, emergency, spokenAt, ...progressOf(talk), status: phase } satisfies UnsentTalk];
    });
    const before = store.getState().talks;
    if (shown.length !== before.length || shown.some((talk, index) => !shallow(talk, before[index])))
      store.setState({ talks: shown });
  }

  function track(talk: OutgoingTalk) {
    talks.set(talk.header.sessionId, talk);
    talk.store.subscribe(show);
    show();
    return talk;
  }

  /** Reads a talk that an earlier run of the app, or another tab, has stored. That tab may have added to it since. */
  async function recover(header: Payload<"talk">) {
    const { sessionId } = header;
    const isCurrent = (count: number) => {
      const known = talks.get(sessionId)?.store.getState();
      return known && (known.source !== "recovered" || known.packetCount >= count);
    };
    if (isCurrent(Infinity)) return;
    const payloads = await audio.read(sessionId);
    if (!actionOf(sessionId) || isCurrent(payloads.length)) return;
    talks.get(sessionId)?.settle({ type: "dropped" });
    const talk = track(createOutgoingTalk(header, payloads));
    if (actionOf(sessionId)?.status === "sending") events.emit("recovered", talk);
  }

  async function upload(talk: OutgoingTalk) {
    if (takesUploads()) return uploader.upload(talk);
    await talk.until(({ result, onFloor, source }) => !!result || (!onFloor && source !== "recording"));
    if (!talk.store.getState().result) throw new Refusal("late", "This server takes no late audio.");
  }

  async function send(talk: OutgoingTalk | undefined) {
    if (!talk) return;
    await upload(talk).catch((error: unknown) => {
      // Listeners have had all of it live, so a refusal to store it costs the user nothing.
      if (!isFinal(error) || !wentOutWhole(talk)) throw error;
    });
    const { result } = talk.store.getState();
    if (result?.type === "failed") throw result.error ? Refusal.from(result.error) : unreachable();
    talk.settle({ type: "delivered" });
  }

  function deliver(header: Payload<"talk">): Promise<void> {
    const { sessionId } = header;
    if (spokenHere.has(sessionId)) return send(talks.get(sessionId));
    return claims.withClaim(sessionId, async () => {
      await actions.reload();
      await recover(header);
      await send(talks.get(sessionId));
    });
  }

  function forget(id: SessionId) {
    const talk = talks.get(id);
    talks.delete(id);
    spokenHere.delete(id);
    talk?.settle({ type: "dropped" });
    if (talk) remembered = [talk, ...remembered].slice(0, REMEMBERED_TALKS);
    void audio.remove(id);
  }

  function follow(now: Action<"talk">[], before: Action<"talk">[]) {
    for (const { payload } of before) if (!actionOf(payload.sessionId)) forget(payload.sessionId);
    for (const { payload, status, refusal } of now) {
      const talk = talks.get(payload.sessionId);
      if (!talk) void recover(payload);
      else if (status === "failed") talk.settle({ type: "failed", error: refusal });
    }
    show();
  }

  /** The app may have died between removing an action and removing its audio. */
  async function removeOrphans() {
    const ids = await audio.storedIds();
    await actions.reload();
    // An action that cannot be read may be the owner.
    if ((await userData.names(ACTIONS_FOLDER)).length > actions.store.getState().actions.length) return;
    for (const id of ids) if (!actionOf(id) && !talks.has(id)) await audio.remove(id);
  }

  queue.onChanged(follow);
  archive.store.subscribe(show);
  await Promise.all(queue.list().map(({ payload }) => recover(payload)));
  removeOrphans().catch((error: unknown) => ports.reportFailure("storage", error));

  return {
    store,
    takesUploads,
    wentOutWhole,
    find,

    /** The archive gets only what listeners have, and only once no more will come. */
    packetsToArchive: (talk: Talk) =>
      talk.complete === false ? undefined : find(talk.id)?.packets().slice(0, packetCountOf(talk)),

    /** Calls back with each waiting talk that this run of the app has not recorded itself. */
    watchRecovered(listener: (talk: OutgoingTalk) => void) {
      for (const talk of talks.values()) if (actionOf(talk.header.sessionId)?.status === "sending") listener(talk);
      events.on("recovered", listener);
    },

    /** Call it at the go-ahead tone. */
    begin(groupId: GroupId, emergency: boolean) {
      const sessionId = sessionIdSchema.parse(ports.newUuid());
      const earlier = [...talks.values()].findLast(
        (talk) => talk.header.groupId === groupId && !talk.store.getState().result && !wentOutWhole(talk),
      );
      // The server refuses a start that seems old, so of the estimates of its clock this takes the latest.
      const steadyNow = connection.steadyTime.latest();
      const header = {
        sessionId,
        groupId,
        emergency,
        spokenAt: clock.now(),
        steadyStartedAt: steadyNow === undefined ? undefined : Math.round(steadyNow),
        // An emergency waits for nothing.
        follows: emergency ? undefined : earlier?.header.sessionId,
      };
      const talk = track(createOutgoingTalk(header));
      spokenHere.add(sessionId);
      const releaseClaim = claims.claim(sessionId);
      const added = queue.add(header);

      talk.store.subscribe(({ packetCount, source, result }, before) => {
        if (result) releaseClaim();
        else if (packetCount > before.packetCount || source !== before.source)
          audio.save(sessionId, talk.payloads, source !== "recording");
      });

      return {
        talk,
        drop: () => void added.then(() => queue.removeWhere((queued) => queued.sessionId === sessionId)),
        fail(refusal: ErrorDetail) {
          talk.finish();
          talk.settle({ type: "failed", error: refusal });
          void added.then(() => queue.failWhere((queued) => queued.sessionId === sessionId, refusal));
        },
      };
    },

    /** Forgets what has not been sent. What has reached the server stays. */
    async cancel(id: SessionId) {
      const action = actionOf(id);
      if (!action) return;
      talks.get(id)?.settle({ type: "dropped" });
      actions.discard(action.id);
      await endings.add(action.payload);
    },
  };
}
