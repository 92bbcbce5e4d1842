import type { SessionId } from "@pushtalk/protocol";
import pLimit from "p-limit";
import { z } from "zod";
import type { Ports } from "../../ports";
import type { JsonStorage } from "../../storage/json-storage";

/** An app that is killed in the middle of a talk loses at most this many packets of it. */
const PACKETS_PER_PIECE = 5;

export type UnsentAudio = ReturnType<typeof createUnsentAudio>;

/** Stores the audio of unsent talks in pieces, each named by its talk and the `seq` of its first packet. */
export function createUnsentAudio(storage: JsonStorage, { reportFailure }: Pick<Ports, "reportFailure">) {
  const oneAtATime = pLimit(1);
  /** Listing the storage is slow on a phone, so the pieces written here are remembered. */
  const written = new Map<SessionId, { names: string[]; nextSeq: number }>();
  const report = (error: unknown) => reportFailure("storage", error);

  return {
    /** Stores what is new. A write that fails is made up for by the next, so the pieces have no gap. */
    save: (id: SessionId, payloads: readonly string[], isFinished: boolean) =>
      void oneAtATime(async () => {
        const { names = [], nextSeq: fromSeq = 0 } = written.get(id) ?? {};
        const piece = payloads.slice(fromSeq);
        if (piece.length < (isFinished ? 1 : PACKETS_PER_PIECE)) return;
        const name = `${id}/${fromSeq}`;
        await storage.write(name, piece);
        written.set(id, { names: [...names, name], nextSeq: fromSeq + piece.length });
      }).catch((error: unknown) => isFinished && report(error)),

    async read(id: SessionId) {
      const payloads: string[] = [];
      for (;;) {
        const piece = await storage.read(`${id}/${payloads.length}`, z.array(z.string()).min(1));
        if (!piece) return payloads;
        payloads.push(...piece);
      }
    },

    storedIds: async () => new Set((await storage.names("")).map((name) => name.split("/")[0] as SessionId)),

    remove: (id: SessionId) =>
      oneAtATime(async () => {
        const names = written.get(id)?.names ?? (await storage.names(`${id}/`));
        written.delete(id);
        await Promise.all(names.map(storage.remove));
      }).catch(report),
  };
}
