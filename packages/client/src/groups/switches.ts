import type { GroupId, MemberChange } from "@pushtalk/protocol";
import type { Payload } from "../actions/kinds";
import type { Caller, AccountContext } from "../context";

export type Switches = Omit<MemberChange, "role">;

export const sendSwitch = ({ api, userId }: Caller, { groupId, name, on }: Payload<"switch">) =>
  api.groups[":id"].members[":userId"].$patch({ param: { id: groupId, userId }, json: { [name]: on } });

/** Queues the user's own switches for the server. They apply on the device at once, so they work offline. */
export function queueSwitches(context: AccountContext) {
  const queue = context.actions.register("switch", (change) => sendSwitch(context, change));

  return {
    onChanged: queue.onChanged,
    forgetGroup: (id: GroupId) => queue.removeWhere(({ groupId }) => groupId === id),

    of(id: GroupId): Switches {
      const ofGroup = queue.list().filter(({ payload }) => payload.groupId === id);
      return Object.fromEntries(ofGroup.map(({ payload }) => [payload.name, payload.on]));
    },

    submit: (groupId: GroupId, switches: Switches) =>
      queue.submit(...Object.entries(switches).map(([name, on]) => ({ groupId, name: name as keyof Switches, on }))),
  };
}
