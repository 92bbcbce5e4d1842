import { cpSync, symlinkSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { appDir, runExpo, type Settings } from "./expo";
import { repoRoot, run } from "./processes";

/** A developer's own keys and native projects, and what a prebuild does not read. */
const LEFT_OUT = /^(\.env|\.expo$|ios$|android$|node_modules$|src$|google-services\.json$|GoogleService-Info\.plist$)/;

/** Generates both native projects in `dir`, from a copy of the app with these settings and added files. */
export async function prebuildApp(dir: string, settings: Settings, files: Record<string, string> = {}) {
  cpSync(appDir, dir, { recursive: true, filter: (path) => !LEFT_OUT.test(relative(appDir, path)) });
  symlinkSync(join(repoRoot, "node_modules"), join(dir, "node_modules"));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, name), text);

  // Expo takes a relative path for a GitHub address.
  const template = join(repoRoot, "node_modules/expo/template.tgz");
  const { exitCode, output } = await runExpo(["prebuild", "--no-install", "--template", template], dir, settings);
  if (exitCode !== 0) throw new Error(output);
}

/** What Gradle or CocoaPods is told to link: Expo's modules with `resolve`, and all others with `react-native-config`. */
export async function autolinked(dir: string, command: "resolve" | "react-native-config", platform: string) {
  const { exitCode, output } = await run(["expo-modules-autolinking", command, "--platform", platform, "--json"], {
    cwd: dir,
  });
  if (exitCode !== 0) throw new Error(output);
  return JSON.parse(output) as unknown;
}
