import { type GroupId, groupIdSchema, type Member, memberSchema, type Role, type UserId } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { bodyOf } from "../connection/api";
import { syncJob } from "../connection/sync-job";
import type { Core } from "../core";
import type { Groups } from "./groups";

const savedSchema = z.object({ groupId: groupIdSchema, members: z.array(memberSchema) });

export type Members = Awaited<ReturnType<typeof openMembers>>;

/** The members of each group as last seen. Only the active group's are kept fresh. */
export async function openMembers(core: Core, groups: Groups) {
  const { api, shelf, connection } = core;
  const saved = await shelf.readFolder("members/", savedSchema);
  const store = createStore<Partial<Record<GroupId, Member[]>>>(() =>
    Object.fromEntries(saved.map(({ groupId, members }) => [groupId, members])),
  );

  const refresh = syncJob(core, async () => {
    const groupId = groups.active()?.id;
    if (!groupId) return;
    const { members } = await bodyOf(api.groups[":id"].members.$get({ param: { id: groupId } }));
    if (!groups.find(groupId)) return;
    store.setState({ [groupId]: members });
    shelf.cache(`members/${groupId}`, { groupId, members });
  });

  connection.onCatchUp(() => void refresh());
  connection.on("members.changed", () => void refresh());
  groups.onGone((groupId) => {
    store.setState({ [groupId]: undefined });
    void shelf.remove(`members/${groupId}`);
  });

  return {
    store,
    /** A screen that shows who is online calls this whenever the group's online count changes. */
    refresh,

    async setRole(id: GroupId, userId: UserId, role: Role) {
      await api.groups[":id"].members[":userId"].$patch({ param: { id, userId }, json: { role } });
      await refresh();
    },

    async remove(id: GroupId, userId: UserId) {
      await api.groups[":id"].members[":userId"].$delete({ param: { id, userId } });
      await refresh();
    },
  };
}
