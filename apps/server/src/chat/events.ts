import { createTurns } from "@pushtalk/protocol";
import { markDelivered } from "../announcements/receipts";
import { type EventHandlers, groupOf } from "../realtime/events";
import { rooms } from "../realtime/rooms";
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

  "msg.typing"({ io }, socket, named) {
    const { groupId } = groupOf(socket, named?.groupId);
    const { userId, displayName } = socket.data;
    io.to(rooms.presence(groupId)).except(rooms.user(userId)).emit("msg.typing", { groupId, userId, displayName });
  },

  "msg.delivered": (context, socket, { messageIds }) => markDelivered(context, socket.data.userId, messageIds),
} satisfies Partial<EventHandlers>;
