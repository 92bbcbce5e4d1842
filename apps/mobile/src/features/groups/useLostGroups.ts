import type { Group, GroupId } from "@pushtalk/protocol";
import { useEffect, useState } from "react";
import { useAccount } from "@/client";

const leaving = new Set<GroupId>();

/** Runs the user's own way out of a group, which is no news to them. */
export async function leaveKnowingly(groupId: GroupId, leave: () => Promise<void>) {
  leaving.add(groupId);
  await leave().finally(() => leaving.delete(groupId));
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
