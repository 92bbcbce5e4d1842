import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { IconButton, space } from "@/ui";
import { TalkNotices } from "./TalkNotices";

/** A talk's notice where it takes room from something else. `onlyNew` leaves out what an earlier screen has shown. */
export function ClosableNotice({ onlyNew = false }: { onlyNew?: boolean }) {
  const { t } = useTranslation();
  const { transmitter, unheard } = useAccount().talk;
  const transmission = useStore(transmitter.store);
  const unheardId = useStore(unheard, ({ sessionId }) => sessionId);
  const offline = useConnectionStatus() === "offline";
  const notice = transmission.phase === "idle" && transmission.notice?.type !== "sent" && transmission.notice;
  const news = unheardId ?? notice;
  const [seen, setSeen] = useState(onlyNew && news);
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
