import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { join } from "node:path";

export const repoRoot = join(import.meta.dir, "..");

const stopLimitMs = 10_000;

/** Thrown after Ctrl-C or SIGTERM, so that `finally` blocks clean up and nothing new starts. */
export class Interrupted extends Error {}

export interface Finished {
  exitCode: number;
  output: string;
}

export interface Options extends Pick<SpawnOptions, "uid" | "gid" | "stdio"> {
  cwd?: string;
  env?: Record<string, string | undefined>;
  stopSignal?: NodeJS.Signals;
}

export interface Running {
  finished: Promise<Finished>;
  stop: () => void;
}

const running = new Set<Running>();
let isInterrupted = false;

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => {
    if (!isInterrupted) for (const program of running) program.stop();
    isInterrupted = true;
  });
}

function signalGroup(child: ChildProcess, signal: NodeJS.Signals) {
  try {
    if (child.pid) process.kill(-child.pid, signal);
  } catch {
    // The whole group has already ended.
  }
}

/** Starts a program in a process group of its own, which ends with it. */
export function start([program = "", ...args]: string[], options: Options = {}): Running {
  if (isInterrupted) throw new Interrupted();
  const { cwd = repoRoot, env, stopSignal = "SIGTERM", stdio = ["ignore", "pipe", "pipe"], uid, gid } = options;
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio, uid, gid, detached: true });

  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding("utf8").on("data", (text) => (output += text));
  child.on("exit", () => signalGroup(child, "SIGKILL"));

  let killTimer: number | undefined;
  const handle: Running = {
    finished: new Promise<Finished>((resolve) => {
      child.on("error", (error) => resolve({ exitCode: 127, output: error.message }));
      child.on("close", (exitCode) => resolve({ exitCode: exitCode ?? 1, output }));
    }).finally(() => {
      running.delete(handle);
      clearTimeout(killTimer);
    }),
    stop() {
      if (!running.has(handle)) return;
      signalGroup(child, stopSignal);
      killTimer ??= Number(setTimeout(() => signalGroup(child, "SIGKILL"), stopLimitMs));
    },
  };
  running.add(handle);
  return handle;
}

/** Runs a program to its end and collects what it prints. */
export async function run(command: string[], options?: Options): Promise<Finished> {
  const finished = await start(command, options).finished;
  if (isInterrupted) throw new Interrupted();
  return finished;
}

/** Runs a program that prints to the terminal, and resolves to its exit code. */
export async function runAttached(command: string[]): Promise<number> {
  return (await run(command, { stdio: ["ignore", "inherit", "inherit"] })).exitCode;
}
