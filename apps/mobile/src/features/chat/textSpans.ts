import { findMentions, type Member, type TextRange, type UserId } from "@pushtalk/protocol";

export interface Mark extends TextRange {
  kind: "link" | "mention" | "mentionOfMe" | "match";
}

// Invisible characters end a link, so that none can disguise where it leads.
const LINK = /\bhttps?:\/\/[\p{L}\p{N}[][^\s<>"\p{C}\p{Extended_Pictographic}]*/giu;

/** Trims from a link the punctuation that belongs to the sentence around it. */
function trimLink(link: string): string {
  const closesOwnBracket = link.endsWith(")") && link.split("(").length >= link.split(")").length;
  return /[.,:;!?')\]]$/.test(link) && !closesOwnBracket ? trimLink(link.slice(0, -1)) : link;
}

export function marksOf(text: string, members: readonly Pick<Member, "userId" | "displayName">[], me: UserId): Mark[] {
  const links = Array.from(text.matchAll(LINK), ({ 0: link, index: start }): Mark => ({
    kind: "link",
    start,
    end: start + trimLink(link).length,
  }));
  const mentions = (text.includes("@") ? findMentions(text, members) : []).map(({ start, end, userIds }): Mark => ({
    kind: userIds.includes(me) ? "mentionOfMe" : "mention",
    start,
    end,
  }));
  return [...links, ...mentions].sort((a, b) => a.start - b.start);
}

/** Cuts a text at its marks, which come in order. A mark that starts inside another is left out. */
export function spansOf(text: string, marks: readonly Mark[]) {
  const spans: { text: string; kind?: Mark["kind"] }[] = [];
  let done = 0;
  for (const { start, end, kind } of marks) {
    if (start < done) continue;
    spans.push({ text: text.slice(done, start) }, { text: text.slice(start, end), kind });
    done = end;
  }
  return [...spans, { text: text.slice(done) }].filter((span) => span.text);
}
