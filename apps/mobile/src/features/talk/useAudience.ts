import { audienceOf, type TalkEntry } from "@pushtalk/client";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** Who has and has not heard one of the user's own talks. Those who have left the group since still count, unnamed. */
export function useAudience(entry: TalkEntry) {
  const { t } = useTranslation();
  const members = useStore(useAccount().members.store, (byGroup) => byGroup[entry.talk.groupId]);
  const { heard, notHeard } = audienceOf(entry, members ?? []);
  const { heardBy, recipientCount: total = heardBy.length + notHeard.length } = entry.talk;
  return {
    heard: { members: heard, count: heardBy.length },
    notHeard: { members: notHeard, count: total - heardBy.length },
    words: t("talk.heardBy", { heard: heardBy.length, total }),
  };
}
