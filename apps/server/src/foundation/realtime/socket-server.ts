import { HEARTBEAT } from "@pushtalk/protocol";
import { Server as Engine } from "@socket.io/bun-engine";
import { Server } from "socket.io";

export const SOCKET_PATH = "/socket.io/";

const LARGEST_EVENT_BYTES = 64 * 1024;
const LARGEST_BACKLOG_BYTES = 1024 * 1024;
const HANDSHAKE_LIMIT_MS = 15_000;

/** Socket.IO on Bun's own WebSockets. */
export function createSocketServer() {
  const engine = new Engine({
    path: SOCKET_PATH,
    pingInterval: HEARTBEAT.intervalMs,
    pingTimeout: HEARTBEAT.timeoutMs,
    maxHttpBufferSize: LARGEST_EVENT_BYTES,
    async allowRequest(request) {
      const query = new URL(request.url).searchParams;
      if (query.get("transport") !== "websocket" || request.headers.get("upgrade")?.toLowerCase() !== "websocket") {
        throw "Only the WebSocket transport is served";
      }
    },
  });
  const io = new Server({ serveClient: false, connectTimeout: HANDSHAKE_LIMIT_MS });
  io.bind(engine);

  const websocket = {
    ...engine.handler().websocket,
    // Without these, Bun silently drops events for a stalled reader, and leaves its socket open.
    backpressureLimit: LARGEST_BACKLOG_BYTES,
    closeOnBackpressureLimit: true,
    sendPings: false,
  };
  return { io, engine, websocket };
}
