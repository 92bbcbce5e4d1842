import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/i18n/useFormat";
import { Avatar, size, space, Text, themedStyles } from "@/ui";
import type { ChatLine } from "./chatLines";
import { DaySeparator } from "./DaySeparator";
import { Delivery } from "./Delivery";
import type { ChatEntry } from "./useChatEntries";
import { useMessageText } from "./useMessageText";

interface MessageRowProps extends ChatLine<ChatEntry> {
  showsDelivery: boolean;
}

export const MessageRow = memo(function MessageRow({ entry, startsDay, headed, showsDelivery }: MessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { time } = useFormat();
  const { nameOf, bodyOf } = useMessageText();
  const announcement = entry.kind === "announcement";

  return (
    <View>
      {startsDay && <DaySeparator moment={entry.createdAt} />}
      {entry.system ? (
        <Text variant="caption" color="muted" centered style={styles.systemLine}>
          {bodyOf(entry)}
        </Text>
      ) : (
        <View testID="message" style={[styles.row, headed && styles.headed, announcement && styles.announcement]}>
          <View style={styles.gutter}>
            {headed && <Avatar name={nameOf(entry.senderName)} seed={entry.senderId} />}
          </View>
          <View style={styles.content}>
            {announcement && (
              <Text variant="tag" color="announcementText">
                {t("chat.announcement")}
              </Text>
            )}
            {headed && (
              <View style={styles.heading}>
                <Text variant="name" numberOfLines={1} style={styles.name}>
                  {nameOf(entry.senderName)}
                </Text>
                <Text variant="small" color="muted">
                  {time(entry.createdAt)}
                </Text>
              </View>
            )}
            <Text selectable color={entry.unsent || entry.deletedAt ? "muted" : "text"}>
              {bodyOf(entry)}
            </Text>
            {showsDelivery && <Delivery unsent={entry.unsent} />}
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", gap: 10, paddingHorizontal: space.lg, paddingVertical: 2 },
  headed: { paddingTop: 10 },
  announcement: { marginTop: space.sm, paddingBottom: 10, backgroundColor: colors.announcementPanel },
  gutter: { width: size.avatar, paddingTop: 2 },
  content: { flex: 1 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  name: { flexShrink: 1 },
  systemLine: { paddingHorizontal: space.xxl, paddingTop: space.sm, paddingBottom: 2 },
}));
