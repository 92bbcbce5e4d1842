import type { GroupId } from "@pushtalk/protocol";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useAccount } from "@/client";
import { NotLoaded } from "@/features/connection/NotLoaded";
import { useAction } from "@/forms/useAction";
import { Button, EmptyState, Notice, space } from "@/ui";
import type { ChatLine } from "./chatLines";
import { MessageRow } from "./MessageRow";
import { useChatEntries, type ChatEntry } from "./useChatEntries";

export type MessageListHandle = FlashListRef<ChatLine<ChatEntry>>;

const fromTheBottom = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export function MessageList({ groupId, ref }: { groupId: GroupId; ref: Ref<MessageListHandle> }) {
  const { t } = useTranslation();
  const { chat, userId } = useAccount();
  const { lines, loaded, hasOlder } = useChatEntries(groupId);
  const older = useAction(() => chat.history.loadOlder(groupId));

  if (lines.length === 0) {
    if (!loaded) return <NotLoaded />;
    return <EmptyState icon={MessageCircle} title={t("chat.emptyTitle")} message={t("chat.emptyMessage")} />;
  }
  return (
    <FlashList
      ref={ref}
      data={lines}
      // The same key before and after the server has it, so that a row stays in place.
      keyExtractor={({ entry }) => `${entry.senderId} ${entry.clientId}`}
      getItemType={({ entry }) => entry.kind}
      renderItem={({ item, index }) => (
        <MessageRow
          {...item}
          showsDelivery={!!item.entry.unsent || (index === lines.length - 1 && item.entry.senderId === userId)}
        />
      )}
      maintainVisibleContentPosition={fromTheBottom}
      onStartReached={hasOlder && !older.error ? older.run : undefined}
      keyboardDismissMode={Platform.select({ ios: "interactive" })}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        hasOlder ? (
          <View style={styles.older}>
            {!!older.error && <Notice tone="error" message={older.error} />}
            <Button label={t("chat.loadOlder")} variant="link" busy={older.busy} onPress={older.run} />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  older: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
