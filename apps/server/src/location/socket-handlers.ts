import type { Devices } from "../devices/devices";
import { groupOf, type SocketHandlers } from "../devices/socket-handlers";
import type { FixWriter } from "./fix-writer";

export const locationSocketHandlers = ({ fixWriter, devices }: { fixWriter: FixWriter; devices: Devices }) =>
  ({
    fix: (socket, { sentAt, ...fix }) =>
      fixWriter.report(socket.data, groupOf(socket, fix.groupId).groupId, fix, sentAt),

    "map.watch"(socket, { on, groupId }) {
      devices.update(socket, {
        watchesMap: on,
        mapGroupId: on && groupId ? groupOf(socket, groupId).groupId : undefined,
      });
    },
  }) satisfies Partial<SocketHandlers>;
