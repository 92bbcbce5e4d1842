import { type GroupId, groupIdSchema, type MemberChange, memberChangeSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { dropIfFinal, syncJob } from "../connection/sync-job";
import type { Core } from "../core";

export type Switches = Omit<MemberChange, "role">;

const savedSchema = z.record(groupIdSchema, memberChangeSchema);

/** The user's own switches that the server has yet to get. They take effect on the device at once, offline too. */
export async function openUnsentSwitches(core: Core, onSent: () => void) {
  const { api, shelf, connection, userId } = core;
  const saved = (await shelf.read("switches", savedSchema)) ?? {};
  const unsent = new Map(Object.entries(saved) as [GroupId, Switches][]);
  const save = () => shelf.cache("switches", Object.fromEntries(unsent));

  const send = syncJob(core, async () => {
    for (const [id, switches] of unsent) {
      await api.groups[":id"].members[":userId"].$patch({ param: { id, userId }, json: switches }).catch(dropIfFinal);
      if (unsent.get(id) === switches) unsent.delete(id);
      save();
      onSent();
    }
  });
  connection.onCatchUp(() => void send());

  return {
    of: (id: GroupId) => unsent.get(id),

    /** The promise says whether the server has them yet. */
    add(id: GroupId, switches: Switches) {
      unsent.set(id, { ...unsent.get(id), ...switches });
      save();
      return send();
    },
  };
}
