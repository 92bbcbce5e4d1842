import { createRoute } from "@hono/zod-openapi";
import { groupCodeSchema, groupSchema, memberSchema, newGroupSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { signedIn } from "../accounts/guard";
import { BEARER, createRouter, jsonBody, replies } from "../http/router";
import { forMembers, forVerified, groupParams } from "./guard";
import { listGroups, listMembers } from "./queries";
import { createGroup, joinGroup } from "./service";

const tags = ["Groups"];
const repliesGroup = replies("The group", groupSchema);

export const groupRoutes = createRouter()
  .openapi(
    createRoute({
      method: "get",
      path: "/groups",
      tags,
      summary: "List your groups",
      security: BEARER,
      middleware: signedIn,
      responses: replies("In the order of joining", z.object({ groups: z.array(groupSchema) })),
    }),
    async (c) => c.json({ groups: await listGroups(c.env.context, c.var.user.id) }, 200),
  )
  .openapi(
    createRoute({
      ...forVerified,
      method: "post",
      path: "/groups",
      tags,
      summary: "Create a group, with you as its admin",
      request: { body: jsonBody(newGroupSchema) },
      responses: repliesGroup,
    }),
    async (c) => c.json(await createGroup(c.env.context, c.var.user.id, c.req.valid("json")), 200),
  )
  .openapi(
    createRoute({
      ...forVerified,
      method: "post",
      path: "/groups/join",
      tags,
      summary: "Join by code; harmless for someone who is a member already",
      request: { body: jsonBody(z.object({ code: groupCodeSchema })) },
      responses: repliesGroup,
    }),
    async (c) => c.json(await joinGroup(c.env.context, c.var.user.id, c.req.valid("json").code), 200),
  )
  .openapi(
    createRoute({
      ...forMembers,
      method: "get",
      path: "/groups/{id}/members",
      tags,
      summary: "List the members",
      request: { params: groupParams },
      responses: replies("In the order of joining", z.object({ members: z.array(memberSchema) })),
    }),
    async (c) => c.json({ members: await listMembers(c.env.context, c.var.group.id) }, 200),
  );
