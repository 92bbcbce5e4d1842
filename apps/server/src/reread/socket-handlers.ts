import { ANSWER_TAG_HEADER, deltaBetween, READS_PER_REREAD, type RereadAnswer } from "@pushtalk/protocol";
import type { SocketHandlers } from "../devices/socket-handlers";
import type { DeviceSocket } from "../devices/state";
import { isRereadable, type RecentAnswers } from "./answers";

/** Past this, a compressed answer on a connection of its own is smaller, and does not hold up talk on the socket. */
const LARGEST_DELTA_LENGTH = 8_000;

export type CallApi = (path: string, init: RequestInit) => Response | Promise<Response>;

/**
 * Answers a read that the device has made before with only what has changed. Each read goes through the HTTP route
 * itself, so its guards and rate limit apply, and its answer is as fresh.
 */
export function rereadSocketHandlers(answers: RecentAnswers, callApi: CallApi) {
  const readers = new WeakMap<DeviceSocket, { init: RequestInit; underWay: number }>();

  function addReader(socket: DeviceSocket) {
    const gone = new AbortController();
    socket.once("disconnect", () => gone.abort());
    const headers = { Authorization: `Bearer ${socket.handshake.auth.token}` };
    const reader = { init: { headers, signal: gone.signal }, underWay: 0 };
    readers.set(socket, reader);
    return reader;
  }

  async function reread(path: string, heldTag: string, init: RequestInit): Promise<RereadAnswer> {
    const response = await callApi(path, init);
    const tag = response.headers.get(ANSWER_TAG_HEADER);
    if (!tag) return "fetch";
    if (tag === heldTag) return "same";
    // A delta from nothing holds the whole answer, and so fits whatever the device has.
    const [held, text] = [answers.textOf(heldTag) ?? "", await response.text()];
    if (text.length - held.length > LARGEST_DELTA_LENGTH) return "fetch";
    const delta = deltaBetween(held, text);
    return delta.length > LARGEST_DELTA_LENGTH ? "fetch" : { tag, delta };
  }

  return {
    async reread(socket, { reads }) {
      const reader = readers.get(socket) ?? addReader(socket);
      const answered = reads.map(async ([path, tag]) => {
        if (!isRereadable(path) || reader.underWay >= READS_PER_REREAD) return "fetch" as const;
        reader.underWay++;
        return reread(path, tag, reader.init).finally(() => reader.underWay--);
      });
      return { answers: await Promise.all(answered) };
    },
  } satisfies Partial<SocketHandlers>;
}
