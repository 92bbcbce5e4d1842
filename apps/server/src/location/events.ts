import { type EventHandlers, groupOf } from "../realtime/events";
import { placeInRooms } from "../realtime/rooms";

export const locationEvents = {
  fix: ({ fixWriter }, socket, { sentAt, ...fix }) =>
    fixWriter.report(socket.data.userId, groupOf(socket, fix.groupId).groupId, fix, sentAt),

  "map.watch"(_context, socket, { on }) {
    socket.data.watchesMap = on;
    placeInRooms(socket);
  },
} satisfies Partial<EventHandlers>;
