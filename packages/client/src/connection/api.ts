import { type Clock, errorReplySchema, Refusal } from "@pushtalk/protocol";
import type { Api as Routes } from "@pushtalk/server";
import { type ClientResponse, hc } from "hono/client";

const PATIENCE_MS = 30_000;

export const unreachable = () => new Refusal("unavailable", "The server cannot be reached.");

export const isRefusal = (error: unknown, code: Refusal["code"]) => error instanceof Refusal && error.code === code;
export const isWorthRetrying = (error: unknown) => error instanceof Refusal && error.worthRetrying;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A captive portal or a proxy answered, not our server.
    throw unreachable();
  }
}

export type Api = ReturnType<typeof hc<Routes>>;

/** Hono's typed client. A call either succeeds or throws a `Refusal`. */
export function createApi(serverUrl: string, clock: Clock, login?: { token: string; onRevoked(): void }): Api {
  async function send(url: string | URL | Request, init?: RequestInit) {
    const abort = new AbortController();
    const cancel = clock.after(PATIENCE_MS, () => abort.abort());
    const { response, text } = await fetch(url as string, { ...init, signal: abort.signal })
      .then(async (response) => ({ response, text: await response.text() }))
      .catch(() => Promise.reject(unreachable()))
      .finally(cancel);

    if (response.ok) return Object.assign(response, { text: async () => text, json: async () => parseJson(text) });
    const reply = errorReplySchema.safeParse(parseJson(text));
    if (!reply.success) throw unreachable();
    if (reply.data.error.code === "unauthorized") login?.onRevoked();
    throw Refusal.from(reply.data.error);
  }
  return hc<Routes>(serverUrl, { fetch: send, headers: login ? { Authorization: `Bearer ${login.token}` } : {} });
}

type SuccessBody<Reply> = Reply extends ClientResponse<infer Body, 200, "json"> ? Body : never;

export async function bodyOf<Reply extends { json(): Promise<unknown> }>(call: Promise<Reply>) {
  return (await (await call).json()) as SuccessBody<Reply>;
}
