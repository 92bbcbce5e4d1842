import { CHAT_LIMITS, type Group, type Message, type MessagePage, quoteOf, type UserId } from "@pushtalk/protocol";

/** A run of a group's history with no holes in it, oldest first. */
export interface Stretch {
  messages: Message[];
  /** The `seq` range that is complete. From 0 means from the very start, and up to null means up to now. */
  fromSeq: number;
  toSeq: number | null;
}

/** The stretch that reaches up to now. */
export interface Timeline extends Stretch {
  /** Every change up to this `rev` is in it. Null until the first page has come. */
  cursor: number | null;
}

export const EMPTY_TIMELINE: Timeline = { messages: [], fromSeq: 0, toSeq: null, cursor: null };

function withQuote(message: Message, latest: Message["replyTo"] | undefined): Message {
  return message.replyTo && latest && latest.rev > message.replyTo.rev
    ? { ...message, replyTo: quoteOf(latest) }
    : message;
}

/** Takes in new or changed messages, in any order and any number of times. Those out of range still mend quotes. */
export function absorb<Target extends Stretch>(stretch: Target, changes: readonly Message[]): Target {
  const byId = new Map(stretch.messages.map((message) => [message.id, message]));
  for (const change of changes) {
    const known = byId.get(change.id);
    if (!known || change.rev > known.rev) byId.set(change.id, withQuote(change, known?.replyTo));
    else byId.set(change.id, withQuote(known, change.replyTo));
  }
  const messages = [...byId.values()]
    .filter(({ seq }) => seq >= stretch.fromSeq && seq <= (stretch.toSeq ?? Infinity))
    .map((message) => (message.replyToId ? withQuote(message, byId.get(message.replyToId)) : message))
    .sort((a, b) => a.seq - b.seq);
  return { ...stretch, messages };
}

/** Extends a stretch backwards with the page that ends where it begins. */
export function withOlderPage<Target extends Stretch>(stretch: Target, page: MessagePage): Target {
  return absorb({ ...stretch, fromSeq: page.hasMore ? (page.messages[0]?.seq ?? 0) : 0 }, page.messages);
}

/** Starts again from the newest page, keeping only what has arrived since that was read. */
export function restartFrom(timeline: Timeline, page: MessagePage): Timeline {
  const messages = timeline.messages.filter((message) => message.rev > page.rev);
  return withOlderPage({ ...EMPTY_TIMELINE, messages, cursor: page.rev }, page);
}

export function keepNewest(timeline: Timeline, count: number): Timeline {
  const messages = timeline.messages.slice(-count);
  const [oldest] = messages;
  return oldest && messages.length < timeline.messages.length
    ? { ...timeline, messages, fromSeq: oldest.seq }
    : timeline;
}

export const isUnread = (message: Message, readSeq: number, userId: UserId) =>
  message.seq > readSeq && message.senderId !== userId && message.kind !== "system" && !message.deletedAt;

const isLoaded = (timeline: Timeline | undefined): timeline is Timeline =>
  timeline !== undefined && timeline.cursor !== null;

/** Counted on the device, so that it follows live messages and reading, offline too. */
export function unreadCountOf(group: Group, timeline: Timeline | undefined, userId: UserId) {
  if (!isLoaded(timeline)) return group.unreadCount;
  const counted = timeline.messages.filter((message) => isUnread(message, group.readSeq, userId)).length;
  const reachesReadPosition = timeline.fromSeq <= group.readSeq + 1;
  return Math.min(reachesReadPosition ? counted : Math.max(counted, group.unreadCount), CHAT_LIMITS.unreadCount);
}

export function lastMessageOf(group: Group, timeline: Timeline | undefined) {
  if (!isLoaded(timeline)) return group.lastMessage;
  return timeline.messages.filter((message) => !message.deletedAt).at(-1) ?? null;
}
