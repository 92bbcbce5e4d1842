import type { JSONReport } from "@playwright/test/reporter";
import type { Counts } from "./outcome";

export function readJunit(xml: string): Counts | undefined {
  const totals = /<testsuites [^>]*>/.exec(xml)?.[0];
  if (!totals) return undefined;
  const count = (attribute: string) => Number(new RegExp(` ${attribute}="(\\d+)"`).exec(totals)?.[1] ?? 0);
  const failed = count("failures");
  const skipped = count("skipped");
  return { passed: count("tests") - failed - skipped, failed, skipped };
}

type JestReport = Record<`num${"Passed" | "Failed" | "Pending" | "Todo"}Tests` | "numRuntimeErrorTestSuites", number>;

export function readJest(json: string): Counts {
  const report = JSON.parse(json) as JestReport;
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests + report.numTodoTests,
  };
}

/** A test that passed only on a retry counts as failed. */
export function readPlaywright(json: string): Counts {
  const { stats, errors } = JSON.parse(json) as JSONReport;
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky + errors.length, skipped: stats.skipped };
}

export function readClosingLine(output: string): Counts | undefined {
  const line = [...output.matchAll(/^(\d+) passed, (\d+) failed/gm)].at(-1);
  return line && { passed: Number(line[1]), failed: Number(line[2]), skipped: 0 };
}
