import type { Message } from "@pushtalk/protocol";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** Gives an admin an announcement's live receipts and a sentence that counts them. It is undefined until they load. */
export function useReceipts({ groupId, id, needsAck }: Message) {
  const { t } = useTranslation();
  const { receipts } = useAccount().announcements;
  const people = useStore(receipts.store, (all) => all[id]);
  useEffect(() => receipts.watch({ groupId, id }), [receipts, groupId, id]);

  if (!people) return undefined;
  const done = people.filter((person) => (needsAck ? person.acknowledgedAt : person.deliveredAt)).length;
  const tally = t(needsAck ? "announcements.ackTally" : "announcements.deliveryTally", { done, all: people.length });
  return { people, tally, share: people.length > 0 ? done / people.length : 1 };
}
