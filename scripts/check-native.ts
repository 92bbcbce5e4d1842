// Compiles the phones' Opus module on this machine and holds its codec to the WebAssembly one.
import { $ } from "bun";
import { join } from "node:path";
import { autolinkingChecks } from "../packages/opus/check/autolinking";
import { buildModule, MissingToolError } from "../packages/opus/check/build";
import { contractChecks, roundTripChecks, sameSettingsChecks } from "../packages/opus/check/contract";
import type { Checks } from "../packages/opus/check/contract";
import { loadProbe } from "../packages/opus/check/probe";
import { openDecoder, openEncoder } from "../packages/opus/src";
import { decoderOn, encoderOn } from "../packages/opus/src/module-codec";

const SKIPPED_EXIT_CODE = 77;
const rootDir = join(import.meta.dir, "..");
const counts = { passed: 0, failed: 0 };

function pass(name: string): void {
  counts.passed++;
  console.log(`ok    ${name}`);
}

function fail(name: string, error: unknown): void {
  counts.failed++;
  const reason = error instanceof $.ShellError ? `${error.text()}${error.stderr.toString()}` : String(error);
  console.log(`FAIL  ${name}\n${reason}`);
}

function run(group: string, checks: Checks): void {
  for (const [name, check] of Object.entries(checks)) {
    try {
      check();
      pass(`${group}: ${name}`);
    } catch (error) {
      fail(`${group}: ${name}`, error);
    }
  }
}

try {
  const module = loadProbe(await buildModule(join(rootDir, ".cache/native")));
  pass("the module compiles against its generated spec and React Native's headers");
  run("native", contractChecks(encoderOn(module), decoderOn(module)));
  run("native to WebAssembly", roundTripChecks(encoderOn(module), await openDecoder()));
  run("WebAssembly to native", roundTripChecks(await openEncoder(), decoderOn(module)));
  run("both encoders", sameSettingsChecks(encoderOn(module), await openEncoder()));
  run("autolinking", await autolinkingChecks(join(rootDir, "apps/mobile")));
} catch (error) {
  if (error instanceof MissingToolError) {
    console.log(`Skipped the native check, as ${error.message}`);
    process.exit(SKIPPED_EXIT_CODE);
  }
  fail("building and linking the module", error);
}

console.log(`${counts.passed} passed, ${counts.failed} failed`);
process.exit(counts.failed === 0 ? 0 : 1);
