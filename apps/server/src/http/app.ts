import { ERROR_STATUS } from "@pushtalk/protocol";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { accountRoutes } from "../accounts/routes";
import { linkRoutes } from "../accounts/link-routes";
import { announcementRoutes } from "../announcements/routes";
import { chatRoutes } from "../chat/routes";
import { notFound, tooLarge, toRefusal } from "../errors";
import { memberRoutes } from "../groups/member-routes";
import { groupRoutes } from "../groups/routes";
import { locationRoutes } from "../location/routes";
import { talkRoutes } from "../talk/routes";
import { healthRoutes } from "./health";
import { queueReads } from "./read-queue";
import { serveReference } from "./reference";
import { logRequests } from "./request-log";
import { createRouter } from "./router";
import { securityHeaders } from "./security-headers";
import { serveWebApp } from "./web-app";

const LARGEST_BODY_BYTES = 256 * 1024;

const api = createRouter()
  .route("/", healthRoutes)
  .route("/", accountRoutes)
  .route("/", linkRoutes)
  .route("/", groupRoutes)
  .route("/", memberRoutes)
  .route("/", chatRoutes)
  .route("/", announcementRoutes)
  .route("/", talkRoutes)
  .route("/", locationRoutes);

/** For Hono's typed client. */
export type Api = typeof api;

export function createApp(webDir: string) {
  const app = createRouter();
  app.onError((error, c) => {
    const { detail } = toRefusal(error, c.env.context.log);
    if (detail.retryAfterSec) c.header("Retry-After", String(detail.retryAfterSec));
    return c.json({ error: detail }, ERROR_STATUS[detail.code]);
  });
  app.notFound((c) => c.json({ error: notFound("page or call").detail }, 404));

  app.use(logRequests, securityHeaders);
  app.use(
    bodyLimit({
      maxSize: LARGEST_BODY_BYTES,
      onError() {
        throw tooLarge();
      },
    }),
  );
  app.use(compress());
  const reads = queueReads();
  for (const path of ["/me/*", "/groups/*"]) app.use(path, reads);
  app.route("/", api);
  serveReference(app);
  app.get("*", serveWebApp(webDir));
  return app;
}
