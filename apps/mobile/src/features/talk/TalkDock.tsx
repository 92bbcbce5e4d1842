import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { IconButton, space } from "@/ui";
import { OnAirBar } from "./OnAirBar";
import { TalkNotices } from "./TalkNotices";

/** The foot of every screen but Talk: who is on air, and what became of a talk that ended meanwhile. */
export function TalkDock() {
  const navigation = useNavigation();
  return (
    <>
      <FreshNotice />
      <OnAirBar onOpen={() => navigation.navigate("Tabs", { screen: "Talk" }, { pop: true })} />
    </>
  );
}

/** What the Talk screen had already shown does not follow the user around. */
function FreshNotice() {
  const { t } = useTranslation();
  const { transmitter, unheard } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const unheardId = useStore(unheard, ({ sessionId }) => sessionId);
  const offline = useConnectionStatus() === "offline";
  const notice = transmission.phase === "idle" && transmission.notice?.type !== "sent" && transmission.notice;
  const news = unheardId ?? notice;
  const [seen, setSeen] = useState(news);
  const isFresh = !!news && news !== seen;

  if (!isFresh && !(transmission.phase === "talking" && offline)) return null;
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <TalkNotices />
      </View>
      {isFresh && <IconButton icon={X} label={t("common.close")} onPress={() => setSeen(news)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.sm },
  notice: { flex: 1 },
});
