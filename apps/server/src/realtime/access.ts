import { createTurns } from "@pushtalk/protocol";
import { eq, type SQL } from "drizzle-orm";
import { logins, users } from "../accounts/tables";
import { hashToken } from "../accounts/tokens";
import type { Core } from "../context";
import { isAnyOf } from "../db/columns";
import type { Database } from "../db/database";
import { groups, memberships } from "../groups/tables";
import { localSockets, placeInRooms, rooms } from "./rooms";
import type { Access, AccessChange, DeviceSocket } from "./types";

async function readAccess(db: Database, whichLogins: SQL) {
  const rows = await db
    .select({
      loginId: logins.id,
      userId: users.id,
      displayName: users.displayName,
      role: memberships.role,
      group: { id: groups.id, audioQuality: groups.audioQuality, allowEmergency: groups.allowEmergency },
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(whichLogins);

  const byLogin = new Map<string, Access>();
  for (const { role, group, ...who } of rows) {
    const access = byLogin.get(who.loginId) ?? { ...who, groups: new Map() };
    if (role && group) access.groups.set(group.id, { ...group, role });
    byLogin.set(who.loginId, access);
  }
  return byLogin;
}

export type AccessKeeper = ReturnType<typeof createAccessKeeper>;

/** Keeps each socket's copy of its rights true to the database. */
export function createAccessKeeper({ db, io, log, peers }: Core) {
  const inTurn = createTurns<"refresh">();
  let round = 0;

  function grant(socket: DeviceSocket, access: Access | undefined) {
    if (!socket.connected) return;
    if (!access) return void socket.disconnect(true);
    const { activeGroupId } = socket.data;
    Object.assign(socket.data, access);
    if (activeGroupId && !access.groups.has(activeGroupId)) socket.data.activeGroupId = null;
    placeInRooms(socket);
  }

  // One at a time, so that an older reading never replaces a newer one.
  const refresh = (sockets: DeviceSocket[]) =>
    inTurn("refresh", async () => {
      if (sockets.length === 0) return;
      try {
        const loginIds = sockets.map((socket) => socket.data.loginId);
        const byLogin = await readAccess(db, isAnyOf(logins.id, loginIds));
        for (const socket of sockets) grant(socket, byLogin.get(socket.data.loginId));
      } catch (error) {
        log.warn({ error }, "dropping sockets whose rights cannot be checked");
        for (const socket of sockets) socket.conn.close();
      }
    });

  function refreshHere(change: AccessChange) {
    round++;
    if ("everyone" in change) return refresh([...io.sockets.sockets.values()]);
    return refresh(localSockets(io, "userId" in change ? rooms.user(change.userId) : rooms.group(change.groupId)));
  }

  peers.answer("accessChanged", refreshHere);

  return {
    async forToken(token: string) {
      const accessRound = round;
      const [access] = (await readAccess(db, eq(logins.tokenHash, hashToken(token)))).values();
      return access && { ...access, accessRound };
    },

    admit(socket: DeviceSocket) {
      placeInRooms(socket);
      // A change made during the handshake could not find this socket in any room.
      if (socket.data.accessRound !== round) void refresh([socket]);
    },

    /** Call after the commit. Once it settles, the sockets on every node have their new rights. */
    async changed(change: AccessChange) {
      // Others first: that also lets events sent just before, which pass through Redis, reach this node's sockets.
      await peers.ask("accessChanged", change);
      await refreshHere(change);
    },
  };
}
