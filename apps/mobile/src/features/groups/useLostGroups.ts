import type { Group, GroupId } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";
import { failureOf } from "@/i18n/useErrorText";

const leaving = new Set<GroupId>();

/**
 * Gives the user's own way out of a group, which is no news to them. That holds while the question is on screen, since
 * a try that seemed to fail may only have lost its answer.
 */
export function useKnowingExit(groupId: GroupId, way: "leave" | "delete") {
  const { groups } = useAccount();
  useEffect(() => () => void leaving.delete(groupId), [groupId]);

  return async () => {
    leaving.add(groupId);
    await groups[way](groupId).catch(async (error: unknown) => {
      if (failureOf(error).code !== "not_found" || !(await groups.refresh())) throw error;
    });
  };
}

/** The groups that were taken from the user's list, until they have read about it or are back in. */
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
