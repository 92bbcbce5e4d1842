import type { Client } from "@pushtalk/client";

/** A page runs for as long as its tab is open. */
export const connectPocket = (_client: Client) => {};
