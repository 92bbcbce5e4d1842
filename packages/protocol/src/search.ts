export interface TextRange {
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** Words are cut to this length, because an index cannot hold longer ones and only their beginnings are matched. */
const LONGEST_WORD = 48;

const fold = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
const foldWord = (word: string) => Array.from(fold(word)).slice(0, LONGEST_WORD).join("");

/** Gives the distinct words of a text, ignoring case and accents. They hold only letters and digits. */
export const searchWordsOf = (text: string) => [...new Set((text.match(WORD) ?? []).map(foldWord))].filter(Boolean);

/** Gives the word beginnings in `text` that a search for `query` finds. */
export function findMatches(text: string, query: string): TextRange[] {
  const wanted = searchWordsOf(query).sort((a, b) => b.length - a.length);
  return Array.from(text.matchAll(WORD)).flatMap(({ 0: word, index: start }) => {
    const match = wanted.find((beginning) => foldWord(word).startsWith(beginning));
    if (!match) return [];
    let matched = "";
    // The match ends at the next letter beyond the query, so that it includes a trailing accent.
    for (const character of word) {
      if (fold(matched).length >= match.length && fold(character)) break;
      matched += character;
    }
    return [{ start, end: start + matched.length }];
  });
}
