import { afterAll, expect, test } from "bun:test";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseTrace, readDrives, seededDrive, steadyDrive } from "./trace";

const folder = mkdtempSync(join(tmpdir(), "push-talk-traces-"));
afterAll(() => rmSync(folder, { recursive: true }));
const files = { "road.down": "5\n9\n", "road.up": "7\n", both: "3\n", "half.up": "1\n" };
for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
const read = (...names) => readDrives(names.map((name) => join(folder, name)));

const gapsOf = (trace) => trace.map((atMs, index) => atMs - (trace[index - 1] ?? 0));

test("a trace may have blank lines, stray spaces and repeated times", () => {
  expect(parseTrace("0\r\n 4 \n\n4\n10", "a")).toEqual([0, 4, 4, 10]);
});

test.each([
  ["1\n2.5\n", 'a.up, line 2: "2.5" is not a time'],
  ["# Drives\n", 'a.up, line 1: "# Drives" is not a time'],
  ["9\n\n8\n", "a.up, line 3: 8 is earlier"],
  ["", "a.up has no time after 0"],
  ["0\n0\n", "a.up has no time after 0"],
])("the bad trace %j is refused with its place", (text, message) => {
  expect(() => parseTrace(text, "a.up")).toThrow(message);
});

test("a drive is named by either file, both or their stem", () => {
  for (const names of [["road.up"], ["road.down", "road.up"], ["road"]])
    expect(read(...names)).toEqual([{ name: "road", down: [5, 9], up: [7] }]);
  expect(read("both")).toEqual([{ name: "both", down: [3], up: [3] }]);
});

test("a missing file is named", () => {
  expect(() => read("half.up")).toThrow(`There is no trace file ${join(folder, "half.down")}`);
  expect(() => read("absent")).toThrow(`There is no trace file ${join(folder, "absent")}`);
});

test("a steady drive has a gap only at its outage", () => {
  const { up } = steadyDrive("tunnel", 10_000, [{ fromMs: 2_000, toMs: 5_000 }]);
  expect(gapsOf(up).filter((gapMs) => gapMs > 7)).toEqual([3_007]);
});

test("a seed always makes the same valid drive, with outages", () => {
  const { up, down } = seededDrive(1, 60_000);
  expect(seededDrive(1, 60_000).up).toEqual(up);
  expect(seededDrive(2, 60_000).up).not.toEqual(up);
  expect(parseTrace(down.join("\n"), "seed").at(-1)).toBe(60_000);
  expect(Math.max(...gapsOf(down))).toBeGreaterThan(1_000);
});
