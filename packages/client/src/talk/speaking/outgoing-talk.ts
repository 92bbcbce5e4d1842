import { type AudioPacket, type ErrorDetail, FRAME_MS, PACKET_MS, unpackFrames } from "@pushtalk/protocol";
import { createStore } from "zustand/vanilla";
import type { Payload } from "../../actions/kinds";

export type OutgoingResult =
  /** The server has all of it that may be heard. */
  | { type: "delivered" }
  /** The rest will never go out. The audio stays until the user discards it. */
  | { type: "failed"; error: ErrorDetail | null }
  /** The user or another browser tab has taken it out of the queue. */
  | { type: "dropped" };

export interface OutgoingState {
  /** A `recovered` talk was read from the storage, which may lack a last moment that the server has. */
  source: "recording" | "finished" | "recovered";
  /** It holds the floor, or is asking for it, so its new audio goes out live. */
  onFloor: boolean;
  /** It has not gone out as it was spoken, so the user is told that it waits. */
  delayed: boolean;
  packetCount: number;
  spokenMs: number;
  /** The server has relayed or stored the packets before this. */
  sentSeq: number;
  /** The server has stored the packets before this, and cannot lose them. */
  storedSeq: number;
  /** The server has probably stored the packets before this, so the next upload starts here and finds out. */
  presumedSeq: number;
  /** While it is on the floor, only the packets before this are uploaded, in case a server that died has lost them. */
  repairSeq: number;
  result?: OutgoingResult;
}

const durationOf = (payload: string) => (unpackFrames(payload)?.length ?? 0) * FRAME_MS;

export const sentMsOf = ({ sentSeq, spokenMs }: OutgoingState) => Math.min(sentSeq * PACKET_MS, spokenMs);

export type OutgoingTalk = ReturnType<typeof createOutgoingTalk>;

/** Holds one of the user's talks, and how far it has got. With `storedPayloads`, it is one that was spoken earlier. */
export function createOutgoingTalk(header: Payload<"talk">, storedPayloads?: string[]) {
  const payloads = storedPayloads ?? [];
  const store = createStore<OutgoingState>(() => ({
    source: storedPayloads ? "recovered" : "recording",
    onFloor: !storedPayloads,
    delayed: !!storedPayloads,
    packetCount: payloads.length,
    spokenMs: payloads.reduce((sum, payload) => sum + durationOf(payload), 0),
    sentSeq: 0,
    storedSeq: 0,
    presumedSeq: payloads.length,
    repairSeq: 0,
  }));

  return {
    header,
    store,
    payloads: payloads as readonly string[],
    packets: (): AudioPacket[] => payloads.map((payload, seq) => ({ seq, payload })),
    noteSent: (seq: number) => store.setState(({ sentSeq }) => ({ sentSeq: Math.max(sentSeq, seq) })),

    add(payload: string) {
      const { source, spokenMs } = store.getState();
      if (source !== "recording") return;
      payloads.push(payload);
      store.setState({ packetCount: payloads.length, spokenMs: spokenMs + durationOf(payload) });
    },

    finish: () => store.getState().source === "recording" && store.setState({ source: "finished" }),

    /** Ends the talk, and forgets what was said from that packet on. */
    cutAt(seq: number) {
      payloads.splice(seq);
      const spokenMs = Math.min(store.getState().spokenMs, seq * PACKET_MS);
      store.setState({ source: "finished", packetCount: payloads.length, spokenMs });
    },

    /** The first result stands. */
    settle: (result: OutgoingResult) => store.getState().result ?? store.setState({ result }),

    until: (isReady: (state: OutgoingState) => boolean) =>
      new Promise<void>((resolve) => {
        if (isReady(store.getState())) return resolve();
        const stop = store.subscribe((state) => {
          if (!isReady(state)) return;
          stop();
          resolve();
        });
      }),
  };
}
