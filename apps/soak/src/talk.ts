import assert from "node:assert/strict";
import { until } from "@pushtalk/testing/wait";
import { keepDoing, type Member } from "./crew";
import { PATIENCE_MS } from "./units";

const FINGER = "touch";
const PRESS_AGAIN_MS = 100;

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

/** Waits until each of them gets audio that was relayed after this call. */
export async function hearing(...listeners: Member[]) {
  const since = Date.now();
  await until(() => listeners.every(({ heard }) => (heard.at(-1)?.at ?? 0) > since), PATIENCE_MS);
}

/** Over all that anyone heard, each talk is over before the next begins. Gives the number of talks. */
export function assertOneSpeakerAtATime(crew: readonly Member[]) {
  const packets = crew.flatMap(({ heard }) => heard).sort((a, b) => a.at - b.at);
  const turns = packets.map(({ sessionId }) => sessionId).filter((id, index, ids) => id !== ids[index - 1]);
  assert.deepEqual(turns, [...new Set(turns)]);
  return turns.length;
}

/** Speaks one talk that lasts as long as `meanwhile`, and gives its id and how many packets it had. */
export async function talkDuring({ account }: Member, meanwhile: () => Promise<unknown>) {
  const { button, transmitter } = account.talk;
  button.press(FINGER);
  const { sessionId } = await until(() => {
    const state = transmitter.store.getState();
    return state.phase === "talking" ? state : undefined;
  });
  await meanwhile();
  button.release(FINGER);
  await until(() => transmitter.store.getState().phase === "idle", PATIENCE_MS);
  return { sessionId, seqs: (transmitter.spokenPackets(sessionId) ?? []).map(({ seq }) => seq) };
}

export async function assertHeardWhole({ heard }: Member, talk: Awaited<ReturnType<typeof talkDuring>>) {
  const got = () => heard.filter(({ sessionId }) => sessionId === talk.sessionId).map(({ seq }) => seq);
  await until(() => got().length > 0 && got().at(-1) === talk.seqs.at(-1));
  assert.deepEqual(got(), talk.seqs);
}
