import type { GroupId, UserId } from "@pushtalk/protocol";
import type { DeviceSocket, Io, SocketState } from "./types";

export const rooms = {
  user: (id: UserId) => `user:${id}`,
  /** Every device of every member. */
  group: (id: GroupId) => `group:${id}`,
  /** Of those, the ones with a screen on, which want live counts. */
  roster: (id: GroupId) => `roster:${id}`,
  admins: (id: GroupId) => `admins:${id}`,
  /** Devices whose active group it is. */
  channel: (id: GroupId) => `channel:${id}`,
  presence: (id: GroupId) => `presence:${id}`,
  map: (id: GroupId) => `map:${id}`,
  listeners: (id: GroupId) => `listeners:${id}`,
};

function roomsFor(state: SocketState, current: Set<string>) {
  const { userId, groups, activeGroupId, watchesPresence, watchesMap, mapGroupId = activeGroupId } = state;
  const wanted = [rooms.user(userId)];
  for (const [groupId, { role }] of groups) {
    if (role === "admin") wanted.push(rooms.admins(groupId));
    wanted.push(rooms.group(groupId));
    if (watchesPresence) wanted.push(rooms.roster(groupId));
    if (watchesMap && groupId === mapGroupId) wanted.push(rooms.map(groupId));
  }
  if (activeGroupId) {
    wanted.push(rooms.channel(activeGroupId));
    if (watchesPresence) wanted.push(rooms.presence(activeGroupId));
    if (current.has(rooms.listeners(activeGroupId))) wanted.push(rooms.listeners(activeGroupId));
  }
  return wanted;
}

/** Puts a socket in exactly the rooms that its state allows. */
export function placeInRooms(socket: DeviceSocket) {
  const wanted = roomsFor(socket.data, socket.rooms);
  for (const room of socket.rooms) if (room !== socket.id && !wanted.includes(room)) void socket.leave(room);
  void socket.join(wanted);
}

/** The groups that some socket on this node has active. */
export const activeGroupsHere = (io: Io) =>
  new Set([...io.sockets.sockets.values()].flatMap(({ data }) => data.activeGroupId ?? []));

/** The sockets of a room that are on this node. */
export function localSockets(io: Io, room: string): DeviceSocket[] {
  return Array.from(io.sockets.adapter.rooms.get(room) ?? []).flatMap((id) => io.sockets.sockets.get(id) ?? []);
}
