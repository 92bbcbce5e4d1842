import { createTurns } from "@pushtalk/protocol";
import { type EventHandlers, groupOf } from "../realtime/events";
import type { DeviceSocket } from "../realtime/types";
import { markRead, sendMessage } from "./service";

// A sender need not wait for one acknowledgement before the next message, and the order still holds.
const inTurn = createTurns<DeviceSocket>();

export const chatEvents = {
  "msg.send": (context, socket, draft) =>
    inTurn(socket, async () => {
      const { userId, displayName } = socket.data;
      const { groupId, role } = groupOf(socket, draft.groupId);
      return { message: await sendMessage(context, { groupId, userId, displayName, role }, draft) };
    }),

  "msg.read": (context, socket, { groupId, seq }) =>
    markRead(context, groupOf(socket, groupId).groupId, socket.data.userId, seq),
} satisfies Partial<EventHandlers>;
