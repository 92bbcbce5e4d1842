import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useActiveGroup } from "@/client";
import { ProfileScreen } from "@/features/accounts/ProfileScreen";
import { Conversation } from "@/features/chat/Conversation";
import { SearchPill } from "@/features/chat/search/SearchPill";
import { ActiveGroupScreen } from "@/features/groups/ActiveGroupScreen";
import { GroupsScreen } from "@/features/groups/GroupsScreen";
import { GroupMap } from "@/features/location/GroupMap";
import { BroadcastBanner } from "@/features/talk/BroadcastBanner";
import { RecentTalks } from "@/features/talk/RecentTalks";
import { TalkStrip } from "@/features/talk/TalkControls";
import { TalkOptions } from "@/features/talk/TalkOptions";
import { themedStyles } from "@/ui";
import { StackScene } from "./StackScene";

/** Replaces the tabs on a wide screen, where Map, Talk and Chat all fit at once. */
export function WideLayout({ tab }: { tab: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasGroup = !!useActiveGroup();

  if (tab === "Profile") {
    return (
      <StackScene>
        <ProfileScreen />
      </StackScene>
    );
  }
  if (!hasGroup) return <GroupsScreen />;
  return (
    <ActiveGroupScreen
      title={t("tabs.Map")}
      actions={
        <>
          <SearchPill />
          <TalkOptions />
        </>
      }
    >
      {(group) => (
        <SafeAreaView edges={["bottom"]} style={styles.panes}>
          <View style={styles.fill}>
            <View style={styles.fill}>
              <GroupMap group={group} />
            </View>
            <View style={styles.recentTalks}>
              <RecentTalks groupId={group.id} />
            </View>
          </View>
          <View style={styles.chat}>
            <BroadcastBanner />
            <Conversation group={group} />
            <TalkStrip group={group} />
          </View>
        </SafeAreaView>
      )}
    </ActiveGroupScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  recentTalks: { height: "22%", borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  chat: {
    width: "42%",
    minWidth: 340,
    maxWidth: 560,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
