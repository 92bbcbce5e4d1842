import { Refusal } from "@pushtalk/protocol";
import { HTTPException } from "hono/http-exception";
import { isDatabaseOutage } from "./db/errors";
import type { Log } from "./log";

export const notFound = (what: string) => new Refusal("not_found", `No such ${what}.`);
export const adminsOnly = () => new Refusal("forbidden", "Only an admin of the group may do that.");
export const notSignedIn = () => new Refusal("unauthorized", "Log in first.");
export const unavailable = () =>
  new Refusal("unavailable", "The server cannot reach or write its storage. Try again shortly.");
export const tooLarge = () => new Refusal("too_large", "The request is too large.");

/** The one place where a failure of a request or an event becomes its answer. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status < 500) return new Refusal("invalid", error.message);
  if (isDatabaseOutage(error)) {
    log.warn({ error }, "database unavailable");
    return unavailable();
  }
  log.error({ error }, "unexpected failure");
  return new Refusal("internal", "Something went wrong on the server.");
}
