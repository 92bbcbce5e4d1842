// Runs on a bare Node 20: installs the dependencies, Bun and a newer Node among them, then hands over to commands.ts.
import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { constants } from "node:os";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const binaries = join(root, "node_modules/.bin");

let stopChild = () => {};
let stoppedBy;

function stop(signal) {
  if (stoppedBy) return;
  stoppedBy = signal;
  stopChild();
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stop);

// npm passes SIGTERM only to the shell between it and us, which dies without passing it on.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && stop("SIGTERM"), 200).unref();

/** Returns if the program succeeds, and otherwise exits as it did. Its own process group lets us stop all of it. */
async function run(program, args, env) {
  const child = spawn(program, args, { cwd: root, env, stdio: ["ignore", "inherit", "inherit"], detached: true });
  stopChild = () => process.kill(-Number(child.pid), "SIGTERM");
  const code = await new Promise((resolve, reject) => child.on("exit", resolve).on("error", reject));
  stopChild = () => {};
  if (stoppedBy) process.exit(128 + constants.signals[stoppedBy]);
  if (code !== 0) process.exit(code ?? 1);
}

async function installIfStale() {
  const stamp = join(root, "node_modules/.lockfile-hash");
  const hash = createHash("sha256")
    .update(readFileSync(join(root, "bun.lock")))
    .update(`${process.platform} ${process.arch}`)
    .digest("hex");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return;

  console.log("Installing dependencies…");
  const { devDependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));
  await run("npx", ["--yes", `bun@${devDependencies.bun}`, "install", "--frozen-lockfile"], process.env);
  writeFileSync(stamp, hash);
}

await installIfStale();
const args = process.argv.slice(2);
// A release has nothing to build or test, so its package.json names each script itself.
const script = args[0]?.endsWith(".ts") ? [] : ["--no-env-file", "scripts/commands.ts"];
await run(join(binaries, "bun"), ["--no-orphans", ...script, ...args], {
  ...process.env,
  PATH: binaries + delimiter + process.env.PATH,
});
