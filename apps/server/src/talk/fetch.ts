import { type AudioPacket, type GroupId, type SessionId, TALK_LIMITS } from "@pushtalk/protocol";
import { notFound } from "../foundation/errors";
import { readClaim } from "./claims";
import { readAudioAround } from "./spool";
import type { TalkContext } from "./start";
import { isTalk, storedTalkColumns } from "./stored-talk";
import { talks } from "./tables";

/** A present member of the group. */
interface Listener {
  groupId: GroupId;
  steadyJoinedAt: number;
}

interface Range {
  fromSeq: number;
  limit: number;
}

const noAudio = () => notFound("audio: it has left the server, or was spoken before you joined");

function pick(packets: AudioPacket[], { fromSeq, limit }: Range) {
  const inRange = packets.filter(({ seq }) => seq >= fromSeq && seq < fromSeq + limit);
  const bySeq = new Map(inRange.map(({ seq, payload }) => [seq, { seq, payload }]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Gives nothing if the talk is not stored. */
async function readSpool({ db, steady }: TalkContext, listener: Listener, id: SessionId, { fromSeq, limit }: Range) {
  const { spooled, steadyStartedAt } = storedTalkColumns(steady.now());
  const [talk] = await db.select({ spooled, steadyStartedAt }).from(talks).where(isTalk(listener.groupId, id));
  if (!talk) return undefined;
  if (!talk.spooled || talk.steadyStartedAt < listener.steadyJoinedAt) throw noAudio();
  return readAudioAround(db, id, fromSeq, limit);
}

/** Gives the packets in the range that the server has now. Those that it lacks may still come. */
export async function fetchPackets(context: TalkContext, listener: Listener, id: SessionId, range: Range) {
  const { groupId } = listener;
  const hasFirst = (packets: AudioPacket[]) => packets[0]?.seq === range.fromSeq;

  // The buffer is read first, since packets move from it to the database. It also serves while the database is away.
  const unwritten = context.recorder.unwritten(groupId, id);
  const buffered =
    unwritten && unwritten.steadyStartedAt >= listener.steadyJoinedAt ? pick(unwritten.packets, range) : [];
  if (hasFirst(buffered)) return buffered;

  const packets = pick([...((await readSpool(context, listener, id, range)) ?? []), ...buffered], range);
  if (hasFirst(packets)) return packets;

  await context.recorder.flushEverywhere(groupId);
  const stored = await readSpool(context, listener, id, range);
  if (stored) return pick(stored, range);
  const claim = await readClaim(context, id);
  if (claim?.groupId !== groupId || claim.refusal) throw noAudio();
  return [];
}

export async function fetchWholeTalk(context: TalkContext, listener: Listener, id: SessionId) {
  const range = { fromSeq: 0, limit: TALK_LIMITS.packetsPerTalk };
  await context.recorder.flushEverywhere(listener.groupId);
  const packets = pick((await readSpool(context, listener, id, range)) ?? [], range);
  if (packets.length === 0) throw noAudio();
  return packets;
}
