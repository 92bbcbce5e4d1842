import { type AudioPacket, type GroupId, type SessionId, TALK_LIMITS } from "@pushtalk/protocol";
import { definePeerCall } from "../foundation/cluster/peers";
import type { Context } from "../foundation/context";
import { repeat } from "../foundation/timers";

const HELD_BYTES = 128 * 1024 * 1024;
/** About what a packet costs in memory besides its payload. */
const PACKET_OVERHEAD_BYTES = 100;
const SWEEP_PAUSE_MS = 10_000;

interface HeldTalk {
  packets: AudioPacket[];
  bytes: number;
  expiresAt: number;
}

const readHeldAudioCall = definePeerCall<{ groupId: GroupId; sessionId: SessionId }, AudioPacket[]>("readHeldAudio");
const takeHeldAudio = definePeerCall<{ key: string; packets: AudioPacket[]; leftMs: number }, boolean>("takeHeldAudio");

export type HeldAudio = ReturnType<typeof createHeldAudio>;

/**
 * Recent talks, for those who missed them. When it is full the oldest go first.
 * Each node holds what it relayed in its own memory: in Redis, a snapshot could put audio on disk.
 */
export function createHeldAudio(context: Context<"clock" | "log" | "peers">, capBytes = HELD_BYTES) {
  const talks = new Map<string, HeldTalk>();
  let totalBytes = 0;

  function dropWhere(isUnwanted: (talk: HeldTalk) => boolean) {
    for (const [key, talk] of talks) {
      if (!isUnwanted(talk)) continue;
      talks.delete(key);
      totalBytes -= talk.bytes;
    }
  }

  const hasExpired = (talk: HeldTalk) => talk.expiresAt <= context.clock.elapsed();
  repeat(context, "sweep held audio", SWEEP_PAUSE_MS, async () => dropWhere(hasExpired));

  function readHere({ groupId, sessionId }: { groupId: GroupId; sessionId: SessionId }) {
    const talk = talks.get(`${groupId}:${sessionId}`);
    return talk && !hasExpired(talk) ? talk.packets : [];
  }
  context.peers.answer(readHeldAudioCall, readHere);

  function keep(key: string, packets: AudioPacket[], lifeMs: number) {
    const talk = talks.get(key) ?? { packets: [], bytes: 0, expiresAt: 0 };
    const bytes = packets.reduce((total, { payload }) => total + payload.length + PACKET_OVERHEAD_BYTES, 0);
    talk.packets.push(...packets);
    talk.bytes += bytes;
    talk.expiresAt = Math.max(talk.expiresAt, context.clock.elapsed() + lifeMs);
    talks.set(key, talk);
    totalBytes += bytes;
    // Frees a tenth, so that a full store is not walked for every packet.
    if (totalBytes > capBytes) dropWhere(() => totalBytes > capBytes * 0.9);
  }

  context.peers.answer(takeHeldAudio, ({ key, packets, leftMs }) => {
    const known = new Set(talks.get(key)?.packets.map(({ seq }) => seq));
    keep(
      key,
      packets.filter(({ seq }) => !known.has(seq)),
      leftMs,
    );
    return true;
  });

  return {
    hold: (groupId: GroupId, sessionId: SessionId, packet: AudioPacket) =>
      keep(`${groupId}:${sessionId}`, [packet], TALK_LIMITS.heldOnServerMs),

    /** Before a clean stop. The newest go first, in case time runs out. */
    async handOver() {
      for (const [key, { packets, expiresAt }] of [...talks].reverse()) {
        const takers = await context.peers.ask(takeHeldAudio, {
          key,
          packets,
          leftMs: expiresAt - context.clock.elapsed(),
        });
        if (takers.length === 0) return;
      }
    },

    /** A speaker who moved mid-talk has left parts on several nodes. */
    async read(groupId: GroupId, sessionId: SessionId) {
      const talk = { groupId, sessionId };
      const parts = [readHere(talk), ...(await context.peers.ask(readHeldAudioCall, talk))];
      return [...new Map(parts.flat().map((packet) => [packet.seq, packet])).values()].sort((a, b) => a.seq - b.seq);
    },
  };
}
