import type { AudioPacket, GroupId, SessionId } from "@pushtalk/protocol";
import type { AccessChange, Io } from "../realtime/types";
import { answeredWithin } from "../timers";

interface Questions {
  accessChanged(change: AccessChange): Promise<void>;
  heldAudio(talk: { groupId: GroupId; sessionId: SessionId }): AudioPacket[];
  takeHeldAudio(talk: { key: string; packets: AudioPacket[]; leftMs: number }): true;
}

type Question<Name extends keyof Questions> = Parameters<Questions[Name]>[0];
type Answer<Name extends keyof Questions> = Awaited<ReturnType<Questions[Name]>>;

const PATIENCE_MS = 1_500;

export type Peers = ReturnType<typeof createPeers>;

/** Questions to the other nodes, if there can be any. */
export function createPeers(io: Io, clustered: boolean) {
  return {
    /** Gives no answers if Redis is away or a node hangs. */
    async ask<Name extends keyof Questions>(name: Name, question: Question<Name>): Promise<Answer<Name>[]> {
      if (!clustered) return [];
      const answers = new Promise<unknown[]>((resolve, reject) => {
        // Straight to the adapter, since Socket.IO's own call drops this promise and a failure would end the process.
        const asked = io.sockets.adapter.serverSideEmit([
          name,
          question,
          (_late: unknown, given: unknown[]) => resolve(given),
        ]);
        Promise.resolve(asked as unknown).catch(reject);
      });
      return (await answeredWithin(PATIENCE_MS, answers).catch(() => [])) as Answer<Name>[];
    },

    answer<Name extends keyof Questions>(
      name: Name,
      answer: (question: Question<Name>) => ReturnType<Questions[Name]>,
    ) {
      io.on<string>(name, (question, reply) => void Promise.resolve(answer(question as Question<Name>)).then(reply));
    },
  };
}
