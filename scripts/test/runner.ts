import { availableParallelism } from "node:os";
import { Interrupted } from "../processes";
import { provide } from "../programs";
import { checkOutcome, combine, describeCounts, type Outcome, skippedOutcome } from "./outcome";
import { type Suite, suites } from "./suites";

interface Job {
  suite: Suite;
  run: () => Promise<Outcome>;
}

/** Runs the named suites, or all of them, and resolves to the exit code. */
export async function runTests(names: string[]): Promise<number> {
  const known = suites.map((suite) => suite.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown !== undefined) {
    console.error(`There is no suite "${unknown}". Choose from: ${known.join(", ")}`);
    return 2;
  }

  // One at a time and before any suite, since apt-get allows no second run.
  const jobs: Job[] = [];
  for (const suite of suites) if (names.length === 0 || names.includes(suite.name)) jobs.push(await prepare(suite));

  // Most suites use more than one core themselves.
  const lanes = Math.ceil(availableParallelism() * 0.75);
  const shared = jobs.filter(({ suite }) => !suite.alone);
  const alone = jobs.filter(({ suite }) => suite.alone);
  const total = combine([...(await runJobs(shared, lanes)), ...(await runJobs(alone, 1))]);

  console.log(describeCounts(total));
  return total.failed > 0 ? 1 : 0;
}

async function prepare(suite: Suite): Promise<Job> {
  const paths: string[] = [];
  for (const program of suite.needs ?? []) {
    const found = await provide(program);
    if ("enableWith" in found) return { suite, run: async () => skippedOutcome(found.enableWith) };
    paths.push(found.path);
  }
  return { suite, run: () => suite.run(...paths) };
}

async function runJobs(jobs: Job[], lanes: number): Promise<Outcome[]> {
  const queue = jobs.values();
  const outcomes: Outcome[] = [];
  const runLane = async () => {
    for (const job of queue) outcomes.push(await runAndPrint(job));
  };
  // After an interruption, every lane cleans up before we leave.
  const results = await Promise.allSettled(Array.from({ length: lanes }, runLane));
  for (const result of results) if (result.status === "rejected") throw result.reason;
  return outcomes;
}

async function runAndPrint({ suite, run }: Job): Promise<Outcome> {
  const startedAtMs = performance.now();
  const outcome = await run().catch((error: unknown) => {
    if (error instanceof Interrupted) throw error;
    return checkOutcome({ exitCode: 1, output: Bun.inspect(error) });
  });
  const seconds = ((performance.now() - startedAtMs) / 1000).toFixed(1);

  if (outcome.failed > 0) console.log(`\n--- ${suite.name} ---\n${outcome.output.trim()}\n`);
  console.log(`${suite.name.padEnd(9)} ${verdict(outcome)} (${seconds} s)`);
  return outcome;
}

function verdict({ passed, failed, skipped, enableWith }: Outcome) {
  if (enableWith !== undefined) return `skipped. To enable it: ${enableWith}`;
  if (failed > 0) return `FAILED: ${failed} of ${passed + failed}`;
  return `ok${passed > 0 ? `: ${passed} tests` : ""}${skipped > 0 ? `, ${skipped} skipped` : ""}`;
}
