import { startServerProcess } from "./server-process";
import type { Services } from "./services";

/** Starts two server processes. They share a data folder, so that a mail is found whichever of them writes it. */
export async function startTwoNodes({ postgres, redis }: Services, settings: Record<string, string> = {}) {
  const env = { ...settings, DATABASE_URL: postgres.url, REDIS_URL: redis.url };
  await using parts = new AsyncDisposableStack();
  const first = parts.adopt(await startServerProcess({ env }), ({ stop }) => stop());
  const second = parts.adopt(await startServerProcess({ env, dataDir: first.dataDir }), ({ stop }) => stop());

  const running = parts.move();
  const stop = () => running.disposeAsync();
  return { first, second, stop, [Symbol.asyncDispose]: stop };
}
