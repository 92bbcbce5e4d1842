import type { Member } from "@pushtalk/protocol";

const MOST_SUGGESTIONS = 4;
const BEGUN_MENTION = /(?:^|[^\p{L}\p{N}])@([^@\n]*)$/u;

/** Finds the caret by comparing the two texts, because selection events come in a different order on each platform. */
export function caretAfterChange(before: string, after: string) {
  let kept = 0;
  while (kept < Math.min(before.length, after.length) && before.at(-1 - kept) === after.at(-1 - kept)) kept++;
  return after.length - kept;
}

/** Finds the people who have a word in their name that begins with the text between the "@" and the caret. */
export function suggestMentions<Person extends Pick<Member, "displayName">>(
  text: string,
  caret: number,
  people: readonly Person[],
) {
  const begun = BEGUN_MENTION.exec(text.slice(0, caret))?.[1];
  if (begun === undefined) return [];
  const before = text.slice(0, caret - begun.length);
  const after = text.slice(caret).replace(/^ /, "");
  return people
    .filter(({ displayName }) => ` ${displayName}`.toLowerCase().includes(` ${begun.toLowerCase()}`))
    .slice(0, MOST_SUGGESTIONS)
    .map((person) => ({ person, completed: `${before}${person.displayName} ${after}` }));
}
