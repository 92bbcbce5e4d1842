import { dirname, join } from "node:path";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { Scalar } from "@scalar/hono-api-reference";
import { version } from "../../../package.json";
import type { HttpEnv } from "./router";

export const REFERENCE_PATH = "/docs";
const SCRIPT_PATH = "/docs/reference.js";

/** The OpenAPI document, and a page on it that calls no other host. */
export function serveReference(app: OpenAPIHono<HttpEnv>) {
  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" });
  app.doc31("/openapi.json", { openapi: "3.1.0", info: { title: "Push Talk", version } });
  app.get(
    REFERENCE_PATH,
    Scalar((c) => ({
      nonce: c.get("secureHeadersNonce"),
      url: "/openapi.json",
      cdn: SCRIPT_PATH,
      pageTitle: "Push Talk API",
      withDefaultFonts: false,
      telemetry: false,
      agent: { disabled: true },
      mcp: { disabled: true },
      showDeveloperTools: "never",
      hideClientButton: true,
    })),
  );
  app.get(SCRIPT_PATH, () => {
    const built = dirname(Bun.resolveSync("@scalar/api-reference", import.meta.dir));
    return new Response(Bun.file(join(built, "browser/standalone.js")));
  });
}
