import { expect, test } from "bun:test";
import { checkOutcome, combine, describeCounts, skippedOutcome, testOutcome } from "./outcome";

const succeeded = { exitCode: 0, output: "" };
const crashed = { exitCode: 1, output: "crashed" };
const threePassed = { passed: 3, failed: 0, skipped: 0 };

test("a tool that crashes after its tests pass has failed", () => {
  expect(testOutcome(crashed, threePassed)).toMatchObject({ passed: 3, failed: 1, output: "crashed" });
});

test("a tool that leaves no report has failed", () => {
  expect(testOutcome(succeeded, undefined).failed).toBe(1);
});

test("a suite that cannot run is skipped, and fails in CI", () => {
  expect(skippedOutcome("install it", false)).toMatchObject({ failed: 0, skipped: 1, enableWith: "install it" });
  expect(skippedOutcome("install it", true)).toMatchObject({ failed: 1, skipped: 0 });
});

test("the closing line counts tests, and checks only when they fail", () => {
  const outcomes = [testOutcome(succeeded, threePassed), checkOutcome(succeeded), checkOutcome(crashed)];
  expect(describeCounts(combine(outcomes))).toBe("3 passed, 1 failed");
  expect(describeCounts(combine([...outcomes, skippedOutcome("", false)]))).toBe("3 passed, 1 failed, 1 skipped");
});
