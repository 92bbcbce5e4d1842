import { type GroupId, type Quote, quoteSchema } from "@pushtalk/protocol";
import { z } from "zod";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import { openPerGroup } from "../groups/per-group";
import type { History } from "./history";
import { freshQuote } from "./timeline";

interface Composition {
  text: string;
  replyTo: Quote | null;
}

export const BLANK_COMPOSITION: Composition = { text: "", replyTo: null };

/** What the user has begun to write in each group. It outlives a restart. */
export async function openDrafts(core: Core, groups: Groups, history: History) {
  const drafts = await openPerGroup(core, groups, {
    folder: "draft/",
    savedSchema: z.object({ text: z.string(), replyTo: quoteSchema.nullable() }),
    toSaved: (composition: Composition) => composition,
    fromSaved: (composition) => composition,
  });

  function change(groupId: GroupId, changes: Partial<Composition>) {
    const composition = { ...BLANK_COMPOSITION, ...drafts.get(groupId), ...changes };
    if (composition.text || composition.replyTo) drafts.set(groupId, composition);
    else drafts.forget(groupId);
  }

  history.onChanged((groupId, messages) => {
    const quote = drafts.get(groupId)?.replyTo;
    const original = quote && messages.find(({ id }) => id === quote.id);
    if (original) change(groupId, { replyTo: freshQuote(quote, original) });
  });

  return { store: drafts.store, change };
}
