import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const root = join(import.meta.dir, "..");

/** Tests and browsers have these, so only a phone would show the fault. Hermes lacks them, or gained them only lately. */
const NOT_ON_PHONES = [
  /\.(toSorted|fromAsync|withResolvers|groupBy|isWellFormed|toWellFormed|getOrInsert\w*|(to|from)(Base64|Hex))\(/,
  /\.(symmetricDifference|difference|isSubsetOf|isSupersetOf|isDisjointFrom)\(/,
  /\.(keys|values|entries)\(\)\.(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)\(/,
  /\b(Iterator\.\w|Promise\.try|RegExp\.escape|Error\.isError|Math\.sumPrecise|Temporal\.\w|Symbol\.(asyncD|d)ispose)/,
  /\bIntl\.(?!Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)\w/,
  /\b(WebAssembly|crypto|Buffer|Bun)\.\w/,
];
/** Tests, web twins and the files that only those import. */
const NEVER_ON_A_PHONE = /\.(test|web)\.|\/testing\/|\/canvas\/(googleTiles|LeafletMap)\./;

test("the code that phones run uses no built-in that Hermes may lack", () => {
  const paths = ["packages/protocol", "packages/client", "apps/mobile"]
    .flatMap((workspace) => [...new Bun.Glob(`${workspace}/src/**/*.{ts,tsx}`).scanSync(root)])
    .filter((path) => !NEVER_ON_A_PHONE.test(path));
  const uses = paths.flatMap((path) => {
    const source = readFileSync(join(root, path), "utf8").replace(/\n\s*\./g, ".");
    return NOT_ON_PHONES.flatMap((pattern) => source.match(pattern)?.[0] ?? []).map((use) => `${path}: ${use}`);
  });
  expect(paths).toContain("packages/client/src/client.ts");
  expect(uses).toEqual([]);
});
