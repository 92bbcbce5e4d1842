import { useTranslation } from "react-i18next";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { BroadcastBanner } from "./BroadcastBanner";
import { RecentTalks } from "./RecentTalks";
import { TalkControls } from "./TalkControls";
import { TalkOptions } from "./TalkOptions";

export function TalkScreen() {
  const { t } = useTranslation();
  return (
    <ActiveGroupScreen title={t("tabs.Talk")} actions={<TalkOptions />}>
      {(group) => (
        <>
          <BroadcastBanner />
          <RecentTalks groupId={group.id} />
          <TalkControls group={group} />
        </>
      )}
    </ActiveGroupScreen>
  );
}
