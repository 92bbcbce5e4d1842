import type { Message } from "@pushtalk/protocol";

const sharedHeadingMs = 5 * 60_000;

type LineSource = Pick<Message, "senderId" | "kind" | "createdAt">;

export interface ChatLine<Entry> {
  entry: Entry;
  /** A day separator is drawn above this line. */
  startsDay: boolean;
  /** This line shows its sender and time, because it does not continue the line above. */
  headed: boolean;
}

/** Parsed dates are cached, because each new page lays out thousands of lines again and parsing is the slow part. */
const moments = new WeakMap<LineSource, { ms: number; day: string }>();

function momentOf(entry: LineSource) {
  let moment = moments.get(entry);
  if (!moment) {
    const date = new Date(entry.createdAt);
    moment = { ms: date.getTime(), day: date.toDateString() };
    moments.set(entry, moment);
  }
  return moment;
}

export function chatLines<Entry extends LineSource>(
  entries: readonly Entry[],
  needsHeading?: (entry: Entry) => boolean,
): ChatLine<Entry>[] {
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = !previous || momentOf(previous).day !== momentOf(entry).day;
    return { entry, startsDay, headed: startsDay || !continues(previous, entry) || !!needsHeading?.(entry) };
  });
}

function continues(previous: LineSource, entry: LineSource) {
  return (
    previous.kind === "text" &&
    entry.kind === "text" &&
    // Deleted accounts all have a null id, so two such messages may be from different people.
    entry.senderId !== null &&
    entry.senderId === previous.senderId &&
    momentOf(entry).ms - momentOf(previous).ms <= sharedHeadingMs
  );
}
