import { chownSync, realpathSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { run, start } from "../processes";
import { withScratchDir } from "./scratch";

const host = "127.0.0.1";
const startLimitMs = 60_000;

/** Runs `work` with the address of a new, empty PostgreSQL on loopback, then removes it. */
export function withPostgresCluster<T>(postgresPath: string, work: (url: string) => Promise<T>): Promise<T> {
  const tool = (name: string) => join(dirname(realpathSync(postgresPath)), name);

  return withScratchDir(async (dir) => {
    const owner = await unprivilegedOwner();
    if (owner) chownSync(dir, owner.uid, owner.gid);
    const options = { ...owner, cwd: dir };
    const password = crypto.randomUUID();
    writeFileSync(join(dir, "password"), password);

    const init = ["--pgdata=data", "--username=postgres", "--pwfile=password", "--auth=password", "--locale=C.UTF-8"];
    const created = await run([tool("initdb"), ...init, "--no-sync"], options);
    if (created.exitCode !== 0) throw new Error(`initdb failed:\n${created.output}`);

    const port = String(freePort());
    const flags = ["-D", "data", "-h", host, "-p", port, "-k", "", "-N", "300", "-F"];
    // SIGINT is its fast shutdown. After SIGTERM it would wait for clients to leave.
    const server = start([tool("postgres"), ...flags], { ...options, stopSignal: "SIGINT" });
    try {
      const deadline = Date.now() + startLimitMs;
      while ((await run([tool("pg_isready"), "-h", host, "-p", port])).exitCode !== 0) {
        if (Date.now() > deadline) server.stop();
        const ended = await Promise.race([server.finished, Bun.sleep(100)]);
        if (ended) throw new Error(`PostgreSQL did not start:\n${ended.output}`);
      }
      return await work(`postgres://postgres:${password}@${host}:${port}/postgres`);
    } finally {
      server.stop();
      await server.finished;
    }
  });
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = async (flag: string) => Number((await run(["id", flag, "nobody"])).output);
  return { uid: await idOfNobody("-u"), gid: await idOfNobody("-g") };
}

function freePort() {
  using probe = Bun.listen({ hostname: host, port: 0, socket: { data() {} } });
  return probe.port;
}
