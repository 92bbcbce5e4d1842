import type { MiddlewareHandler } from "hono";
import { serveStatic } from "hono/bun";

/** Expo puts a hash of their content in the names of these files. */
const NEVER_CHANGING = /^\/(_expo\/static|assets)\//;

export function serveWebApp(webDir: string): MiddlewareHandler {
  const serveFile = serveStatic({ root: webDir, precompressed: true });
  return async (c, next) => {
    // No file has one, and the file system would throw.
    if (c.req.url.includes("%00")) return next();
    const file = await serveFile(c, next);
    file?.headers.set("Cache-Control", NEVER_CHANGING.test(c.req.path) ? "max-age=31536000, immutable" : "no-cache");
    return file;
  };
}
