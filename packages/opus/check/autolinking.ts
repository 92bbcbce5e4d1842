import { $ } from "bun";
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import manifest from "../package.json";
import type { Checks } from "./contract";

/** Asks Expo's autolinking what the app's Gradle and CocoaPods builds ask it. */
export async function autolinkingChecks(appDir: string): Promise<Checks> {
  const cli = Bun.resolveSync("expo-modules-autolinking/bin/expo-modules-autolinking.js", appDir);
  const linkedOn = async (platform: string) => {
    const config = await $`node ${cli} react-native-config --json --platform ${platform}`.cwd(appDir).json();
    return config.dependencies[manifest.name]?.platforms[platform];
  };
  const [android, ios] = await Promise.all([linkedOn("android"), linkedOn("ios")]);
  return {
    "Android links it as a pure C++ module": () => {
      assert.equal(android?.isPureCxxDependency, true);
      assert.equal(android.libraryName, manifest.codegenConfig.name);
      assert.ok(existsSync(android.cxxModuleCMakeListsPath));
      assert.ok(existsSync(join(import.meta.dir, `../cpp/${android.cxxModuleHeaderName}.h`)));
    },
    "iOS links its pod": () => assert.match(ios?.podspecPath, /PushTalkOpus\.podspec$/),
  };
}
