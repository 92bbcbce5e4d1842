import { createRoute } from "@hono/zod-openapi";
import { memberChangeSchema, memberSchema, userIdSchema } from "@pushtalk/protocol";
import { z } from "zod";
import { notFound } from "../foundation/errors";
import { createRouter, DONE, jsonBody, replies, repliesDone } from "../foundation/http/router";
import { forMembers, groupParams } from "../memberships/guard";
import { changeMember, endMembership } from "./members";
import { type GroupsContext, listMembers } from "./queries";

const forGroup = { ...forMembers, tags: ["Members"] };
const memberParams = groupParams.extend({ userId: userIdSchema });
const removalQuery = z.object({
  keepCode: z.stringbool().default(false).describe("`true` removes someone without regenerating the code"),
});

export const memberRoutes = (context: GroupsContext) =>
  createRouter()
    .openapi(
      createRoute({
        ...forGroup,
        method: "get",
        path: "/groups/{id}/members",
        summary: "List the members",
        request: { params: groupParams },
        responses: replies("In the order of joining", z.object({ members: z.array(memberSchema) })),
      }),
      async (c) => c.json({ members: await listMembers(context, c.var.group.id) }, 200),
    )
    .openapi(
      createRoute({
        ...forGroup,
        method: "patch",
        path: "/groups/{id}/members/{userId}",
        summary: "An admin sets a role, or a member sets their own switches",
        request: { params: memberParams, body: jsonBody(memberChangeSchema) },
        responses: replies("The member", memberSchema),
      }),
      async (c) => {
        const { id, userId } = c.req.valid("param");
        await changeMember(context, c.var.user.id, id, userId, c.req.valid("json"));
        const member = (await listMembers(context, id)).find((other) => other.userId === userId);
        if (!member) throw notFound("member");
        return c.json(member, 200);
      },
    )
    .openapi(
      createRoute({
        ...forGroup,
        method: "delete",
        path: "/groups/{id}/members/{userId}",
        summary: "Leave, or as an admin remove someone, which regenerates the code",
        request: { params: memberParams, query: removalQuery },
        responses: repliesDone,
      }),
      async (c) => {
        const { id, userId } = c.req.valid("param");
        await endMembership(context, c.var.user.id, id, userId, c.req.valid("query"));
        return c.json(DONE, 200);
      },
    );
