import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { type Finished, repoRoot, run } from "./processes";

export const appDir = join(repoRoot, "apps/mobile");

export type Settings = Record<string, string | undefined>;

/** Changes with whatever an export writes into the app besides its source: settings and the app's config. */
export function configurationHash(settings: Settings): string {
  const inlined = Object.entries({ ...process.env, ...settings })
    .filter(([name]) => /^(EXPO_PUBLIC|GOOGLE_MAPS)_/.test(name))
    .sort(([a], [b]) => a.localeCompare(b));
  const files = readdirSync(appDir)
    .filter((name) => /^(app\.(json|config\.)|\.env)/.test(name))
    .sort()
    .map((name) => readFileSync(join(appDir, name), "utf8"));
  return Bun.hash(JSON.stringify([inlined, files])).toString(16);
}

export async function exportApp(platforms: string[], outputDir: string, settings: Settings = {}): Promise<Finished> {
  // Metro caches in TMPDIR, and would reuse modules that have old settings written into them.
  const cacheDir = join(repoRoot, ".cache/metro", configurationHash(settings));
  mkdirSync(cacheDir, { recursive: true });

  const flags = platforms.flatMap((platform) => ["--platform", platform]);
  // Hermes ships no bytecode compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") flags.push("--no-bytecode");

  return runExpo(["export", ...flags, "--output-dir", outputDir], appDir, { ...settings, TMPDIR: cacheDir });
}

export async function runExpo(args: string[], cwd: string, settings: Settings): Promise<Finished> {
  // Expo otherwise opens a socket toward the internet to learn this machine's address.
  const offline = (await run(["unshare", "-n", "true"])).exitCode === 0 ? ["unshare", "-n"] : [];
  return run([...offline, "expo", ...args], {
    cwd,
    env: { ...settings, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
}
