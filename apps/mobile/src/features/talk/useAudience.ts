import { audienceOf, type TalkEntry } from "@pushtalk/client";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/client";

/** Who has and has not heard one of the user's own talks. */
export function useAudience(entry: TalkEntry) {
  const { t } = useTranslation();
  const members = useStore(useAccount().members.store, (byGroup) => byGroup[entry.talk.groupId]);
  const { heard, notHeard } = audienceOf(entry, members ?? []);
  return { heard, notHeard, words: t("talk.heardBy", { heard: heard.length, total: heard.length + notHeard.length }) };
}
