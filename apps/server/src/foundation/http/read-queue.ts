import type { MiddlewareHandler } from "hono";
import pLimit from "p-limit";
import { unavailable } from "../errors";

const READS_AT_ONCE = 8;

/**
 * Reads wait here instead of in the database's own queue. When a whole fleet reconnects and catches up, handshakes
 * and new messages then get ahead of it, and a read whose sender has given up costs nothing.
 */
export function queueReads(): MiddlewareHandler {
  const inTurn = pLimit(READS_AT_ONCE);
  return (c, next) => {
    if (c.req.method !== "GET") return next();
    return inTurn(() => (c.req.raw.signal.aborted ? Promise.reject(unavailable()) : next()));
  };
}
