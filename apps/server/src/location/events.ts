import { type EventHandlers, groupOf } from "../realtime/events";
import { placeInRooms } from "../realtime/rooms";

export const locationEvents = {
  fix: ({ fixWriter }, socket, { sentAt, ...fix }) =>
    fixWriter.report(socket.data, groupOf(socket, fix.groupId).groupId, fix, sentAt),

  "map.watch"(_context, socket, { on, groupId }) {
    socket.data.mapGroupId = on && groupId ? groupOf(socket, groupId).groupId : undefined;
    socket.data.watchesMap = on;
    placeInRooms(socket);
  },
} satisfies Partial<EventHandlers>;
