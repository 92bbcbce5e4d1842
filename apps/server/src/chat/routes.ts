import { createRoute } from "@hono/zod-openapi";
import { CHAT_LIMITS, counterParameter, messagePageSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { forMembers, groupParams } from "../groups/guard";
import { createRouter, replies } from "../http/router";
import { changesSince, pageAfter, pageBefore } from "./history";

const tags = ["Chat"];

const pageQuery = z
  .object({
    before: counterParameter().optional().describe("The newest messages before this `seq`, oldest first"),
    after: counterParameter().optional().describe("The oldest messages after this `seq`"),
    since: counterParameter().optional().describe("Messages new or changed since this `rev`, by `rev`"),
    limit: counterParameter(z.int32().min(1).max(CHAT_LIMITS.largestPageSize)).optional(),
  })
  .refine(
    ({ before, after, since }) => [before, after, since].filter((cursor) => cursor !== undefined).length <= 1,
    "give only one of before, after and since",
  );

export const chatRoutes = createRouter().openapi(
  createRoute({
    ...forMembers,
    method: "get",
    path: "/groups/{id}/messages",
    tags,
    summary: "Read history, or catch up",
    request: { params: groupParams, query: pageQuery },
    responses: replies("A page; 50 messages unless `limit` asks for up to 200", messagePageSchema),
  }),
  async (c) => {
    const { db } = c.env.context;
    const { group } = c.var;
    const { before, after, since, limit = CHAT_LIMITS.pageSize } = c.req.valid("query");
    if (since !== undefined) return c.json(await changesSince(db, group, limit, since), 200);
    if (after !== undefined) return c.json(await pageAfter(db, group, limit, after), 200);
    return c.json(await pageBefore(db, group, limit, before), 200);
  },
);
