import { createRoute } from "@hono/zod-openapi";
import { fixSchema, LOCATION_LIMITS, sentAtSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { forMembers, forVerified, groupParams } from "../groups/guard";
import { createRouter, jsonBody, replies } from "../http/router";
import { listFixes, uploadFixes } from "./service";

const tags = ["Location"];

const uploadSchema = z.object({
  fixes: z
    .array(z.unknown())
    .max(LOCATION_LIMITS.queueLength)
    .describe("Oldest first, each as the socket's `fix` event, with `groupId`"),
  sentAt: sentAtSchema,
});

export const locationRoutes = createRouter()
  .openapi(
    createRoute({
      ...forMembers,
      method: "get",
      path: "/groups/{id}/fixes",
      tags,
      summary: "Read where everyone is",
      request: { params: groupParams },
      responses: replies("The latest fix of each sharing member", z.object({ fixes: z.array(fixSchema) })),
    }),
    async (c) => c.json({ fixes: await listFixes(c.env.context.db, c.var.group.id) }, 200),
  )
  .openapi(
    createRoute({
      ...forVerified,
      method: "post",
      path: "/me/fixes",
      tags,
      summary: "Upload queued fixes; only the last for each group counts",
      request: { body: jsonBody(uploadSchema) },
      responses: replies("How many were malformed or impossible", z.object({ refusedCount: z.int() })),
    }),
    async (c) => {
      const { fixes, sentAt } = c.req.valid("json");
      return c.json(await uploadFixes(c.env.context, c.var.user.id, fixes, sentAt), 200);
    },
  );
