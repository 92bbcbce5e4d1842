import type { FlashListRef } from "@shopify/flash-list";
import type { NativeScrollEvent } from "react-native";
import { size } from "@/ui";

/** This much of what came before stays in view above the row that the list goes to. It must be less than `ListTop`. */
export const contextPx = 80;
/** This near to the end counts as the end. */
const slackPx = 8;
/** While the list moves, a row is seen only if it is still on screen after this long. */
const glanceMs = 200;
/** New messages never push a row off the screen that was read more recently than this. */
const lingerMs = 1_000;

/** What the list holds at the moment. */
export interface Rows {
  count: number;
  /** The `seq` of the last message in or above a row. */
  seqAt(index: number): number;
  /** The row of the first message that is unread from this read position, or -1. */
  firstUnreadAfter(seq: number): number;
  readSeq: number;
  /** There are unread messages before the first row. */
  lacksUnread: boolean;
  hasNewer: boolean;
  focused: boolean;
  /** The app is in front. */
  visible: boolean;
}

export interface Place {
  /** The list does not follow new messages. */
  away: boolean;
  /** It has come past unread messages without showing them, so nothing is marked as read. */
  skipped: boolean;
}

interface Options {
  rows: Rows;
  /** The row at which the list starts. */
  startIndex: number;
  following: boolean;
  onSeen(seq: number): void;
  onMoved(place: Place): void;
}

type List = Pick<
  FlashListRef<unknown>,
  | "getLayout"
  | "getFirstItemOffset"
  | "getWindowSize"
  | "getChildContainerDimensions"
  | "getAbsoluteLastScrollOffset"
  | "computeVisibleIndices"
  | "scrollToOffset"
>;

/** Follows new messages as far as no unread one leaves the screen, and tells which have been seen. */
export function createReadingPlace({ rows, startIndex, following, ...tell }: Options) {
  let list: List | undefined;
  /** Rows up to this `seq` may be pushed off the screen. */
  let passedSeq = rows.readSeq;
  let skipped = hasUnreadAbove(startIndex);
  let lastEnd: number | undefined;
  let lastOffset = 0;
  let glancing = false;
  /** While it lands, the list scrolls by guesses, and may touch its end on the way. */
  let landed = false;
  if (skipped && !rows.lacksUnread) passedSeq = lastSeq();

  function lastSeq() {
    return rows.seqAt(rows.count - 1);
  }

  function hasUnreadAbove(index: number) {
    const first = rows.firstUnreadAfter(rows.readSeq);
    return rows.lacksUnread || (first >= 0 && first < index);
  }

  const report = () => tell.onMoved({ away: !following, skipped: skipped || rows.lacksUnread });

  function startFollowing() {
    following = true;
    passedSeq = Math.max(passedSeq, lastSeq());
    follow();
  }

  function markSeen(seq: number) {
    if (rows.visible && !skipped && !rows.lacksUnread) tell.onSeen(seq);
  }

  /** The list's measures, if it is drawn. All are offsets in its content. */
  function measure() {
    const drawn = list;
    const height = rows.focused && drawn?.getWindowSize().height;
    if (!drawn || !height) return undefined;
    const header = drawn.getFirstItemOffset();
    return {
      drawn,
      height,
      offset: drawn.getAbsoluteLastScrollOffset(),
      end: header + drawn.getChildContainerDimensions().height - height,
      topOf: (index: number) => header + (drawn.getLayout(index)?.y ?? Infinity),
      heightOf: (index: number) => drawn.getLayout(index)?.height ?? 0,
    };
  }

  function follow() {
    const view = measure();
    if (!view || !following) return;
    const { drawn, end, topOf } = view;
    const held = rows.firstUnreadAfter(passedSeq);
    const limit = held < 0 ? Infinity : topOf(held) - contextPx;
    // Only when the end has moved, or a slow scroll could never get away from it.
    if (end !== lastEnd) drawn.scrollToOffset({ offset: Math.min(limit, end + slackPx), animated: false });
    lastEnd = end;
    following = end <= limit && !rows.hasNewer;
    if (!following) report();
    // The heights of rows that have yet to be drawn are guesses.
    else if (drawn.getLayout(rows.count - 1)?.isHeightMeasured) markSeen(lastSeq());
  }

  function look() {
    const view = measure();
    if (!view) return undefined;
    const { drawn, height, offset, end, topOf, heightOf } = view;
    const atEnd = offset >= end - slackPx && !rows.hasNewer;
    // A row is seen once its last line is, and the button to the latest covers the bottom edge.
    const edge = offset + height - size.touch;
    const { startIndex: first, endIndex } = drawn.computeVisibleIndices();
    let last = atEnd ? rows.count - 1 : endIndex;
    while (!atEnd && last >= 0 && topOf(last) + heightOf(last) > edge) last--;
    return { atEnd, seenSeq: rows.seqAt(last), pastUnread: hasUnreadAbove(first) };
  }

  /** Looks twice and believes what held both times, since the offset lags while rows are being measured. */
  function glance() {
    const before = !glancing && look();
    if (!before) return;
    glancing = true;
    // Scroll events that are still due come before the frame.
    setTimeout(() => requestAnimationFrame(() => lookAgain(before)), glanceMs);
  }

  function lookAgain(before: NonNullable<ReturnType<typeof look>>) {
    glancing = false;
    const now = look();
    if (!now) return;
    landed = true;
    skipped &&= before.pastUnread || now.pastUnread;
    if (following) {
      if (!now.atEnd) lastEnd = undefined;
      follow();
    } else if (before.atEnd && now.atEnd) startFollowing();
    else markSeen(Math.min(before.seenSeq, now.seenSeq));
    report();
    if (JSON.stringify(now) !== JSON.stringify(before)) glance();
  }

  return {
    update(next: Rows) {
      const { readSeq } = next;
      if (readSeq > rows.readSeq) setTimeout(() => (passedSeq = Math.max(passedSeq, readSeq)), lingerMs);
      rows = next;
    },

    /** The list has measured and placed its rows. */
    laidOut(drawn: List | null) {
      list = drawn ?? undefined;
      follow();
      glance();
    },

    scrolled({ contentOffset: { y }, contentSize, layoutMeasurement }: NativeScrollEvent) {
      if (!rows.focused) return;
      if (following && y < lastOffset && contentSize.height - layoutMeasurement.height - y > slackPx) {
        following = false;
        report();
      } else if (!following && landed && look()?.atEnd) {
        startFollowing();
        report();
      }
      lastOffset = y;
      glance();
    },

    /** Something other than the list has changed, such as the app coming to the front. */
    glance,
    stop: () => void (list = undefined),
  };
}
