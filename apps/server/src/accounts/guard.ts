import { Refusal } from "@pushtalk/protocol";
import { createMiddleware } from "hono/factory";
import { notSignedIn } from "../foundation/errors";
import type { HttpEnv } from "../foundation/http/router";
import { enforceRateLimit } from "../foundation/rate-limit";
import { findLogin } from "./service";
import type { UserRow } from "./tables";

export interface SignedInEnv extends HttpEnv {
  Variables: { user: UserRow; loginId: string };
}

export const signedIn = createMiddleware<SignedInEnv>(async (c, next) => {
  const token = /^Bearer +(\S+)$/i.exec(c.req.header("Authorization") ?? "")?.[1];
  const login = token && (await findLogin(c.env.context.db, token));
  if (!login) throw notSignedIn();
  await enforceRateLimit(c.env.context, "requestsPerUser", login.user.id);
  c.set("user", login.user);
  c.set("loginId", login.loginId);
  c.header("Cache-Control", "no-store");
  await next();
});

export const verified = createMiddleware<SignedInEnv>(async (c, next) => {
  if (!c.var.user.emailVerified) throw new Refusal("unverified", "Verify your email address first.");
  await next();
});
