import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { statfsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { $ } from "bun";

export interface Disk {
  dataDir: string;
  /** From now on this process cannot write. Gives the function that makes room again. */
  fill(pid: number): Promise<() => Promise<unknown>>;
}

/** A small file system in memory that really runs out. Null where mounting is not allowed. */
async function mountTmpfs(cleanup: AsyncDisposableStack, dir: string): Promise<Disk | null> {
  if ((await $`mount -t tmpfs -o size=128m tmpfs ${dir}`.nothrow().quiet()).exitCode !== 0) return null;
  cleanup.defer(async () => {
    await $`umount ${dir}`;
  });
  return {
    dataDir: join(dir, "data"),
    async fill() {
      const ballast = join(dir, "ballast");
      const { bavail, bsize } = statfsSync(dir);
      await writeFile(ballast, Buffer.alloc(bavail * bsize));
      return () => rm(ballast);
    },
  };
}

function limitFileSize(dir: string): Disk {
  const limit = (pid: number, bytes: string) => $`prlimit --pid ${pid} --fsize=${bytes}:`;
  return {
    dataDir: dir,
    async fill(pid) {
      await limit(pid, "8192");
      return async () => limit(pid, "unlimited");
    },
  };
}

/** A data folder whose writes can be made to fail: on a tmpfs if that is wanted and allowed, or else by a size limit. */
export async function openSmallDisk(cleanup: AsyncDisposableStack, { mounted }: { mounted: boolean }) {
  const dir = await mkdtemp(join(tmpdir(), "push-talk-"));
  cleanup.defer(() => rm(dir, { recursive: true, force: true }));
  const tmpfs = mounted ? await mountTmpfs(cleanup, dir) : null;
  return { ...(tmpfs ?? limitFileSize(dir)), kind: tmpfs ? "full tmpfs" : "file size limit" };
}
