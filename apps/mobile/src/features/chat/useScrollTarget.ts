import { covers, EMPTY_TIMELINE } from "@pushtalk/client";
import type { Group } from "@pushtalk/protocol";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { useAccount, useConnectionStatus } from "@/client";
import { failureOf, useErrorText } from "@/i18n/useErrorText";
import { showToast } from "@/ui";
import { useJumpRequest } from "./jumpRequest";

type Target =
  /** "unread" means the end if nothing is unread. While `seeking`, the first unread message has yet to be fetched. */
  { at: "unread"; seeking: boolean } | { at: "end" } | { at: "message"; seq: number };

/** Says where the list opens. Each new `count` remounts the list there. */
export type ScrollTarget = Target & { count: number };

const highlightMs = 2500;

/** Decides where a group's list opens, and handles its jump requests. */
export function useScrollTarget({ id: groupId, readSeq }: Group, hasUnread: boolean) {
  const { excerpts, history } = useAccount().chat;
  const errorText = useErrorText();
  const focused = useIsFocused();
  const online = useConnectionStatus() === "online";
  const timeline = useStore(history.store, (timelines) => timelines[groupId] ?? EMPTY_TIMELINE);
  const excerpt = useStore(excerpts.store, ({ excerpt }) => (excerpt?.groupId === groupId ? excerpt : null));
  const request = useJumpRequest(({ request }) => (request?.groupId === groupId ? request : undefined));

  const firstUnread: Target = {
    at: "unread",
    seeking: hasUnread && !request && !covers(excerpt ?? timeline, readSeq + 1),
  };
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>({ ...firstUnread, count: 0 });
  const [faded, setFaded] = useState<ScrollTarget>();
  const scrollTo = (target: Target) => setScrollTarget(({ count }) => ({ ...target, count: count + 1 }));

  // This is decided during rendering, so that the list is never drawn at a target that is out of date.
  const now = { focused, loaded: timeline.cursor !== null, fromSeq: timeline.fromSeq };
  const [before, setBefore] = useState({ ...now, shown: focused });
  if (before.focused !== now.focused || before.loaded !== now.loaded || before.fromSeq !== now.fromSeq) {
    const replaced = before.loaded !== now.loaded || (before.fromSeq < now.fromSeq && !excerpt);
    const opened = focused && !before.focused && !request && (hasUnread || !before.shown);
    setBefore({ ...now, shown: focused || (before.shown && !replaced) });
    if (replaced || opened) scrollTo(firstUnread);
  }

  const scrollOnceLoaded = (seq: number, target: Target) =>
    excerpts.reveal(groupId, seq).then((revealed) => revealed && scrollTo(target));
  const seekUnread = () => scrollOnceLoaded(readSeq + 1, { at: "unread", seeking: false });
  const showError = (error: unknown) => showToast(errorText(failureOf(error)));

  // A failure shows no error, because the list then shows the stored messages with a button that tries again.
  const seekQuietly = useEffectEvent(() => void (hasUnread && seekUnread().catch(() => {})));
  useEffect(() => {
    if (scrollTarget.at === "unread" && scrollTarget.seeking && focused && online) seekQuietly();
  }, [scrollTarget, focused, online]);

  useEffect(() => {
    if (!request || !focused) return;
    useJumpRequest.setState({ request: undefined });
    scrollOnceLoaded(request.seq, { at: "message", seq: request.seq }).catch(showError);
  });

  useEffect(() => {
    if (scrollTarget.at !== "message") return;
    const timer = setTimeout(() => setFaded(scrollTarget), highlightMs);
    return () => clearTimeout(timer);
  }, [scrollTarget]);

  useEffect(() => excerpts.close, [excerpts]);

  function scrollToEnd() {
    excerpts.close();
    scrollTo({ at: "end" });
  }

  return {
    scrollTarget,
    highlightedSeq: scrollTarget.at === "message" && faded !== scrollTarget ? scrollTarget.seq : undefined,
    scrollToEnd,
    scrollToUnread: () => (hasUnread ? void seekUnread().catch(showError) : scrollToEnd()),
  };
}
