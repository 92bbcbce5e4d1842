import { packFrames } from "@pushtalk/protocol";
import type { RawSocket } from "@pushtalk/testing/people";

type Device = Pick<RawSocket, "ask">;

/** Each packet is different, so that a test can tell if they are mixed up. */
export const payloadOf = (seq: number) =>
  packFrames(Array.from({ length: 5 }, (_, frame) => new Uint8Array(55 + frame + (seq % 3)).fill(seq)));

export const seqsFrom = (fromSeq: number, count: number) => Array.from({ length: count }, (_, at) => fromSeq + at);
export const packetsOf = (seqs: number[]) => seqs.map((seq) => ({ seq, payload: payloadOf(seq) }));

export async function sendFrames({ ask }: Device, sessionId: string, seqs: number[]) {
  for (const packet of packetsOf(seqs)) await ask("ptt.frame", { sessionId, ...packet });
}

/** Takes the floor and sends packets, without letting go. */
export async function beginTalk(speaker: Device, packetCount: number, more: object = {}, mode = "ptt") {
  const sessionId = crypto.randomUUID();
  const granted = await speaker.ask(`${mode}.start`, { sessionId, ...more });
  if (!granted.ok) throw new Error(`The talk was refused: ${JSON.stringify(granted.error)}`);
  await sendFrames(speaker, sessionId, seqsFrom(0, packetCount));
  return sessionId;
}

export async function wholeTalk(speaker: Device, packetCount: number) {
  const sessionId = await beginTalk(speaker, packetCount);
  await speaker.ask("ptt.stop", { sessionId });
  return sessionId;
}

export const steadyNowOf = async ({ ask }: Device): Promise<number> => (await ask("time")).steadyNow;

/** Unless `more` says when, the talk began just now. With no packets it only asks how much is stored. */
export async function upload(speaker: Device, sessionId: string, seqs: number[], more: object = {}) {
  const steadyStartedAt = await steadyNowOf(speaker);
  const payloads = seqs.map(payloadOf);
  return speaker.ask("talk.upload", { sessionId, steadyStartedAt, fromSeq: seqs[0] ?? 0, payloads, ...more });
}

export const fetchAudio = ({ ask }: Device, sessionId: string, fromSeq = 0, limit = 50) =>
  ask("talk.fetch", { sessionId, fromSeq, limit });

export async function listed({ ask }: Device, sessionId: string) {
  const { talks } = await ask("talk.list", {});
  return (talks as { id: string }[]).find(({ id }) => id === sessionId);
}
