import type { Server, ServerWebSocket } from "bun";
import type { Io } from "./types";

interface Audience {
  rooms: Set<string>;
  except?: Set<string>;
}

/** The two steps of every local broadcast, in the plain adapter and the Redis one alike. Socket.IO keeps them private. */
interface AdapterSteps {
  _encode(packet: unknown, options: unknown): unknown[];
  apply(audience: Audience, deliver: unknown): void;
}

/** Engine.IO's mark for a message. */
const MESSAGE = "4";

/** Rooms of a whole group. A socket's own room and a user's are too small to be worth a topic. */
const isTopic = (room: string) => room.includes(":") && !room.startsWith("user:");

/**
 * Lets Bun write a room's event to all its sockets in native code, which is most of what voice costs.
 * Each room is mirrored as one of Bun's topics. Bun keeps a socket's published and direct messages in order.
 */
export function fanOutNatively(io: Io, server: Pick<Server<unknown>, "publish">) {
  const { adapter, sockets } = io.sockets;
  const steps = adapter as unknown as AdapterSteps;
  const [encode, apply] = [steps._encode.bind(adapter), steps.apply.bind(adapter)];
  let justEncoded: unknown[] = [];

  const webSocketOf = (id: string) =>
    (sockets.get(id)?.conn.transport as unknown as { socket: ServerWebSocket } | undefined)?.socket;

  adapter.on("join-room", (room: string, id: string) => isTopic(room) && webSocketOf(id)?.subscribe(room));
  adapter.on("leave-room", (room: string, id: string) => isTopic(room) && webSocketOf(id)?.unsubscribe(room));

  function publish(room: string, text: string, except: Iterable<string>) {
    const excepted = [...except].flatMap((other) => [...(adapter.rooms.get(other) ?? [])]);
    const steppedOut = excepted.filter((id) => adapter.rooms.get(room)?.has(id)).map(webSocketOf);
    for (const webSocket of steppedOut) webSocket?.unsubscribe(room);
    server.publish(room, MESSAGE + text);
    for (const webSocket of steppedOut) webSocket?.subscribe(room);
  }

  steps._encode = (packet, options) => (justEncoded = encode(packet, options));
  steps.apply = (audience, deliver) => {
    const [text, ...attachments] = justEncoded;
    const [room = "", ...otherRooms] = audience.rooms;
    justEncoded = [];
    const isPlain = typeof text === "string" && attachments.length + otherRooms.length === 0;
    if (isPlain && isTopic(room)) publish(room, text, audience.except ?? []);
    else apply(audience, deliver);
  };
}
