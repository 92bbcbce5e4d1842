import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { findMatches, findMentions, packFrames, searchWordsOf, unpackFrames } from "./index";

const marked = (text, ranges) => ranges.map(({ start, end }) => text.slice(start, end));

test("search marks word beginnings, blind to case and accents", () => {
  const text = "Café di Jalan Merdeka, cafe\u0301teria; PENGIRIMAN tiba";
  expect(marked(text, findMatches(text, " CAFE  pengirim "))).toEqual(["Café", "cafe\u0301", "PENGIRIM"]);
  expect(findMatches(text, "deka")).toEqual([]);
});

test("search words hold nothing that an index would read as syntax", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) =>
      searchWordsOf(`${text} a'b:*&|!\\ ½`).every((word) => /^[\p{L}\p{N}]+$/u.test(word)),
    ),
    { seed: 1 },
  );
});

test("a mention is a whole name or a first name, in any case, and never part of an address", () => {
  const members = [
    { userId: "santoso", displayName: "Budi Santoso" },
    { userId: "hartono", displayName: "Budi Hartono" },
    { userId: "ani", displayName: "Ani" },
  ];
  const mentioned = (text) => findMentions(text, members).flatMap(({ userIds }) => userIds);
  expect(mentioned("@budi santoso, (@ANI)")).toEqual(["santoso", "ani"]);
  expect(mentioned("@Budi come in")).toEqual(["santoso", "hartono"]);
  expect(mentioned("post@ani.example @Anita @")).toEqual([]);
});

test("frames come out of a packet as they went in, and no other text throws", async () => {
  const frames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 400 }), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.property(frames, (sent) => expect(unpackFrames(packFrames(sent))).toEqual(sent)),
    { seed: 1 },
  );
  const anyText = fc.oneof(fc.base64String(), fc.string());
  await fc.assert(
    fc.property(anyText, (text) => (unpackFrames(text) ?? []).length <= 5),
    { seed: 1, numRuns: 2_000 },
  );
});
