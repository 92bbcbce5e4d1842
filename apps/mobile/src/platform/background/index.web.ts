import type { Client } from "@pushtalk/client";

/** A browser needs nothing here, because a page runs for as long as its tab is open. */
export const connectBackground = (_client: Client) => {};
