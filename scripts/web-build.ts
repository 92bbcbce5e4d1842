import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join, relative } from "node:path";
import { parseEnv, promisify } from "node:util";
import { brotliCompress, constants, gzipSync } from "node:zlib";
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
  if (finished.exitCode !== 0) return finished;
  await precompress();
  writeFileSync(stamp, hash);
  return finished;
}

/** Once here, so that the server spends nothing on it between voice packets. */
async function precompress() {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  const files = [...new Bun.Glob("**/*.{js,css}").scanSync({ cwd: dirname(stamp), absolute: true })];
  await Promise.all(
    files.map(async (path) => {
      const content = readFileSync(path);
      writeFileSync(`${path}.gz`, gzipSync(content));
      writeFileSync(`${path}.br`, await promisify(brotliCompress)(content, { params }));
    }),
  );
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
