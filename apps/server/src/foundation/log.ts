import { type Logger, pino } from "pino";

export type Log = Logger;

/** Keeps an error's type and stack but not its message, since queries and mail servers repeat what users wrote. */
function withoutUsersText(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, "").split("\n").slice(1, 7);
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    stack: frames?.map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : withoutUsersText(error.cause),
  };
}

export function createLog(level: string): Log {
  return pino({
    level,
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { error: withoutUsersText },
  });
}
