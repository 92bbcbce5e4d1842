import assert from "node:assert/strict";
import type { Message, MessagePage } from "@pushtalk/protocol";
import { until } from "@pushtalk/testing/wait";
import { keepDoing, type Member } from "./crew";
import { PATIENCE_MS } from "./units";

const MOST_WAITING = 5;

export const unsentOf = ({ account }: Member) => account.chat.outbox.store.getState().entries;

export function write(member: Member, padding = "") {
  const body = `Pallet ${member.written.length}${padding}`;
  member.written.push(body);
  return member.account.chat.outbox.send(member.groupId, { body });
}

/** Everyone writes, until the returned function is called. */
export const keepWriting = (cleanup: AsyncDisposableStack, crew: readonly Member[], pauseMs = 150) =>
  keepDoing(cleanup, pauseMs, () => {
    for (const member of crew) if (unsentOf(member).length < MOST_WAITING) void write(member);
  });

export const acknowledgedCount = (crew: readonly Member[]) =>
  crew.reduce((total, member) => total + member.written.length - unsentOf(member).length, 0);

async function historyOf({ person, groupId }: Member) {
  const messages: Message[] = [];
  for (let hasMore = true; hasMore;) {
    const after = messages.at(-1)?.seq ?? 0;
    const page = await person.must<MessagePage>("GET", `/groups/${groupId}/messages?limit=200&after=${after}`);
    messages.push(...page.messages);
    hasMore = page.hasMore;
  }
  return messages;
}

/**
 * Once the outboxes are empty, the server must have each message once and in its sender's order,
 * and each device must come to show the same by itself. Gives the number of messages.
 */
export async function assertWholeChat(crew: readonly [Member, ...Member[]]) {
  await until(() => acknowledgedCount(crew) === crew.flatMap(({ written }) => written).length, PATIENCE_MS);
  const history = await historyOf(crew[0]);
  for (const { person, written, account, groupId } of crew) {
    const own = history.filter(({ senderId, kind }) => senderId === person.id && kind === "text");
    assert.deepEqual(
      own.map(({ body }) => body),
      written,
    );

    const timeline = () => account.chat.history.timelineOf(groupId);
    await until(() => timeline().cursor === history.at(-1)?.rev, PATIENCE_MS);
    const { messages, fromSeq } = timeline();
    assert.deepEqual(
      messages.map(({ id }) => id),
      history.filter(({ seq }) => seq >= fromSeq).map(({ id }) => id),
    );
  }
  return acknowledgedCount(crew);
}
