import { reasonOf } from "./foundation/db/errors";

/** What the operator can do about an address that cannot be listened on. */
const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: "Stop the program that uses it, or set another PORT.",
  EACCES: "A PORT below 1024 needs the right CAP_NET_BIND_SERVICE.",
  EADDRNOTAVAIL: "HOST must be one of this machine's own addresses.",
};

/** Says in plain words why the server cannot start, and ends the process. */
export function exitWithReason(error: unknown): never {
  const { syscall, code = "" } = error as NodeJS.ErrnoException;
  const advice = syscall === "listen" ? LISTEN_ADVICE[code] : undefined;
  console.error(["Push Talk cannot start.", reasonOf(error), advice].join(" ").trim());
  process.exit(1);
}
