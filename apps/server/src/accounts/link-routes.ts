import { createRoute } from "@hono/zod-openapi";
import { languageSchema } from "@pushtalk/protocol";
import type { Context as RequestContext } from "hono";
import { accepts } from "hono/accepts";
import { z } from "zod";
import { createRouter, repliesPage } from "../http/router";
import { noticePage } from "./link-pages";
import { verifyEmail } from "./links";

const tags = ["Accounts"];
const linkQuery = z.object({ token: z.string().trim().default("") });

/** A dead link has no owner whose language could be used. */
function deadLinkPage(c: RequestContext) {
  const wanted = accepts(c, { header: "Accept-Language", supports: languageSchema.options, default: "en" });
  return c.html(noticePage(languageSchema.parse(wanted), "dead"), 400);
}

export const linkRoutes = createRouter().openapi(
  createRoute({
    method: "get",
    path: "/auth/verify",
    tags,
    summary: "The mailed verification link; harmless to open twice",
    request: { query: linkQuery },
    responses: repliesPage("The address is verified"),
  }),
  async (c) => {
    const user = await verifyEmail(c.env.context, c.req.valid("query").token);
    return user ? c.html(noticePage(user.language, "verified")) : deadLinkPage(c);
  },
);
