import assert from "node:assert/strict";
import { type AudioPacket, type Talk, TALK_LIMITS } from "@pushtalk/protocol";
import { sleep, until } from "@pushtalk/testing/wait";
import { keepDoing, type Member } from "./crew";
import { PATIENCE_MS } from "./units";

const FINGER = "touch";
const PRESS_AGAIN_MS = 100;
const ASK_AGAIN_MS = 200;

const seqsBefore = (count: number) => Array.from({ length: count }, (_, seq) => seq);

/** Holds the button, and presses again whenever the talk is refused or breaks off. Gives the function that lets go. */
export function insistOnTalking(cleanup: AsyncDisposableStack, { account }: Member) {
  const { button, transmitter } = account.talk;
  const stop = keepDoing(cleanup, PRESS_AGAIN_MS, () => {
    if (transmitter.store.getState().phase !== "idle") return;
    button.release(FINGER);
    button.press(FINGER);
  });
  return async () => {
    stop();
    button.release(FINGER);
    await until(() => transmitter.store.getState().phase === "idle", PATIENCE_MS);
  };
}

/** Waits until each of them gets audio, live or late, that the server sent after this call. */
export async function hearing(...listeners: Member[]) {
  const since = Date.now();
  const gotAudio = ({ heard, lateAudio }: Member) => Math.max(heard.at(-1)?.at ?? 0, lateAudio.lastAt) > since;
  await until(() => listeners.every(gotAudio), PATIENCE_MS);
}

/** Over all that anyone heard, each talk is over before the next begins. Gives the number of talks. */
export function assertOneSpeakerAtATime(crew: readonly Member[]) {
  const packets = crew.flatMap(({ heard }) => heard).sort((a, b) => a.at - b.at);
  const turns = packets.map(({ sessionId }) => sessionId).filter((id, index, ids) => id !== ids[index - 1]);
  assert.deepEqual(turns, [...new Set(turns)]);
  return turns.length;
}

/** Speaks one talk that lasts as long as `meanwhile`, and gives its id and how many packets it had. */
export async function talkDuring({ account, spoken }: Member, meanwhile: () => Promise<unknown>) {
  const { button, transmitter } = account.talk;
  button.press(FINGER);
  const { sessionId } = await until(() => {
    const state = transmitter.store.getState();
    return state.phase === "talking" ? state : undefined;
  });
  await meanwhile();
  button.release(FINGER);
  await until(() => transmitter.store.getState().phase === "idle", PATIENCE_MS);
  return { sessionId, seqs: seqsBefore(spoken.get(sessionId) ?? 0) };
}

/** Every packet reached them live, once and in order. */
export async function assertHeardLive({ heard }: Member, talk: Awaited<ReturnType<typeof talkDuring>>) {
  const got = () => heard.filter(({ sessionId }) => sessionId === talk.sessionId).map(({ seq }) => seq);
  await until(() => got().length > 0 && got().at(-1) === talk.seqs.at(-1));
  assert.deepEqual(got(), talk.seqs);
}

/**
 * Once no talk waits to be sent, the server must have every packet of each talk that was not refused, and everyone else
 * must come to play all of it with no help from their user. Gives the number of talks.
 */
export async function assertTalksDelivered(crew: readonly [Member, ...Member[]]) {
  const [{ person, groupId }] = crew;
  const path = `/groups/${groupId}/talks`;
  const queued = () => crew.flatMap(({ account }) => account.actions.store.getState().actions);
  await until(() => queued().every(({ status }) => status === "failed"), PATIENCE_MS);
  assert.deepEqual(
    queued().filter(({ refusal }) => refusal?.code !== "busy"),
    [],
  );

  const listTalks = async () =>
    (await person.must<{ talks: Talk[] }>("GET", `${path}?limit=200`)).talks.filter(({ durationMs }) => durationMs > 0);
  const talks = await listTalks();
  const relayedIds = new Set(crew.flatMap(({ heard }) => heard.map(({ sessionId }) => sessionId)));
  assert.deepEqual(relayedIds.difference(new Set(talks.map(({ id }) => id))), new Set());
  for (const { id, speakerId, complete, packetCount = 0, spooled } of talks) {
    const spokenCount = crew.find((member) => member.person.id === speakerId)?.spoken.get(id) ?? 0;
    assert.deepEqual([complete, packetCount], [true, Math.min(spokenCount, TALK_LIMITS.packetsPerTalk)]);
    if (!spooled) continue;
    const { packets } = await person.must<{ packets: AudioPacket[] }>("GET", `${path}/${id}/audio`);
    assert.deepEqual(
      packets.map(({ seq }) => seq),
      seqsBefore(packetCount),
    );
  }

  const playingMs = talks.reduce((total, { durationMs }) => total + durationMs, 0);
  const deadline = performance.now() + PATIENCE_MS + playingMs;
  let unheard = talks;
  while (unheard.length > 0 && performance.now() < deadline) {
    await sleep(ASK_AGAIN_MS);
    unheard = (await listTalks()).filter(({ heardBy }) => heardBy.length < crew.length - 1);
  }
  assert.deepEqual(unheard, []);
  return talks.length;
}
