import type { AudioQuality, ClientEvent, GroupId, Role, ServerEvents, UserId } from "@pushtalk/protocol";
import type { Server, Socket } from "socket.io";

export interface GroupAccess {
  role: Role;
  audioQuality: AudioQuality;
  allowEmergency: boolean;
}

/** Who a socket is and what it may do, kept beside it so that voice needs no database. */
export interface Access {
  loginId: string;
  userId: UserId;
  displayName: string;
  groups: Map<GroupId, GroupAccess>;
}

export interface SocketState extends Access {
  /** The group whose voice, presence and fixes it gets. */
  activeGroupId: GroupId | null;
  watchesPresence: boolean;
  watchesMap: boolean;
  /** The group whose fixes it has asked for, in place of the active group's. */
  mapGroupId?: GroupId;
  /** Which round of access changes it had seen when its access was read. */
  accessRound: number;
}

/** Whose access may have changed. */
export type AccessChange = { userId: UserId } | { groupId: GroupId } | { everyone: true };

type NodeEvents = Record<string, (question: unknown, reply: (answer: unknown) => void) => void>;

type UnparsedEvents = Record<ClientEvent, (...args: unknown[]) => void>;

export type Io = Server<UnparsedEvents, ServerEvents, NodeEvents, SocketState>;
export type DeviceSocket = Socket<UnparsedEvents, ServerEvents, NodeEvents, SocketState>;
