import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { z } from "zod";
import { emailSchema, messageBodySchema, newGroupSchema, registrationSchema } from "./index";

const { displayName } = registrationSchema.shape;
const textFields = [messageBodySchema, displayName, newGroupSchema.shape.name];
const problemOf = (schema, text) => schema.safeParse(text).error?.issues[0].message;

const BLANKS = Array.from(
  "\u200b\u200c\u200d\u2060\u00ad\u034f\u180e\u2800\u3164\u115f\u1160\uffa0\ufe0f\ufffc\u{e0041}",
);

test("text that shows nothing is refused, as a message and as a name", async () => {
  const blank = fc.constantFrom(...BLANKS, "\u0301", "\u20e3", "\u0085");
  await fc.assert(
    fc.property(fc.array(blank, { minLength: 1 }), fc.constantFrom("", " ", "\n", "\u00a0"), (blanks, between) => {
      for (const field of textFields) expect(problemOf(field, blanks.join(between))).toBe("text_invisible");
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(problemOf(messageBodySchema, " \n")).toBe("message_length");
});

test("invisible characters do not make up a name's least length", () => {
  expect(problemOf(displayName, "A \u200b\u3164")).toBe("display_name_length");
});

test.each(["👨‍👩‍👧", "❤️", "1️⃣", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "می\u200cروم", "e\u0301", "की", "⠓⠀⠊", "."])("%s stays as it was typed", (text) => {
  expect(messageBodySchema.parse(text)).toBe(text);
  for (const field of textFields) expect(field.parse(`Ani ${text}`)).toBe(`Ani ${text}`);
});

test("nobody can take the name that marks a deleted account, however it is disguised", async () => {
  const filler = fc.constantFrom("", " ", "\u0301", "-", ...BLANKS);
  const disguise = fc.array(fc.tuple(fc.boolean(), filler), { minLength: 17, maxLength: 17 });
  await fc.assert(
    fc.property(
      fc.constantFrom("deleted user", "pengguna terhapus", "ｄｅｌｅｔｅｄuser"),
      disguise,
      (name, changes) => {
        const letters = Array.from(
          name,
          (letter, at) => (changes[at][0] ? letter.toUpperCase() : letter) + changes[at][1],
        );
        expect(problemOf(displayName, letters.join(""))).toBe("display_name_reserved");
      },
    ),
    { seed: 1 },
  );
  expect(displayName.parse("\u202eresu deteleD")).toBe("resu deteleD");
  expect(problemOf(displayName, "Pengguna Baru")).toBeUndefined();
});

test.each([
  "r&d@example.com",
  "o'neil@example.com",
  "james'@example.com",
  "a=b/c#d@mail.example.co.id",
  "ani@xn--bcher-kva.xn--p1ai",
])("%s is an email address, also when pasted with invisible characters", (email) => {
  expect(emailSchema.parse(` \u202a${email.toUpperCase()}\u200b `)).toBe(email);
});

test.each([
  "a@example.com,b@example.com",
  "a,b@example.com",
  "a;b@example.com",
  "a b@example.com",
  "Ani <a@example.com>",
  '"a@other.com"@example.com',
  "a(b)@example.com",
  "=?utf-8?q?a=40other.com?=@example.com",
  "a..b@example.com",
  ".a@example.com",
  "a@example",
  "a@127.0.0.1",
])("%s is not one email address", (email) => {
  expect(problemOf(emailSchema, email)).toBe("email_invalid");
});

test("every address that an account may have had from the first release still logs in", async () => {
  const address = fc.stringMatching(/^[a-z0-9_'+.-]{1,6}@[a-z0-9-]{1,3}\.([a-z0-9-]{1,3}\.)?[a-z]{2,3}$/);
  await fc.assert(
    fc.property(address, (email) => !z.regexes.email.test(email) || emailSchema.parse(email) === email),
    { seed: 1, numRuns: 2_000 },
  );
});
