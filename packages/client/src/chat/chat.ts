import { CHAT_LIMITS, type GroupId, type Message, messageEditSchema, parseOrRefuse } from "@pushtalk/protocol";
import { bodyOf } from "../connection/api";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { Members } from "../groups/members";
import { openDrafts } from "./drafts";
import { createExcerpts } from "./excerpt";
import { fetchPage } from "./group-sync";
import { openHistory } from "./history";
import { createOutbox } from "./outbox";
import { followReading } from "./reading";
import { followTyping } from "./typing";

export type MessageKey = Pick<Message, "groupId" | "id">;

export const paramOf = ({ groupId, id }: MessageKey) => ({ param: { id: groupId, messageId: id } });

export async function openChat(core: Core, groups: Groups, members: Members) {
  const history = await openHistory(core, groups);
  const drafts = await openDrafts(core, groups, history);
  const calls = core.api.groups[":id"].messages[":messageId"];
  members.onFetched(history.renameSenders);

  return {
    history,
    outbox: createOutbox(core, history),
    drafts,
    typing: followTyping(core, history),
    excerpts: createExcerpts(core, history),
    markRead: followReading(core, groups, history),

    async edit(message: MessageKey, body: string) {
      history.receive(
        await bodyOf(calls.$patch({ ...paramOf(message), json: parseOrRefuse(messageEditSchema, { body }) })),
      );
    },

    /** For an announcement, this withdraws it. */
    delete: async (message: MessageKey) => history.receive(await bodyOf(calls.$delete(paramOf(message)))),
    unpin: async (message: MessageKey) => history.receive(await bodyOf(calls.pin.$delete(paramOf(message)))),

    /** Newest first. For the next page, pass the `seq` of the last result. */
    search: (groupId: GroupId, query: string, before?: number) =>
      fetchPage(core, groupId, { q: query.slice(0, CHAT_LIMITS.searchLength), before }),

    close: history.close,
  };
}
