import type { Message } from "@pushtalk/protocol";
import type { Core } from "../context";
import { rooms } from "../realtime/rooms";

/** Call only after the commit. */
export function publishMessage({ io }: Pick<Core, "io">, message: Message) {
  io.to(rooms.group(message.groupId)).emit("msg", message);
}
