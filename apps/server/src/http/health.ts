import { createRoute } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { answeredWithin } from "../timers";
import { createRouter, replies } from "./router";

const PATIENCE_MS = 1_000;

const healthSchema = z.object({ status: z.enum(["ok", "degraded"]), database: z.boolean(), liveStore: z.boolean() });

const works = (probe: Promise<unknown>) =>
  answeredWithin(PATIENCE_MS, probe).then(
    () => true,
    () => false,
  );

export const healthRoutes = createRouter().openapi(
  createRoute({
    method: "get",
    path: "/health",
    tags: ["Server"],
    summary: "See whether the server is up",
    responses: replies(
      "It stays 200 while its database or Redis is away, since dropping the node would end live talk too",
      healthSchema,
    ),
  }),
  async (c) => {
    const { db, store } = c.env.context;
    const [database, liveStore] = await Promise.all([works(db.execute(sql`select 1`)), works(store.read("health"))]);
    return c.json(
      { status: database && liveStore ? ("ok" as const) : ("degraded" as const), database, liveStore },
      200,
    );
  },
);
