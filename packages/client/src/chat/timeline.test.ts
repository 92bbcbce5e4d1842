import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { mergeMessages, EMPTY_TIMELINE } from "./timeline";

const version = (rev, body) => ({ id: "a", seq: 1, rev, body, replyTo: null, replyToId: null });
const versions = [version(1, "first"), version(2, "edited"), version(3, "edited again")];

test("the newest revision of a message wins, in whatever order and however often they come", async () => {
  const arrivals = fc.shuffledSubarray([...versions, ...versions], { minLength: 6 });
  await fc.assert(
    fc.asyncProperty(arrivals, async (changes) => {
      const oneByOne = changes.reduce((timeline, change) => mergeMessages(timeline, [change]), EMPTY_TIMELINE);
      expect(oneByOne.messages).toEqual([versions[2]]);
      expect(mergeMessages(EMPTY_TIMELINE, changes).messages).toEqual([versions[2]]);
    }),
    { seed: 2027 },
  );
});
