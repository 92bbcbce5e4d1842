import { createRoute } from "@hono/zod-openapi";
import { audioPacketSchema, counterParameter, sessionIdSchema, talkSchema, timeSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { createRouter, replies } from "../foundation/http/router";
import { forMembers, groupParams } from "../memberships/guard";
import { fetchWholeTalk } from "./fetch";
import { listTalks } from "./list";
import type { TalkContext } from "./start";

const tags = ["Talk"];
const PAGE_SIZE = 50;
const LARGEST_PAGE_SIZE = 200;

// An offset can carry a time past year 1 or 9999, which PostgreSQL cannot read as JavaScript writes it.
const storableTimeSchema = timeSchema.refine((time) => {
  const year = new Date(time).getUTCFullYear();
  return year >= 1 && year <= 9999;
}, "must be in the years 1 to 9999");

export const talkRoutes = (context: TalkContext) =>
  createRouter()
    .openapi(
      createRoute({
        ...forMembers,
        method: "get",
        path: "/groups/{id}/talks",
        tags,
        summary: "List talks and broadcasts, with who heard them",
        request: {
          params: groupParams,
          query: z.object({
            before: storableTimeSchema.optional().describe("The `startedAt` of the last talk of the previous page"),
            limit: counterParameter(z.int32().min(1).max(LARGEST_PAGE_SIZE)).optional(),
          }),
        },
        responses: replies("Newest first", z.object({ talks: z.array(talkSchema), hasMore: z.boolean() })),
      }),
      async (c) => {
        const { before, limit = PAGE_SIZE } = c.req.valid("query");
        return c.json(await listTalks(context, c.var.membership, limit, before), 200);
      },
    )
    .openapi(
      createRoute({
        ...forMembers,
        method: "get",
        path: "/groups/{id}/talks/{sessionId}/audio",
        tags,
        summary: "Fetch a talk's audio while it is spooled, if you were a member when it was spoken",
        request: { params: groupParams.extend({ sessionId: sessionIdSchema }) },
        responses: replies("Its packets in order", z.object({ packets: z.array(audioPacketSchema) })),
      }),
      async (c) => {
        const packets = await fetchWholeTalk(context, c.var.membership, c.req.valid("param").sessionId);
        return c.json({ packets }, 200);
      },
    );
