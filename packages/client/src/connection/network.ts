import type { Clock, Handshake } from "@pushtalk/protocol";
import { openSocket, type Socket } from "./socket";

/** `server_down` is an answer from a proxy that has no server behind it. */
export type PingResult = "server_up" | "server_down" | "unreachable";

/** The connection reaches the server only through this. */
export interface Network {
  throttlesFailedSockets: boolean;
  openSocket(handshake: Handshake): Socket;
  /** Finds out over HTTP whether the server can be reached. The returned function cancels the question. */
  ping(onResult: (result: PingResult) => void): () => void;
}

export const networkTo = (serverUrl: string, clock: Clock, throttlesFailedSockets = false): Network => ({
  throttlesFailedSockets,
  openSocket: (handshake) => openSocket(clock, serverUrl, handshake),

  ping(onResult) {
    const abort = new AbortController();
    void fetch(`${serverUrl}/server-info`, { method: "HEAD", signal: abort.signal })
      .then(
        ({ status }): PingResult => (status < 500 ? "server_up" : "server_down"),
        (): PingResult => "unreachable",
      )
      .then((result) => abort.signal.aborted || onResult(result));
    return () => abort.abort();
  },
});
