import { type AudioPacket, type GroupId, type SessionId, TALK_LIMITS } from "@pushtalk/protocol";
import type { Core } from "../context";
import { repeat } from "../timers";

const HELD_BYTES = 128 * 1024 * 1024;
/** About what a packet costs in memory besides its payload. */
const PACKET_OVERHEAD_BYTES = 100;
const SWEEP_PAUSE_MS = 10_000;

interface HeldTalk {
  packets: AudioPacket[];
  bytes: number;
  expiresAt: number;
}

export type HeldAudio = ReturnType<typeof createHeldAudio>;

/**
 * Recent talks, for those who missed them. When it is full the oldest go first.
 * Each node holds what it relayed in its own memory: in Redis, a snapshot could put audio on disk.
 */
export function createHeldAudio(core: Pick<Core, "clock" | "log" | "peers">, capBytes = HELD_BYTES) {
  const talks = new Map<string, HeldTalk>();
  let totalBytes = 0;

  function dropWhere(isUnwanted: (talk: HeldTalk) => boolean) {
    for (const [key, talk] of talks) {
      if (!isUnwanted(talk)) continue;
      talks.delete(key);
      totalBytes -= talk.bytes;
    }
  }

  const hasExpired = (talk: HeldTalk) => talk.expiresAt <= core.clock.now();
  repeat(core, "sweep held audio", SWEEP_PAUSE_MS, async () => dropWhere(hasExpired));

  function readHere({ groupId, sessionId }: { groupId: GroupId; sessionId: SessionId }) {
    const talk = talks.get(`${groupId}:${sessionId}`);
    return talk && !hasExpired(talk) ? talk.packets : [];
  }
  core.peers.answer("heldAudio", readHere);

  return {
    hold(groupId: GroupId, sessionId: SessionId, packet: AudioPacket) {
      const key = `${groupId}:${sessionId}`;
      const talk = talks.get(key) ?? { packets: [], bytes: 0, expiresAt: 0 };
      const bytes = packet.payload.length + PACKET_OVERHEAD_BYTES;
      talk.packets.push(packet);
      talk.bytes += bytes;
      talk.expiresAt = core.clock.now() + TALK_LIMITS.heldOnServerMs;
      talks.set(key, talk);
      totalBytes += bytes;
      // Frees a tenth, so that a full store is not walked for every packet.
      if (totalBytes > capBytes) dropWhere(() => totalBytes > capBytes * 0.9);
    },

    /** A speaker who moved mid-talk has left parts on several nodes. */
    async read(groupId: GroupId, sessionId: SessionId) {
      const talk = { groupId, sessionId };
      const parts = [readHere(talk), ...(await core.peers.ask("heldAudio", talk))];
      return [...new Map(parts.flat().map((packet) => [packet.seq, packet])).values()].sort((a, b) => a.seq - b.seq);
    },
  };
}
