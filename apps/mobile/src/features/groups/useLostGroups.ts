import type { Group, GroupId } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { failureOf } from "@/i18n/useErrorText";

const leaving = new Set<GroupId>();

/**
 * Returns an action that leaves or deletes a group without the "no longer in" notice. The notice stays suppressed while
 * the confirmation is open, because an attempt that seemed to fail may only have lost its reply.
 */
export function useExitGroup(groupId: GroupId, kind: "leave" | "delete") {
  const { groups } = useAccount();
  useEffect(() => () => void leaving.delete(groupId), [groupId]);

  return async () => {
    leaving.add(groupId);
    await groups[kind](groupId).catch(async (error: unknown) => {
      if (failureOf(error).code !== "not_found" || !(await groups.refresh())) throw error;
    });
  };
}

/** Lists the groups that the user has lost, until they dismiss the notice or join again. */
export function useLostGroups() {
  const { groups } = useAccount();
  const [lost, setLost] = useState<Group[]>([]);

  useEffect(
    () =>
      groups.store.subscribe(({ list }, before) => {
        const isGone = ({ id }: Group) => !list.some((group) => group.id === id) && !leaving.has(id);
        if (list.length !== before.list.length || before.list.some(isGone))
          setLost((known) => [...known, ...before.list].filter(isGone));
      }),
    [groups],
  );

  return { names: lost.map(({ name }) => name), dismiss: () => setLost([]) };
}
