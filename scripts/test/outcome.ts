import type { Finished } from "../processes";

export interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

export interface Outcome extends Counts {
  /** Shown if anything failed. */
  output: string;
  /** Set when the suite could not run. */
  enableWith?: string;
}

const none: Counts = { passed: 0, failed: 0, skipped: 0 };

/** A check is not a test: it adds nothing when it passes, and one failure when it does not. */
export function checkOutcome({ exitCode, output }: Finished): Outcome {
  return exitCode === 0 ? { ...none, output: "" } : { ...none, failed: 1, output };
}

/** A tool that exits with an error or leaves no report has failed, whatever it counted. */
export function testOutcome({ exitCode, output }: Finished, counts: Counts | undefined): Outcome {
  if (!counts) return { ...none, failed: 1, output: `${output}\nThe run ended without a report.` };
  const failed = Math.max(counts.failed, exitCode === 0 ? 0 : 1);
  return { ...counts, failed, output: failed > 0 ? output : "" };
}

export function skippedOutcome(enableWith: string, isCi = process.env.CI === "true"): Outcome {
  if (isCi) return { ...none, failed: 1, output: `Every suite must run in CI. To enable this one: ${enableWith}` };
  return { ...none, skipped: 1, output: "", enableWith };
}

export function combine(outcomes: Outcome[]): Outcome {
  const sum = (key: keyof Counts) => outcomes.reduce((total, outcome) => total + outcome[key], 0);
  const output = outcomes.map((outcome) => outcome.output).join("");
  return { passed: sum("passed"), failed: sum("failed"), skipped: sum("skipped"), output };
}

export function describeCounts({ passed, failed, skipped }: Counts): string {
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ""}`;
}
