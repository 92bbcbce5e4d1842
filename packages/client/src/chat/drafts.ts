import { type GroupId, groupIdSchema, type Quote, quoteSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Core } from "../core";
import type { Groups } from "../groups/groups";
import type { History } from "./history";
import { freshQuote } from "./timeline";

export interface Composition {
  text: string;
  replyTo: Quote | null;
}

export const BLANK_COMPOSITION: Composition = { text: "", replyTo: null };

const savedSchema = z.object({ groupId: groupIdSchema, text: z.string(), replyTo: quoteSchema.nullable() });

/** What the user has begun to write in each group. It outlives a restart. */
export async function openDrafts({ shelf }: Core, groups: Groups, history: History) {
  const saved = await shelf.readFolder("draft/", savedSchema);
  const store = createStore<Partial<Record<GroupId, Composition>>>(() =>
    Object.fromEntries(saved.map(({ groupId, ...composition }) => [groupId, composition])),
  );

  function change(groupId: GroupId, changes: Partial<Composition>) {
    const composition = { ...BLANK_COMPOSITION, ...store.getState()[groupId], ...changes };
    store.setState({ [groupId]: composition });
    if (composition.text || composition.replyTo) shelf.cache(`draft/${groupId}`, { groupId, ...composition });
    else void shelf.remove(`draft/${groupId}`);
  }

  groups.onGone((groupId) => change(groupId, BLANK_COMPOSITION));
  history.onChanged((groupId, messages) => {
    const quote = store.getState()[groupId]?.replyTo;
    const original = quote && messages.find(({ id }) => id === quote.id);
    if (original) change(groupId, { replyTo: freshQuote(quote, original) });
  });

  return { store, change };
}
