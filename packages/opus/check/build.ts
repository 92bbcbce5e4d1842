import { $ } from "bun";
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { dirname, join } from "node:path";
import manifest from "../package.json";

const packageDir = join(import.meta.dir, "..");
const dependencyDir = (name: string) => dirname(Bun.resolveSync(`${name}/package.json`, packageDir));
const reactNativeDir = dependencyDir("react-native");

// React Native's headers include folly's and glog's, and those include the rest.
const HEADER_PACKAGES = [
  "folly=2026.01.19.00",
  "glog=0.7.1",
  "gflags=2.2.2",
  "fmt=12.1.0",
  "double-conversion=3.4.0",
  "libboost-headers=1.88.0",
];

/** Its message names the command that provides the tool. */
export class MissingToolError extends Error {}

/** Generates the module's spec and compiles it. Returns the path of the library that probe.ts loads. */
export async function buildModule(cacheDir: string): Promise<string> {
  if (!["c++", "make", "cmake"].every((tool) => Bun.which(tool))) {
    throw new MissingToolError("it needs a C++ compiler, make and CMake: apt-get install g++ make cmake");
  }
  const [thirdPartyDir, codegenDir] = await Promise.all([fetchHeaders(cacheDir), generateSpec(cacheDir)]);
  const buildDir = join(cacheDir, "build");
  await $`cmake -S ${import.meta.dir} -B ${buildDir} -DREACT_NATIVE_DIR=${reactNativeDir} -DTHIRD_PARTY_DIR=${thirdPartyDir} -DCODEGEN_DIR=${codegenDir}`.quiet();
  await $`cmake --build ${buildDir} --parallel ${availableParallelism()}`.quiet();
  return join(buildDir, "codec_probe.so");
}

async function fetchHeaders(cacheDir: string): Promise<string> {
  const prefix = join(cacheDir, "headers");
  const doneMarker = join(prefix, `done-${Bun.hash(HEADER_PACKAGES.join())}`);
  if (existsSync(doneMarker)) return prefix;
  if (!Bun.which("micromamba")) {
    throw new MissingToolError("it needs micromamba for folly's headers: conda install -c conda-forge micromamba");
  }
  const downloadsDir = join(cacheDir, "downloads");
  const create = ["micromamba", "create", "--yes", "--no-deps", "--root-prefix", downloadsDir, "--prefix", prefix];
  const command = [...create, "--override-channels", "--channel", "conda-forge", ...HEADER_PACKAGES];
  const { exitCode } = await $`${command}`.quiet().nothrow();
  if (exitCode !== 0) throw new MissingToolError(`folly's headers could not be fetched: ${command.join(" ")}`);
  await $`rm -rf ${downloadsDir}`;
  await Bun.write(doneMarker, "");
  return prefix;
}

/** The two commands that React Native's Gradle plugin runs for a pure C++ module. */
async function generateSpec(cacheDir: string): Promise<string> {
  const { name, jsSrcsDir, android } = manifest.codegenConfig;
  const outputDir = join(cacheDir, "codegen");
  const schemaPath = join(outputDir, "schema.json");
  const combine = join(dependencyDir("@react-native/codegen"), "lib/cli/combine/combine-js-to-schema-cli.js");
  const generate = join(reactNativeDir, "scripts/generate-specs-cli.js");
  await $`mkdir -p ${outputDir}`;
  await $`node ${combine} --platform android ${schemaPath} ${join(packageDir, jsSrcsDir)}`.quiet();
  await $`node ${generate} --platform android --schemaPath ${schemaPath} --outputDir ${outputDir} --libraryName ${name} --javaPackageName ${android.javaPackageName}`.quiet();
  return outputDir;
}
