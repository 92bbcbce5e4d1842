import { isUnread, unreadCountOf } from "@pushtalk/client";
import type { Group } from "@pushtalk/protocol";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, type NativeScrollEvent, Platform } from "react-native";
import { useStore } from "zustand";
import { useAccount } from "@/client";
import { NotLoaded } from "@/features/connection/NotLoaded";
import { useAction } from "@/forms/useAction";
import { useBackButton } from "@/navigation/useBackButton";
import { EmptyState } from "@/ui";
import type { ChatLine } from "./chatLines";
import { JumpToLatest } from "./JumpToLatest";
import { ListTop } from "./ListTop";
import { LoadMore } from "./LoadMore";
import { MessageRow } from "./MessageRow";
import { useChatEntries, type ChatEntry } from "./useChatEntries";
import { useJump } from "./useJump";
import { useReading } from "./useReading";

export interface MessageListHandle {
  showLatest(): void;
}

/** As a share of the list's height: this near to the end, it follows new messages. */
const followingRange = 0.2;
const anchored = { startRenderingFromBottom: true, animateAutoScrollToBottom: false };
const following = { ...anchored, autoscrollToBottomThreshold: followingRange };
/** Every row that is drawn is drawn twice more when an older page comes, so fewer than a browser's default. */
const drawDistance = 300;
/** Leaves some of what came before in view. */
const landingParams = { viewOffset: -120 };

// The same key before and after the server has it, so that a row stays in place.
const keyOf = ({ entry }: ChatLine<ChatEntry>) => `${entry.senderId} ${entry.clientId}`;
const typeOf = ({ entry, headed }: ChatLine<ChatEntry>) => `${entry.kind} ${headed}`;

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement: { height } }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y - height <= height * followingRange;

export function MessageList({ group, ref }: { group: Group; ref: Ref<MessageListHandle> }) {
  const { t } = useTranslation();
  const { chat, userId } = useAccount();
  const list = useRef<FlashListRef<ChatLine<ChatEntry>>>(null);
  const { lines, loaded, inExcerpt, fromSeq, hasOlder, hasNewer, loadOlder, loadNewer } = useChatEntries(group.id);
  const { landing, highlightedSeq, landOnLatest } = useJump(group.id);
  useBackButton(inExcerpt, landOnLatest);
  const [awayOn, setAwayOn] = useState<typeof landing>();
  const atLatest = !hasNewer && awayOn !== landing;
  const newAfterSeq = useReading(group.id, atLatest);
  const unreadCount = useStore(chat.history.store, (all) => unreadCountOf(group, all[group.id], userId));
  const older = useAction(loadOlder);
  const newer = useAction(loadNewer);

  const showLatest = () => (atLatest && !inExcerpt ? list.current?.scrollToEnd({ animated: false }) : landOnLatest());
  useImperativeHandle(ref, () => ({ showLatest }));

  // A banner, the on-air bar or the keyboard takes its room from the bottom, where the newest message is.
  const height = useRef(0);
  function keepLatestInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (atLatest && layout.height < height.current) list.current?.scrollToEnd({ animated: false });
    height.current = layout.height;
  }

  const [first] = lines;
  if (!first) {
    if (!loaded) return <NotLoaded />;
    return <EmptyState icon={MessageCircle} title={t("chat.emptyTitle")} message={t("chat.emptyMessage")} />;
  }

  const landingIndex = lines.findIndex(({ entry }) => !entry.unsent && entry.seq === landing.seq);
  // No divider while its place is on a page that has yet to load.
  const firstNew =
    newAfterSeq !== undefined &&
    newAfterSeq + 1 >= fromSeq &&
    lines.find(({ entry }) => !entry.unsent && isUnread(entry, newAfterSeq, userId));
  return (
    <>
      <FlashList
        // A jump starts the list afresh at its target, so that the rows between need not be measured.
        key={landing.count}
        ref={list}
        testID="messages"
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={drawDistance}
        renderItem={({ item, index }) => (
          <MessageRow
            {...item}
            startsNew={item === firstNew}
            highlighted={!item.entry.unsent && item.entry.seq === highlightedSeq}
            showsDelivery={
              !!item.entry.unsent || (!hasNewer && index === lines.length - 1 && item.entry.senderId === userId)
            }
          />
        )}
        {...(landingIndex >= 0 && { initialScrollIndex: landingIndex, initialScrollIndexParams: landingParams })}
        maintainVisibleContentPosition={hasNewer ? anchored : following}
        onLayout={keepLatestInView}
        onScroll={({ nativeEvent }) => setAwayOn(isAtEnd(nativeEvent) ? undefined : landing)}
        onStartReached={hasOlder && !older.error ? older.run : undefined}
        onStartReachedThreshold={1}
        onEndReached={hasNewer && !newer.error && !newer.busy ? newer.run : undefined}
        keyboardDismissMode={Platform.select({ ios: "interactive" })}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ListTop older={hasOlder ? older : undefined} moment={first.entry.createdAt} />}
        ListFooterComponent={hasNewer ? <LoadMore label={t("chat.loadNewer")} action={newer} /> : null}
      />
      {!atLatest && <JumpToLatest unreadCount={unreadCount} onPress={showLatest} />}
    </>
  );
}
