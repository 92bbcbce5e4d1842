import type { MiddlewareHandler } from "hono";
import { serveStatic } from "hono/bun";

/** Only such paths are looked up, since the file system throws on some others, such as very long ones. */
const FILE_PATH = /^[\w./@+-]{1,250}$/;
/** Expo puts a hash of their content in the names of these files. */
const NEVER_CHANGING = /^\/(_expo\/static|assets)\//;

export function serveWebApp(webDir: string): MiddlewareHandler {
  const serveFile = serveStatic({ root: webDir, precompressed: true });
  return async (c, next) => {
    const file = FILE_PATH.test(c.req.path) && (await serveFile(c, async () => {}));
    if (!file) return next();
    file.headers.set("Cache-Control", NEVER_CHANGING.test(c.req.path) ? "max-age=31536000, immutable" : "no-cache");
    return file;
  };
}
