import { findMatches } from "@pushtalk/protocol";

const leadCharacters = 40;

/** Puts a message on one line, and trims its start so that the first match is visible. */
export function snippetOf(body: string, query: string) {
  const text = body.replace(/\s+/g, " ");
  const start = findMatches(text, query)[0]?.start ?? 0;
  if (start <= leadCharacters) return text;
  const nextWord = text.indexOf(" ", start - leadCharacters) + 1;
  return `…${text.slice(nextWord > 0 ? Math.min(nextWord, start) : start)}`;
}
