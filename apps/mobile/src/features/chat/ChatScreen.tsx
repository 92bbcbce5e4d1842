import { useTranslation } from "react-i18next";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { Conversation } from "./Conversation";
import { SearchPill } from "./search/SearchPill";

export function ChatScreen() {
  const { t } = useTranslation();
  return (
    <ActiveGroupScreen title={t("tabs.Chat")} actions={<SearchPill />}>
      {(group) => <Conversation group={group} />}
    </ActiveGroupScreen>
  );
}
