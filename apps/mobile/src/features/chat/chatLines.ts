import type { Message } from "@pushtalk/protocol";
import { isSameDay } from "date-fns/isSameDay";

const sharedHeadingMs = 5 * 60_000;

type Said = Pick<Message, "senderId" | "kind" | "createdAt">;

export interface ChatLine<Entry> {
  entry: Entry;
  /** A day separator stands above it. */
  startsDay: boolean;
  /** It shows its sender and time, and does not continue the line above. */
  headed: boolean;
}

export function chatLines<Entry extends Said>(
  entries: readonly Entry[],
  needsHeading?: (entry: Entry) => boolean,
): ChatLine<Entry>[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = !previous || !isSameDay(previous.createdAt, entry.createdAt);
    return { entry, startsDay, headed: startsDay || !continues(previous, entry) || !!needsHeading?.(entry) };
  });
}

function continues(previous: Said, entry: Said) {
  return (
    previous.kind === "text" &&
    entry.kind === "text" &&
    // Two deleted accounts may be two people.
    entry.senderId !== null &&
    entry.senderId === previous.senderId &&
    Date.parse(entry.createdAt) - Date.parse(previous.createdAt) <= sharedHeadingMs
  );
}
