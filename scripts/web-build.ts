import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { parseEnv } from "node:util";
import { appDir, configurationHash, exportApp, type Settings } from "./expo";
import { type Finished, repoRoot } from "./processes";

const stamp = join(appDir, "dist/.source-hash");
const notSource = /^(\..*|node_modules|dist|ios|android|.*\.test\.tsx?)$/;

/** Exports the browser app into apps/mobile/dist, unless what is there was built from the same source and settings. */
export async function buildWebApp(settings: Settings = {}): Promise<Finished> {
  const hash = `${sourceHash()} ${configurationHash(settings)}`;
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return { exitCode: 0, output: "" };

  console.log("Building the browser app…");
  const finished = await exportApp(["web"], "dist", settings);
  if (finished.exitCode === 0) writeFileSync(stamp, hash);
  return finished;
}

/** The settings as the server will see them. Tests and benchmarks never read these files. */
export function settingsFromEnvFiles(): Settings {
  const files = [".env", ".env.local"].map((name) => join(repoRoot, name)).filter((path) => existsSync(path));
  return { ...parseEnv(files.map((path) => readFileSync(path, "utf8")).join("\n")), ...process.env };
}

function sourceHash() {
  const hasher = new Bun.CryptoHasher("sha256");
  const paths = [join(repoRoot, "bun.lock"), ...sourceFiles(appDir), ...sourceFiles(join(repoRoot, "packages"))];
  for (const path of paths.sort()) hasher.update(`\0${relative(repoRoot, path)}\0`).update(readFileSync(path));
  return hasher.digest("hex");
}

function sourceFiles(dir: string): string[] {
  return readdirSync(dir, { withFileTypes: true })
    .filter((entry) => !notSource.test(entry.name) && !entry.isSymbolicLink())
    .flatMap((entry) => (entry.isDirectory() ? sourceFiles(join(dir, entry.name)) : [join(dir, entry.name)]));
}
