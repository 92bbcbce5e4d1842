import { createMiddleware } from "hono/factory";
import { routePath } from "hono/route";
import type { HttpEnv } from "./router";

/** Logs the route's pattern and never the URL, since a query may hold a token or a search. */
export const logRequests = createMiddleware<HttpEnv>(async (c, next) => {
  const startedAt = performance.now();
  await next();
  const { status } = c.res;
  const line = { method: c.req.method, route: routePath(c), status, ms: Math.round(performance.now() - startedAt) };
  c.env.context.log[status === 429 || status >= 500 ? "info" : "debug"](line, "request");
});
